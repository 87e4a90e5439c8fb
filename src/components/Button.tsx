import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { AppText } from './AppText';
import { ControlFrame } from './ControlFrame';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { FIXED_COLORS, LAYOUT, SPACE, type Theme } from '../constants/theme';
import type { PressProps } from '../hooks/usePressHandler';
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
  'aria-label': accessibilityLabel,
  ...pressProps
}: ButtonProps) {
  const { t } = useTranslation();
  const { text, fill } = getButtonColors(useTheme())[variant];

  function handlePress(): void {
    if (!isBusy) onPress();
  }

  // Paper cuts its own label after one line. In the icon's slot, long or enlarged text can wrap.
  const renderContent = () => (
    <View style={styles.row}>
      {isBusy ? (
        <Spinner aria-hidden size={20} color={text} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant={isCompact ? 'label' : 'strong'} color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );

  return (
    <ControlFrame {...pressProps} onPress={handlePress} style={style}>
      {(controlProps) => (
        <PaperButton
          {...controlProps}
          mode="contained"
          compact
          accessibilityLabel={accessibilityLabel}
          // Paper puts `aria-busy` on the surface around the button, which a phone does not read.
          accessibilityHint={isBusy ? t('common.loading') : undefined}
          aria-busy={isBusy}
          icon={renderContent}
          textColor={text}
          style={[styles.button, { backgroundColor: fill }]}
          contentStyle={[styles.content, isCompact && styles.compactContent]}
          labelStyle={styles.hidden}
        >
          {null}
        </PaperButton>
      )}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, justifyContent: 'center' },
  // Paper adds a margin of 8 on the left.
  content: {
    minHeight: LAYOUT.controlHeight,
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  compactContent: { minHeight: LAYOUT.touchTarget, paddingLeft: SPACE.xs, paddingRight: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  label: { textAlign: 'center' },
  hidden: { display: 'none' },
});
