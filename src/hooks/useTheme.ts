import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { usePreferencesStore } from '../stores/preferencesStore';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Only the root calls this, which saves every other component two subscriptions. */
export function usePreferredTheme(): Theme {
  const preference = usePreferencesStore((store) => store.theme);
  const systemScheme = useColorScheme();
  return (preference === 'system' ? systemScheme : preference) === 'dark'
    ? DARK_THEME
    : LIGHT_THEME;
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
) {
  const lightStyles = StyleSheet.create<Styles>(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create<Styles>(defineStyles(DARK_THEME));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
