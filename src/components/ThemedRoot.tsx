import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { toPaperTheme } from '../constants/libraryThemes';
import { ThemeContext, usePreferredTheme } from '../hooks/useTheme';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Fills the window, and provides the theme to our components and to Paper's. */
export function ThemedRoot({ children }: { children: ReactNode }) {
  const theme = usePreferredTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
      </PaperProvider>
    </ThemeContext>
  );
}
