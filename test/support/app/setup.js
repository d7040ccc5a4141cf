import {format} from 'node:util';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// expo-router's test library installs Reanimated's mock, which runs no animation.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  // The real hook needs a native scroll view.
  const useScrollViewOffset = () => reanimated.useSharedValue(0);
  return {__esModule: true, ...reanimated, useScrollViewOffset};
});
// The real sheet needs native view handles; the browser test exercises it.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: {},
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn()}));
jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));

// A warning from React or from a library fails the test that caused it.
const consoleMessages = [];

beforeEach(() => {
  jest.clearAllMocks();
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
