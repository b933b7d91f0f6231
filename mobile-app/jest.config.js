// Runs native-test/ on the phones' code paths, once for each platform.
function project(platform, otherPlatform) {
    return {
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/native-test'],
        testMatch: ['**/*.test.{ts,tsx}'],
        testPathIgnorePatterns: [`/native-test/${otherPlatform}/`],
        setupFilesAfterEnv: ['<rootDir>/native-test/setup.ts'],
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
        transformIgnorePatterns: ['node_modules/(?!(@?react-native|@?expo))'],
    };
}

module.exports = {
    projects: [project('ios', 'android'), project('android', 'ios')],
    testTimeout: 60_000,
};
