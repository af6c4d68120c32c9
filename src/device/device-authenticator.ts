export interface DeviceAuthenticator {
  /** Resolves to whether the phone has a face, fingerprint or passcode enrolled. */
  isAvailable: () => Promise<boolean>;
  authenticateUser: (promptMessage: string) => Promise<boolean>;
}
