import type { SystemUi } from '@/src/device/system-ui';

type ColorScheme = Parameters<SystemUi['setColorScheme']>[0];

export class FakeSystemUi implements SystemUi {
  settingsOpenCount = 0;
  colorScheme: ColorScheme = 'system';
  isAppSwitcherProtected = false;
  hasOpenSystemScreen = false;

  openAppSettings = (): Promise<void> => {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  };

  setColorScheme = (scheme: ColorScheme): void => {
    this.colorScheme = scheme;
  };

  setAppSwitcherProtection = (isEnabled: boolean): Promise<void> => {
    this.isAppSwitcherProtected = isEnabled;
    return Promise.resolve();
  };

  isSystemScreenOpen = (): boolean => {
    return this.hasOpenSystemScreen;
  };
}
