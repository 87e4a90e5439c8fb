import { useTranslation } from 'react-i18next';

import { InboxList } from './InboxList';
import { SENT_FILTERS, type SentFilter } from './inboxView';
import {
  queryArchivedDocuments,
  queryDraftDocuments,
  queryReturnedDocuments,
} from '../../../core/queries/inbox';
import { AddDocumentButton } from '../../components/AddDocumentButton';
import { AppText } from '../../components/AppText';
import { PillScroller } from '../../components/PillGroup';
import { Touchable } from '../../components/Touchable';
import { LAYOUT } from '../../constants/theme';
import type { Inbox } from '../../hooks/inbox/useInbox';
import { useLiveList } from '../../hooks/useLiveList';
import { useMemberScope } from '../../hooks/useSession';
import { createStylesHook } from '../../hooks/useTheme';
import { formatRowCount } from '../../utils/rowCounts';

const FILTER_QUERIES = {
  drafts: queryDraftDocuments,
  returned: queryReturnedDocuments,
  archived: queryArchivedDocuments,
};

interface SentListProps {
  inbox: Inbox;
  filter: SentFilter;
  onFilterChange: (filter: SentFilter) => void;
}

/** "Sent by me", with filters for the documents that wait on their initiator. */
export function SentList({ inbox, filter, onFilterChange }: SentListProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function getFilterLabel(option: SentFilter): string {
    const label = t(`inbox.sentFilters.${option}`);
    const count = option === 'drafts' || option === 'returned' ? inbox.counts[option] : undefined;
    return count?.value ? `${label} · ${formatRowCount(count)}` : label;
  }

  return (
    <>
      <PillScroller role="radiogroup" aria-label={t('inbox.tabs.sent')}>
        {SENT_FILTERS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === filter}
            onPress={() => onFilterChange(option)}
            style={[styles.filter, option === filter && styles.selectedFilter]}
          >
            <AppText variant="label" isSecondary={option !== filter}>
              {getFilterLabel(option)}
            </AppText>
          </Touchable>
        ))}
      </PillScroller>
      {filter === 'sent' ? (
        <InboxList name="sent" source={inbox.lists.sent} emptyAction={<AddDocumentButton />} />
      ) : (
        <FilteredList key={filter} filter={filter} />
      )}
    </>
  );
}

function FilteredList({ filter }: { filter: keyof typeof FILTER_QUERIES }) {
  const source = useLiveList(FILTER_QUERIES[filter](useMemberScope()), { keepOffline: true });
  return <InboxList name={filter} source={source} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  filter: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderColor: colors.background,
  },
  selectedFilter: { borderColor: colors.primary },
}));
