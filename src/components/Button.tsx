import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type PressProps, Touchable } from './Touchable';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE, type Theme } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export function getButtonColors({ colors, tones }: Theme) {
  return {
    primary: { text: FIXED_COLORS.onDark, fill: colors.primaryFill },
    secondary: tones.primary,
    danger: tones.danger,
    text: { text: colors.primary, fill: 'transparent' },
    dangerText: { text: colors.danger, fill: 'transparent' },
    accent: { text: FIXED_COLORS.onAccent, fill: FIXED_COLORS.accent },
    onDark: { text: FIXED_COLORS.onDark, fill: FIXED_COLORS.onDarkFill },
  };
}

export type ButtonVariant = keyof ReturnType<typeof getButtonColors>;

interface ButtonProps extends PressProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isCompact?: boolean;
  /** Names the target where the visible label repeats on a screen. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isCompact,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const { text, fill } = getButtonColors(useTheme())[variant];

  function handlePress(): void {
    if (!isBusy) onPress();
  }

  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fill }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant={isCompact ? 'label' : 'strong'} color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: LAYOUT.touchTarget, paddingHorizontal: SPACE.md },
  label: { textAlign: 'center' },
});
