import { setItemAsync } from 'expo-secure-store';

import { nativeSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));

it('stores an item that is not restored to another phone', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this device only',
  });
});
