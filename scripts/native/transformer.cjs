// Expo's own transformer, run once for a module that is the same on both phones.
const { unstable_transformerPath } = require('expo/metro-config');

const sharedByPhones = require('../../testing/sharedByPhones.cjs');

const expo = require(unstable_transformerPath);

const shared = sharedByPhones(/\bPlatform\s*(\.(OS|select)\b|\[)|EXPO_OS/);

module.exports = {
    ...expo,
    transform(config, root, path, content, options) {
        const compile = () =>
            expo.transform(config, root, path, content, options);
        return options.type === 'module'
            ? shared(path, content.toString(), compile)
            : compile();
    },
};
