import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, type ColorScheme, colorsByScheme } from './tokens';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useThemeScheme()];
}

/** Builds a style sheet for each colour scheme; the hook selects between them. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useThemeScheme()];
  };
}
