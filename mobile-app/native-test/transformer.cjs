// Jest's compiler. The app goes through its own Babel preset, as on a phone.
// Most of its libraries' 2,000 files need only what esbuild does far sooner.
const babelJest = require('babel-jest');
const esbuild = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const sharedByPhones = require('../../testing/sharedByPhones.cjs');

const NEEDS_BABEL = /@flow|['"]react-native-reanimated['"]|\bjest\.|EXPO_/;
const OWN_SOURCE = readFileSync(module.filename, 'utf8');

const shared = sharedByPhones(/EXPO_OS/);

const isPlainLibrary = (source, path) =>
    /[\\/]node_modules[\\/]/.test(path) && !NEEDS_BABEL.test(source);

/** Null for what esbuild cannot read, which is Flow with no comment to say so. */
function withEsbuild(source, path) {
    try {
        const { code } = esbuild.transformSync(source, {
            loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
            format: 'cjs',
            jsx: 'automatic',
            // As the preset compiles them.
            supported: { 'async-await': false, 'dynamic-import': false },
            tsconfigRaw: {
                compilerOptions: { useDefineForClassFields: false },
            },
            logLevel: 'silent',
        });
        return { code };
    } catch {
        return null;
    }
}

exports.createTransformer = (options) => {
    const babel = babelJest.createTransformer(options);
    return {
        getCacheKey: (source, path, ...rest) =>
            isPlainLibrary(source, path)
                ? createHash('sha1')
                      .update([OWN_SOURCE, esbuild.version, source].join())
                      .digest('hex')
                : babel.getCacheKey(source, path, ...rest),
        process: (source, path, ...rest) =>
            shared(
                path,
                source,
                () =>
                    (isPlainLibrary(source, path) &&
                        withEsbuild(source, path)) ||
                    babel.process(source, path, ...rest)
            ),
    };
};
