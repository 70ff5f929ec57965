import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { type ColorScheme, colorsByScheme, fonts } from './tokens';

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = colorsByScheme[scheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...colors, backdrop: colors.scrim },
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, letterSpacing: 0 },
    }),
  };
}

export function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const colors = colorsByScheme[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    // Each weight is its own font family, so no weight is synthesized.
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
