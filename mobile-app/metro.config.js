/* eslint-disable @typescript-eslint/no-require-imports */
const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { requireApiUrl } = requireTypeScript(
    './plugins/apiUrl.ts',
    module.filename
);

const config = getDefaultConfig(module.path);
const { getTransformOptions } = config.transformer;

// Asked once for each bundle, whether Xcode, Gradle or `expo start` wants it.
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
    if (bundle.platform === 'ios' || bundle.platform === 'android') {
        requireApiUrl({ release: !bundle.dev });
    }
    return getTransformOptions(entries, bundle, ...rest);
};

module.exports = config;
