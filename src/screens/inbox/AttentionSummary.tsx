import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import type { InboxView } from './inboxView';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PillScroller } from '../../components/PillGroup';
import { Touchable } from '../../components/Touchable';
import { type Appearance, STATUS_APPEARANCE } from '../../constants/documentAppearance';
import { FIXED_COLORS, LAYOUT, RADIUS } from '../../constants/theme';
import type { Inbox } from '../../hooks/inbox/useInbox';
import { useIsWide } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { formatRowCount, type RowCount } from '../../utils/rowCounts';
import { URGENCIES, type Urgency } from '../../utils/urgentRows';

const COUNTER_APPEARANCE = {
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  dueSoon: { tone: 'warning', icon: 'alarm-outline' },
  returned: STATUS_APPEARANCE.returned,
} satisfies Record<string, Appearance>;

interface AttentionSummaryProps {
  counts: Inbox['counts'];
  /** The counter whose documents are listed. */
  urgency: Urgency | undefined;
  onViewChange: (changes: InboxView) => void;
}

/** Counts the user's overdue, nearly due and returned documents. Each counter lists what it counts. */
export function AttentionSummary({ counts, urgency, onViewChange }: AttentionSummaryProps) {
  if (![counts.overdue, counts.dueSoon, counts.returned].some((count) => count?.value)) return null;
  return (
    <PillScroller>
      {URGENCIES.map((name) => (
        <Counter
          key={name}
          role="switch"
          aria-checked={name === urgency}
          name={name}
          count={counts[name]}
          onPress={() => onViewChange({ urgency: name === urgency ? undefined : name })}
        />
      ))}
      <Counter
        name="returned"
        count={counts.returned}
        onPress={() => onViewChange({ tab: 'sent', filter: 'returned' })}
      />
    </PillScroller>
  );
}

interface CounterProps extends AccessibilityProps {
  name: keyof typeof COUNTER_APPEARANCE;
  count: RowCount | undefined;
  onPress: () => void;
}

function Counter({ name, count, ...props }: CounterProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isWide = useIsWide();
  if (!count?.value) return null;

  const { tone, icon } = COUNTER_APPEARANCE[name];
  const isSelected = props['aria-checked'];
  const color = isSelected ? tones[tone].text : FIXED_COLORS.onDark;
  const backgroundColor = isSelected ? tones[tone].fill : FIXED_COLORS.onDarkFill;
  return (
    <Touchable {...props} style={[styles.target, isWide && styles.wideTarget]}>
      <View style={[styles.counter, { backgroundColor }]}>
        <View style={[styles.iconCircle, { backgroundColor: tones[tone].fill }]}>
          <Icon name={isSelected ? 'close' : icon} size={14} color={tones[tone].text} />
        </View>
        <AppText variant="badge" color={color} maxFontSizeMultiplier={2}>
          {t(`inbox.summary.${name}`, { rowCount: formatRowCount(count) })}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: LAYOUT.touchTarget, justifyContent: 'flex-end', borderRadius: RADIUS.md },
  wideTarget: { justifyContent: 'center' },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    paddingRight: 10,
    borderRadius: RADIUS.pill,
  },
  iconCircle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
