import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { type MD3Theme, DefaultTheme as PaperTheme } from 'react-native-paper';

import { FIXED_COLORS, RADIUS, type Theme, TYPOGRAPHY } from './theme';

/** Paper multiplies `roundness` by this for buttons and segmented buttons. */
const BUTTON_ROUNDNESS_FACTOR = 5;

function toPaperFonts(baseFonts: MD3Theme['fonts']): MD3Theme['fonts'] {
  const fonts = Object.entries({ ...baseFonts, labelLarge: TYPOGRAPHY.label }).map(
    ([name, font]) => [
      name,
      // Android draws a named family only in regular and bold, and its default font in every weight.
      { ...font, fontFamily: undefined, letterSpacing: 0 },
    ],
  );
  return Object.fromEntries(fonts);
}

export function toPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  return {
    ...PaperTheme,
    dark: isDark,
    roundness: RADIUS.md / BUTTON_ROUNDNESS_FACTOR,
    fonts: toPaperFonts(PaperTheme.fonts),
    colors: {
      ...PaperTheme.colors,
      primary: colors.primary,
      primaryContainer: tones.primary.fill,
      secondaryContainer: colors.primaryFill,
      onSecondaryContainer: FIXED_COLORS.onDark,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.outline,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.danger,
    },
  };
}

export function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const base = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, text } = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary,
      background,
      text,
      card: colors.surface,
      border: colors.outline,
    },
  };
}
