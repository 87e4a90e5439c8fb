import { type ComponentProps, memo } from 'react';
import { Text } from 'react-native-paper';

import { TYPOGRAPHY } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

interface AppTextProps extends Omit<ComponentProps<typeof Text>, 'variant'> {
  variant?: keyof typeof TYPOGRAPHY;
  isSecondary?: boolean;
  /** A colour from the theme. */
  color?: string;
}

export const AppText = memo(function AppText({
  variant = 'body',
  isSecondary,
  color,
  style,
  ...props
}: AppTextProps) {
  const styles = useStyles();
  const baseStyle = isSecondary ? styles.secondary : styles.primary;
  return (
    <Text
      {...props}
      style={[styles[variant], baseStyle, color !== undefined && { color }, style]}
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  ...TYPOGRAPHY,
  primary: { color: colors.text, flexShrink: 1 },
  secondary: { color: colors.textSecondary, flexShrink: 1 },
}));
