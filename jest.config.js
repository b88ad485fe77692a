const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    // uuid ships ES modules, which the preset does not transform.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(uuid|')),
  };
}

process.env.TZ = 'UTC';

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx', '**/services/**/*.test.ts']),
  ],
};
