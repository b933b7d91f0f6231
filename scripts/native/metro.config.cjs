// The app's own Metro config, for a check that bundles both phones in one run.
const config = require('../../mobile-app/metro.config');

module.exports = {
    ...config,
    transformerPath: require.resolve('./transformer.cjs'),
    // What the platforms share is kept in this one's memory.
    maxWorkers: 1,
};
