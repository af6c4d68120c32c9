import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { nativeDeviceAuthenticator } from './device-authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it('is available on a phone that has only a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  expect(await nativeDeviceAuthenticator.isAvailable()).toBe(true);
});

it('is unavailable on a phone without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await nativeDeviceAuthenticator.isAvailable()).toBe(false);
});

it('does not authenticate a user who cancels the prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await nativeDeviceAuthenticator.authenticateUser('Unlock')).toBe(false);
});
