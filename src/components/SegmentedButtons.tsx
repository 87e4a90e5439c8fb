import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedButtons as PaperSegmentedButtons } from 'react-native-paper';

import { ControlFrame } from './ControlFrame';
import type { IconName } from './Icon';
import { PillGroup } from './PillGroup';
import { FIXED_COLORS, SPACE } from '../constants/theme';
import type { PressProps } from '../hooks/usePressHandler';
import { useTheme } from '../hooks/useTheme';

/** Above this, the one-line labels of segments would be cut. */
const MAX_FONT_SCALE = 1.3;

interface SegmentedButtonsProps<Value> extends Omit<PressProps, 'onPress'> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among two or three short options. With enlarged text they become pills, which wrap. */
export function SegmentedButtons<Value extends string>(props: SegmentedButtonsProps<Value>) {
  const { label, options, value, onChange, ...pressProps } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const pressedValueRef = useRef(value);
  if (fontScale > MAX_FONT_SCALE) return <PillGroup {...props} />;

  // Paper's checked state does not reach a browser, so the group's name carries the choice.
  const selectedOption = options.find((option) => option.value === value);
  return (
    <View
      role="group"
      aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
      style={styles.group}
    >
      <ControlFrame {...pressProps} onPress={() => onChange(pressedValueRef.current)}>
        {({ onPress, disabled }) => (
          <PaperSegmentedButtons
            value={value}
            // Only a button's own handler receives the event, which `usePressHandler` needs.
            onValueChange={() => undefined}
            buttons={options.map((option) => ({
              ...option,
              disabled,
              uncheckedColor: colors.textSecondary,
              style: styles.segment,
              labelStyle: [
                styles.label,
                !option.icon && styles.labelWithoutIcon,
                option.value === value && styles.selectedLabel,
              ],
              onPress(event: GestureResponderEvent) {
                pressedValueRef.current = option.value;
                onPress(event);
              },
            }))}
          />
        )}
      </ControlFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  segment: { flex: 0, flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  // The margins make a segment 44 high, and give half of Paper's padding to the label.
  label: { flexShrink: 1, marginVertical: 3, marginRight: -SPACE.sm, maxWidth: 240 },
  labelWithoutIcon: { marginLeft: -SPACE.sm },
  // Paper's grey for a disabled label is unreadable on the selected fill.
  selectedLabel: { color: FIXED_COLORS.onDark },
});
