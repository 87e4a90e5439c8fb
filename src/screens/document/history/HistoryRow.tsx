import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEntryQuote, getEntrySentence } from './describeEntry';
import { ViewList } from './ViewList';
import type { HistoryEntry } from '../../../../core/audit/foldViews';
import type { AuditAction } from '../../../../core/schemas/auditEvent';
import { AppText } from '../../../components/AppText';
import { Disclosure } from '../../../components/Disclosure';
import { IconTile } from '../../../components/IconTile';
import {
  type Appearance,
  FILING_APPEARANCE,
  STATUS_APPEARANCE,
} from '../../../constants/documentAppearance';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { createStylesHook } from '../../../hooks/useTheme';

const EVENT_APPEARANCE: Record<AuditAction, Appearance> = {
  created: { tone: 'primary', icon: 'add-circle-outline' },
  edited: { tone: 'primary', icon: 'create-outline' },
  file_uploaded: { tone: 'primary', icon: 'cloud-upload-outline' },
  moved: { tone: 'primary', icon: 'folder-outline' },
  sent: { tone: 'info', icon: 'paper-plane-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle-outline' },
  returned: STATUS_APPEARANCE.returned,
  signed: STATUS_APPEARANCE.signed,
  declined: STATUS_APPEARANCE.declined,
  recalled: STATUS_APPEARANCE.returned,
  nudged: { tone: 'primary', icon: 'notifications-outline' },
  deadline_changed: { tone: 'primary', icon: 'calendar-outline' },
  delegated: { tone: 'primary', icon: 'arrow-redo-outline' },
  delegation_ended: { tone: 'primary', icon: 'arrow-undo-outline' },
  transferred: { tone: 'primary', icon: 'swap-horizontal-outline' },
  access_requested: { tone: 'neutral', icon: 'key-outline' },
  access_declined: { tone: 'neutral', icon: 'key-outline' },
  commented: { tone: 'primary', icon: 'chatbubble-outline' },
  changes_requested: { tone: 'warning', icon: 'chatbubble-ellipses-outline' },
  viewed: { tone: 'neutral', icon: 'eye-outline' },
  receipt_downloaded: { tone: 'neutral', icon: 'receipt-outline' },
  downloaded: { tone: 'neutral', icon: 'download-outline' },
  exported: { tone: 'neutral', icon: 'download-outline' },
  shared: { tone: 'primary', icon: 'person-add-outline' },
  unshared: { tone: 'primary', icon: 'person-remove-outline' },
  confidential_on: { tone: 'primary', icon: 'lock-closed-outline' },
  confidential_off: { tone: 'primary', icon: 'lock-open-outline' },
  completed: STATUS_APPEARANCE.completed,
  archived: { tone: 'neutral', icon: 'archive-outline' },
  restored: { tone: 'primary', icon: 'arrow-up-circle-outline' },
  integrity_failed: { tone: 'danger', icon: 'warning-outline' },
  filed: FILING_APPEARANCE.filed,
  filing_accepted: FILING_APPEARANCE.accepted,
  filing_rejected: FILING_APPEARANCE.rejected,
};

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Whether a run of views lists each of them. */
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function HistoryRow({ entry, isExpanded, onExpandedChange }: HistoryRowProps) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  const styles = useStyles();
  const { events } = entry;
  const [newestEvent] = events;
  const quote = getEntryQuote(entry);
  const startTime = formatZonedDateTime((events.at(-1) ?? newestEvent).at);
  const endTime = formatZonedDateTime(newestEvent.at);

  return (
    <View style={styles.row}>
      <IconTile {...EVENT_APPEARANCE[newestEvent.action]} size={36} />
      <View style={styles.body}>
        <View accessible style={styles.text}>
          <AppText variant="label">{getEntrySentence(t, entry, formatZonedDateTime)}</AppText>
          {quote !== null && (
            <View style={styles.quote}>
              <AppText variant="small">{quote}</AppText>
            </View>
          )}
          <AppText variant="caption" isSecondary>
            {startTime === endTime ? endTime : `${startTime} – ${endTime}`}
          </AppText>
        </View>
        {events.length > 1 && (
          <Disclosure
            label={t('document.history.eachView')}
            isExpanded={isExpanded}
            onChange={onExpandedChange}
          >
            <ViewList events={events} />
          </Disclosure>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACE.md },
  body: { flex: 1 },
  text: { gap: 2 },
  quote: {
    marginVertical: SPACE.xs,
    paddingLeft: SPACE.sm,
    borderLeftWidth: 2,
    borderColor: colors.outline,
  },
}));
