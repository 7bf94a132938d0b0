import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

Object.assign(globalThis, { TextDecoder });

// The first render in a file transforms lazily required modules.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => {
  const { useState } = jest.requireActual('react');
  const libraryMock = jest.requireActual('react-native-reanimated/mock');
  const createSharedValue = libraryMock.useSharedValue;
  return {
    ...libraryMock,
    useFrameCallback: () => ({ setActive: jest.fn() }),
    useReducedMotion: () => false,
    // The library's mock returns a new shared value on every render.
    useSharedValue: (value: unknown) => useState(() => createSharedValue(value))[0],
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Apple's button has no native view under the Android preset.
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: () => null,
}));

// FlashList renders no rows without native layout measurements.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
