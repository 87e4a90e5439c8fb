import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { Pill, type PillContent } from './Pill';
import { SPACE } from '../constants/theme';
import type { PressProps } from '../hooks/usePressHandler';

/** A scroll view would clip the outline that a browser draws around a focused pill. */
const FOCUS_RING_WIDTH = 2;

interface PillGroupProps<Value> extends Omit<PressProps, 'onPress'> {
  /** Names the group for screen readers. */
  label: string;
  options: (PillContent & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs scroll sideways from edge to edge of the screen. Radio pills wrap. */
  role?: 'radio' | 'tab';
  /** Fits more pills into a phone's width, and spreads them over it. */
  isDense?: boolean;
}

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isDense,
  ...pressProps
}: PillGroupProps<Value>) {
  const pills = options.map((option) => {
    const isSelected = option.value === value;
    const selection =
      role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
    return (
      <Pill
        key={option.label}
        role={role}
        {...pressProps}
        {...selection}
        label={option.label}
        icon={option.icon}
        count={option.count}
        isSelected={isSelected}
        isDense={isDense}
        onPress={() => onChange(option.value)}
      />
    );
  });

  return role === 'radio' ? (
    <View role="radiogroup" aria-label={label} style={[styles.row, styles.wrapped]}>
      {pills}
    </View>
  ) : (
    <PillScroller role="tablist" aria-label={label}>
      {pills}
    </PillScroller>
  );
}

/** One row of pills that scrolls sideways when it does not fit. */
export function PillScroller(props: ViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <View {...props} style={[styles.row, styles.scrolled]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginVertical: -FOCUS_RING_WIDTH },
  scrollerContent: { flexGrow: 1, paddingVertical: FOCUS_RING_WIDTH },
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrapped: { flexWrap: 'wrap' },
  scrolled: { flexGrow: 1, gap: 6, paddingHorizontal: SPACE.gutter },
});
