import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { type MD3Theme, DefaultTheme as PaperTheme } from 'react-native-paper';

import type { Theme } from './theme';

export function toPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const fonts = Object.entries(PaperTheme.fonts).map(([name, font]) => [
    name,
    // Android draws a named family only in regular and bold, and its default font in every weight.
    { ...font, fontFamily: undefined },
  ]);
  return {
    ...PaperTheme,
    dark: isDark,
    fonts: Object.fromEntries(fonts) as MD3Theme['fonts'],
    colors: {
      ...PaperTheme.colors,
      primary: colors.primary,
      primaryContainer: tones.primary.fill,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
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
