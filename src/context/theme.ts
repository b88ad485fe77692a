import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../theme/palettes';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Creates a hook that returns the style sheet for the current palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  let darkStyles: Styles | undefined;
  return function useStyles() {
    return useTheme().isDark ? (darkStyles ??= StyleSheet.create(buildStyles(darkTheme))) : lightStyles;
  };
}
