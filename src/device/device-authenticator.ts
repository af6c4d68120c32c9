import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { trackSystemScreen } from './system-screens';

export interface DeviceAuthenticator {
  /** Resolves to whether the phone has a face, fingerprint or passcode enrolled. */
  isAvailable: () => Promise<boolean>;
  authenticateUser: (promptMessage: string) => Promise<boolean>;
}

export const nativeDeviceAuthenticator: DeviceAuthenticator = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticateUser(promptMessage) {
    const result = await trackSystemScreen(() =>
      authenticateAsync({ promptMessage, requireConfirmation: false }),
    );
    return result.success;
  },
};
