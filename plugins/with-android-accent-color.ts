import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

const withColorResource: ConfigPlugin<{ value: string; isDark: boolean }> = (
  config,
  { value, isDark },
) => {
  const withColors = isDark ? withAndroidColorsNight : withAndroidColors;
  return withColors(config, (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  });
};

const withThemeAttribute: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });

/** Colours the date dialog and the text selection handles, which are teal by default. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) =>
  withPlugins(config, [
    [withColorResource, { value: light, isDark: false }],
    [withColorResource, { value: dark, isDark: true }],
    withThemeAttribute,
  ]);

export default withAndroidAccentColor;
