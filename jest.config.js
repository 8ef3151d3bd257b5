process.env.TZ = 'America/New_York';

// Expo Router's renderRouter installs fake timers, under which a query times out before real file
// I/O completes. Excluding every API keeps the timers real.
const REAL_TIMER_APIS = [
  'Date',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.tsx'],
  fakeTimers: { doNotFake: REAL_TIMER_APIS },
  setupFiles: [
    '<rootDir>/dev/testing/jest/mockNativeModules.ts',
    'react-native-unistyles/mocks',
    '<rootDir>/src/unistyles.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setupTests.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
  },
});

module.exports = {
  globalSetup: '<rootDir>/dev/testing/jest/buildHostBundle.js',
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
