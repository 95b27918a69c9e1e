import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';
import { useTheme } from './useTheme';

/** Returns a hook that gives the style sheet for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(defineStyles(DARK_COLORS)),
    light: StyleSheet.create(defineStyles(LIGHT_COLORS)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().themeName];
  };
}
