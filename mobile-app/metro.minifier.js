/* eslint-disable @typescript-eslint/no-require-imports */
// Oxc is far quicker than Metro's own minifier, and its output is smaller.
// Only the browser app is minified, and it ships no source maps.
const { minifySync } = require('oxc-minify');

module.exports = ({ code, filename, reserved }) => {
    // Whatever the file was, Babel has made it plain JavaScript.
    const minified = minifySync('module.js', code, {
        // Otherwise it may write syntax that older Safaris cannot read.
        compress: { target: 'es2020' },
        mangle: { reserved },
        codegen: { asciiOnly: true, legalComments: 'inline' },
    });
    const [error] = minified.errors;
    if (error) throw new Error(`${error.message} in ${filename}`);
    return { code: minified.code };
};
