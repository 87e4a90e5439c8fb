import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { toPaperTheme } from '../constants/libraryThemes';
import { ThemeContext, usePreferredTheme } from '../hooks/useTheme';

/** Fills the window, and provides the theme to our components and to Paper's. */
export function ThemedRoot({ children }: { children: ReactNode }) {
  const theme = usePreferredTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <ThemeProvider theme={paperTheme}>
        <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
      </ThemeProvider>
    </ThemeContext>
  );
}
