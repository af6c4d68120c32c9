import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, Linking, Platform } from 'react-native';

import { isSystemScreenOpen } from './system-screens';

export interface SystemUi {
  openAppSettings: () => Promise<void>;
  /** Sets the scheme of native views such as the keyboard and date picker. */
  setColorScheme: (scheme: 'system' | 'light' | 'dark') => void;
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
  /** Whether a camera, picker, share sheet or prompt that the app opened is running outside it. */
  isSystemScreenOpen: () => boolean;
}

const MAX_BLUR_INTENSITY = 1;

export const nativeSystemUi: SystemUi = {
  openAppSettings: () => Linking.openSettings(),

  setColorScheme(scheme) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android has one window flag for both the app switcher and screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },

  // iOS presents them inside the app, which goes to the background only when the user leaves.
  isSystemScreenOpen: () => Platform.OS === 'android' && isSystemScreenOpen(),
};
