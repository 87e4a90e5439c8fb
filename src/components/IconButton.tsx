import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { type ButtonVariant, getButtonColors } from './Button';
import { ControlFrame } from './ControlFrame';
import { Icon, type IconName } from './Icon';
import { LAYOUT, RADIUS } from '../constants/theme';
import type { PressProps } from '../hooks/usePressHandler';
import { useTheme } from '../hooks/useTheme';

interface IconButtonProps extends PressProps {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({ icon, label, variant = 'text', ...pressProps }: IconButtonProps) {
  const { text, fill } = getButtonColors(useTheme())[variant];
  return (
    <ControlFrame {...pressProps}>
      {(controlProps) => (
        <PaperIconButton
          {...controlProps}
          accessibilityLabel={label}
          icon={() => <Icon name={icon} size={22} color={text} />}
          iconColor={text}
          containerColor={fill}
          hitSlop={0}
          style={styles.button}
          contentStyle={styles.content}
        />
      )}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    margin: 0,
    borderRadius: RADIUS.pill,
    // Paper would clip the focus ring.
    overflow: 'visible',
  },
  content: { borderRadius: RADIUS.pill },
});
