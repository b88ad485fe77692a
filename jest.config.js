const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    // jest.useFakeTimers() starts at noon on a fixed date, so that no test crosses midnight.
    fakeTimers: { now: Date.parse('2027-01-06T12:00:00Z') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    // uuid ships ES modules, which the preset does not transform.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(uuid|')),
  };
}

process.env.TZ = 'UTC';

module.exports = {
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx', '**/services/**/*.test.ts']),
  ],
};
