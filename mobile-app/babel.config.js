module.exports = {
    presets: ['babel-preset-expo'],
    // Bundles only the parts of Paper that we import.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
