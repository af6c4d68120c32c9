import 'react-native-gesture-handler/jestSetup';

import type * as NodeCrypto from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetNetInfo } from './mocks/net-info';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual<object>('./mocks/net-info'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('./mocks/bottom-sheet'));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/lib/module/mock'),
);

// expo-router's testing library also loads the stock mock, so the missing hook is added there.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () =>
  jest.requireMock<object>('react-native-reanimated/mock'),
);

jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual<typeof NodeCrypto>('node:crypto').randomBytes,
}));

// FlashList 2.0.2's own jestSetup.js replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

beforeEach(async () => {
  resetNetInfo();
  await AsyncStorage.clear();
});
