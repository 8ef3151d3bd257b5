import { jest } from '@jest/globals';

// jest-expo's mock of the native module lacks the function that this one calls.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  performAndroidHapticsAsync: async () => undefined,
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
