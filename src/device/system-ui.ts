export interface SystemUi {
  openAppSettings: () => Promise<void>;
  /** Sets the scheme of native views such as the keyboard and date picker. */
  setColorScheme: (scheme: 'system' | 'light' | 'dark') => void;
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
  /** Whether the app is waiting for a camera, picker, share sheet or prompt that it opened. */
  isSystemScreenOpen: () => boolean;
}
