const { transformIgnorePatterns } = require('jest-expo/jest-preset');

process.env.TZ = 'America/New_York';

// Expo Router's renderRouter installs fake timers, under which a query times out before real file
// I/O completes. This list has every API except `hrtime`: with none left to fake, Jest fakes all.
const REAL_TIMER_APIS = [
  'Date',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

// Plain CommonJS, which needs no transform.
const PRECOMPILED_PATTERNS = [
  '/node_modules/expo-router/build/',
  '/node_modules/react-native-[^/]+/lib/commonjs/.+\\.js$',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.tsx'],
  transform: {
    '\\.[jt]sx?$': ['<rootDir>/dev/testing/jest/sharedCacheTransformer.js', { platform }],
  },
  transformIgnorePatterns: [...transformIgnorePatterns, ...PRECOMPILED_PATTERNS],
  fakeTimers: { doNotFake: REAL_TIMER_APIS },
  setupFiles: [
    '<rootDir>/dev/testing/jest/definePlatformVariable.ts',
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
  // With a cold cache, each further worker repeats the same transforms.
  maxWorkers: 1,
  testTimeout: 180_000,
};
