import { useRowCount } from './useRowCount';
import {
  queryDraftDocuments,
  queryInitiatedDocuments,
  queryPendingDocuments,
  queryReturnedDocuments,
  queryUpdatedDocuments,
  queryWatchedDocuments,
} from '../../../core/queries/inbox';
import type { DocumentStatus } from '../../../core/schemas/document';
import { countLoadedRows } from '../../utils/rowCounts';
import { mergeUrgentRows } from '../../utils/urgentRows';
import { useLiveList } from '../useLiveList';
import { useNow } from '../useNow';
import { useMemberScope } from '../useSession';

export const INBOX_TABS = ['action', 'sent', 'watching'] as const;
export type InboxTab = (typeof INBOX_TABS)[number];
export type Inbox = ReturnType<typeof useInbox>;

/** All three lists stay subscribed, so that each has a live count and an offline copy. */
export function useInbox() {
  const scope = useMemberScope();
  const action = useLiveList(queryPendingDocuments(scope), { keepOffline: true });
  const sent = useLiveList(queryInitiatedDocuments(scope), { keepOffline: true });
  const watching = useLiveList(queryWatchedDocuments(scope), { keepOffline: true });
  const now = useNow();
  const overdue = mergeUrgentRows([action, sent], 'overdue', now);
  const dueSoon = mergeUrgentRows([action, sent], 'dueSoon', now);
  // Firestore cannot listen to a count. This one row signals changes beyond the loaded pages.
  const lastUpdated = useLiveList(queryUpdatedDocuments(scope), { pageSize: 1 });
  const changeKey = lastUpdated.data?.map(({ id, updatedAt }) => [id, updatedAt]);

  function filterSent(status: DocumentStatus) {
    return { ...sent, data: sent.data?.filter((row) => row.status === status) };
  }

  return {
    lists: { action, sent, watching, overdue, dueSoon },
    counts: {
      action: useRowCount(queryPendingDocuments(scope), action, changeKey),
      sent: useRowCount(queryInitiatedDocuments(scope), sent, changeKey),
      watching: useRowCount(queryWatchedDocuments(scope), watching, changeKey),
      drafts: useRowCount(queryDraftDocuments(scope), filterSent('draft'), changeKey),
      returned: useRowCount(queryReturnedDocuments(scope), filterSent('returned'), changeKey),
      overdue: countLoadedRows(overdue),
      dueSoon: countLoadedRows(dueSoon),
    },
  };
}
