const path = require('node:path');

const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@gorhom',
    '@shopify',
    'standard-navigation',
    'uuid',
];

function resolveSupportFile(fileName) {
    return path.join(__dirname, 'test/native', fileName);
}

/** Component tests (*.test.tsx) run once under each phone platform's preset. */
module.exports = {
    testTimeout: 120_000,
    maxWorkers: 2,
    globalSetup: resolveSupportFile('globalSetup.cjs'),
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: path.join(__dirname, 'packages/cuelamp-app'),
        testMatch: ['<rootDir>/sources/**/*.test.tsx'],
        testPathIgnorePatterns: ['\\.test\\.ts$'],
        resolver: 'react-native-worklets/jest/resolver',
        moduleNameMapper: {
            '^@/(.*)$': '<rootDir>/sources/$1',
            // The package's "react-native" entry, which Metro uses. The worklets of its CommonJS build do not run.
            '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        },
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
        setupFiles: ['react-native-unistyles/mocks', 'react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['nativeModules.ts', 'testSetup.ts'].map(resolveSupportFile),
    })),
};
