import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { createStylesHook, useTheme } from '../hooks/useTheme';

interface PillOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number | string;
}

interface PillGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: PillOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs scroll sideways from edge to edge of the screen. Radio pills wrap. */
  role?: 'radio' | 'tab';
}

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: PillGroupProps<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();

  const pills = options.map((option) => {
    const isSelected = option.value === value;
    const color = isSelected ? FIXED_COLORS.onDark : colors.textSecondary;
    const selection =
      role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
    return (
      <Touchable
        key={option.label}
        role={role}
        {...selection}
        onPress={() => onChange(option.value)}
        style={[styles.pill, isSelected && styles.selectedPill]}
      >
        {option.icon && <Icon name={option.icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {option.label}
        </AppText>
        {option.count !== undefined && (
          <View style={[styles.count, isSelected && styles.selectedCount]}>
            <AppText variant="badge" color={isSelected ? colors.primaryFill : color}>
              {option.count}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  });

  if (role === 'radio')
    return (
      <View role="radiogroup" aria-label={label} style={[styles.row, styles.wrapped]}>
        {pills}
      </View>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="tablist" aria-label={label} style={[styles.row, styles.scrolled]}>
        {pills}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrapped: { flexWrap: 'wrap' },
  scrolled: { paddingHorizontal: SPACE.gutter },
  pill: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedCount: { backgroundColor: FIXED_COLORS.onDark },
}));
