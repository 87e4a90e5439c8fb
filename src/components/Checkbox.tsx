import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  hasError?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Paper's Checkbox ignores `settings.icon`, and always draws Material's glyph. */
export function Checkbox({ label, isChecked, hasError, onChange }: CheckboxProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={hasError ? colors.danger : colors.primary}
      />
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    maxWidth: '100%',
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
});
