/**
 * Remembers what a compiler made of each file, so that the second phone
 * platform need not wait for it again. Babel writes the platform into a file
 * only where its source matches `namesPlatform`.
 */
module.exports = function sharedByPhones(namesPlatform) {
    const outputs = new Map();
    return (path, source, compile) => {
        if (namesPlatform.test(source)) return compile();
        if (outputs.get(path)?.source !== source) {
            outputs.set(path, { source, output: compile() });
        }
        return outputs.get(path).output;
    };
};
