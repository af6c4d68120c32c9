import type { DeviceAuthenticator } from '@/src/device/device-authenticator';

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  isEnrolled = true;
  isUserRecognized = true;
  readonly promptMessages: string[] = [];

  isAvailable = (): Promise<boolean> => {
    return Promise.resolve(this.isEnrolled);
  };

  authenticateUser = (promptMessage: string): Promise<boolean> => {
    this.promptMessages.push(promptMessage);
    return Promise.resolve(this.isEnrolled && this.isUserRecognized);
  };
}
