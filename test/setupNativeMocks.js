/* global jest */
require('react-native-gesture-handler/jestSetup');

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

jest.mock('expo-audio', () => require('./expoAudioMock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
