import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import { trackSystemScreen } from './system-screens';
import { nativeSystemUi } from './system-ui';

jest.mock('expo-screen-capture');

it.each([
  {
    isEnabled: true,
    ios: 'enableAppSwitcherProtectionAsync',
    android: 'preventScreenCaptureAsync',
  },
  {
    isEnabled: false,
    ios: 'disableAppSwitcherProtectionAsync',
    android: 'allowScreenCaptureAsync',
  },
] as const)(
  "sets app switcher protection to $isEnabled with the platform's function",
  async ({ isEnabled, ios, android }) => {
    await nativeSystemUi.setAppSwitcherProtection(isEnabled);

    expect(ScreenCapture[Platform.OS === 'ios' ? ios : android]).toHaveBeenCalledTimes(1);
  },
);

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('sets the %s colour scheme as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeSystemUi.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('reports a picker as outside the app only on Android', async () => {
  const isOpen = await trackSystemScreen(() =>
    Promise.resolve(nativeSystemUi.isSystemScreenOpen()),
  );

  expect(isOpen).toBe(Platform.OS === 'android');
});
