import { StyleSheet } from 'react-native';

import { type ButtonVariant, getButtonColors } from './Button';
import { Icon, type IconName } from './Icon';
import { type PressProps, Touchable } from './Touchable';
import { LAYOUT, RADIUS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface IconButtonProps extends PressProps {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({ icon, label, variant = 'text', ...props }: IconButtonProps) {
  const { text, fill } = getButtonColors(useTheme())[variant];
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, { backgroundColor: fill }]}>
      <Icon name={icon} size={22} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
