import { useMemo } from 'react';

import { HistoryRow } from './HistoryRow';
import { foldViews } from '../../../../core/audit/foldViews';
import { queryAuditEvents } from '../../../../core/queries/documentRecords';
import { PagedList } from '../../../components/PagedList';
import { Skeleton } from '../../../components/Skeleton';
import { SPACE } from '../../../constants/theme';
import { useLiveList } from '../../../hooks/useLiveList';

export function HistoryPanel({ documentId }: { documentId: string }) {
  const { data: events, ...list } = useLiveList(queryAuditEvents({ documentId }));
  const entries = useMemo(() => events && foldViews(events), [events]);
  return (
    <PagedList
      source={{ ...list, data: entries }}
      rowGap={SPACE.gutter}
      renderItem={(entry) => <HistoryRow entry={entry} />}
      // Every document has a `created` event, so the list is never empty for long.
      empty={<Skeleton />}
    />
  );
}
