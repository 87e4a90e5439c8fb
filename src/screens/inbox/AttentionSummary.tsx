import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SentFilter } from './SentList';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { type Appearance, STATUS_APPEARANCE } from '../../constants/documentAppearance';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import type { Inbox, InboxTab } from '../../hooks/inbox/useInbox';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { countUrgentRows, formatRowCount, type RowCount } from '../../utils/rowCounts';

/** In a shorter window, such as a phone in landscape or with large text, the list needs the space. */
const MIN_WINDOW_HEIGHT = 600;
const MAX_FONT_SCALE = 1.3;

const TILE_APPEARANCE = {
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  dueSoon: { tone: 'warning', icon: 'alarm-outline' },
  returned: STATUS_APPEARANCE.returned,
} satisfies Record<string, Appearance>;

interface AttentionSummaryProps {
  inbox: Inbox;
  onOpenTab: (tab: InboxTab, filter?: SentFilter) => void;
}

/** What is late or stuck among the documents that the user holds or has sent. */
export function AttentionSummary({ inbox: { lists, counts }, onOpenTab }: AttentionSummaryProps) {
  const { height, fontScale } = useWindowDimensions();
  const now = useNow();
  if (height < MIN_WINDOW_HEIGHT * fontScale) return null;

  const totals = lists.action.data && countUrgentRows([lists.action, lists.sent], now);
  const pendingCounts = countUrgentRows([lists.action], now);
  return (
    <View style={styles.tiles}>
      {(['overdue', 'dueSoon'] as const).map((name) => (
        <Tile
          key={name}
          name={name}
          count={totals?.[name]}
          onPress={() => onOpenTab(pendingCounts[name].value > 0 ? 'action' : 'sent')}
        />
      ))}
      <Tile name="returned" count={counts.returned} onPress={() => onOpenTab('sent', 'returned')} />
    </View>
  );
}

interface TileProps {
  name: keyof typeof TILE_APPEARANCE;
  count: RowCount | undefined;
  onPress: () => void;
}

function Tile({ name, count, onPress }: TileProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { tone, icon } = TILE_APPEARANCE[name];
  const { text, fill } = count?.value
    ? tones[tone]
    : { text: FIXED_COLORS.onDarkSecondary, fill: FIXED_COLORS.onDarkFaint };
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={styles.countRow}>
        <AppText variant="title" color={FIXED_COLORS.onDark} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {count ? formatRowCount(count) : '–'}
        </AppText>
        <View style={[styles.iconCircle, { backgroundColor: fill }]}>
          <Icon name={icon} size={16} color={text} />
        </View>
      </View>
      <AppText
        variant="caption"
        color={FIXED_COLORS.onDarkSecondary}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`inbox.summary.${name}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { maxWidth: 520, flexDirection: 'row', gap: SPACE.sm },
  tile: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  iconCircle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
