// Runs native-test/ on the phones' code paths, once for each platform.
function project(platform, otherPlatform) {
    return {
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/native-test'],
        testMatch: ['**/*.test.{ts,tsx}'],
        testPathIgnorePatterns: [`/native-test/${otherPlatform}/`],
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/native-test/setup.ts'],
        moduleNameMapper: {
            '^@/(.*)$': '<rootDir>/$1',
            // As Metro does on phones: its `main` was built for an older Reanimated.
            '^react-native-draggable-flatlist$':
                'react-native-draggable-flatlist/src',
        },
        transformIgnorePatterns: [
            'node_modules/(?!(@?react-native|@react-navigation|@?expo|gifted-charts-core|standard-navigation|uuid))',
        ],
    };
}

module.exports = {
    projects: [project('ios', 'android'), project('android', 'ios')],
    // The first test of a cold run waits for Babel to go through the whole app.
    testTimeout: 300_000,
};
