import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds a style sheet per colour scheme and returns the hook that selects the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };

  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
