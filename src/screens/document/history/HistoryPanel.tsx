import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HistoryRow } from './HistoryRow';
import { foldViews, type HistoryEntry } from '../../../../core/audit/foldViews';
import { queryAuditEvents } from '../../../../core/queries/documentRecords';
import { Button } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { Skeleton } from '../../../components/Skeleton';
import { SPACE } from '../../../constants/theme';
import { useLiveList } from '../../../hooks/useLiveList';

export function HistoryPanel({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const { data: events, ...list } = useLiveList(queryAuditEvents({ documentId }));
  const entries = useMemo(() => events && foldViews(events), [events]);
  // An event's id, because a new view changes the id of the entry that it joins.
  const [expandedEventId, setExpandedEventId] = useState<string | null>(null);

  function renderEntry(entry: HistoryEntry) {
    return (
      <>
        <HistoryRow
          entry={entry}
          isExpanded={entry.events.some(({ id }) => id === expandedEventId)}
          onExpandedChange={(isExpanded) => setExpandedEventId(isExpanded ? entry.id : null)}
        />
        {list.hasMore && entry === entries?.at(-1) && (
          <Button
            label={t('document.history.showEarlier')}
            variant="secondary"
            isCompact
            needsConnection
            onPress={list.loadMore}
            style={styles.loadMoreButton}
          />
        )}
      </>
    );
  }

  return (
    <PagedList
      // A page of views folds into one row, so paging on scroll would read the whole run of them.
      source={{ ...list, data: entries, hasMore: false }}
      rowGap={SPACE.gutter}
      renderItem={renderEntry}
      // Every document has a `created` event, so the list is never empty for long.
      empty={<Skeleton />}
    />
  );
}

const styles = StyleSheet.create({ loadMoreButton: { marginTop: SPACE.gutter } });
