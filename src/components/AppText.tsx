import { type ComponentProps, memo } from 'react';
import { Text } from 'react-native-paper';

import { TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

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
  const { colors } = useTheme();
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <Text
      {...props}
      style={[TYPOGRAPHY[variant], { color: color ?? defaultColor, flexShrink: 1 }, style]}
    />
  );
});
