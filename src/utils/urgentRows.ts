import { isOverdue } from '../../core/engine/selectors';
import { isDueSoon } from '../../core/engine/urgency';
import type { DocumentRow } from '../../core/schemas/document';
import type { PagedLoadable } from '../types/loadable';

export const URGENCIES = ['overdue', 'dueSoon'] as const;
export type Urgency = (typeof URGENCIES)[number];

type UrgencyFields = Pick<DocumentRow, 'id' | 'deadline' | 'pendingSince' | 'urgencyKey'>;

/** The distinct rows of one urgency in `lists`, which are sorted by urgency, as one paged list. */
export function mergeUrgentRows<Row extends UrgencyFields>(
  lists: PagedLoadable<Row>[],
  urgency: Urgency,
  now: number,
): PagedLoadable<Row> {
  const hasUrgency = urgency === 'overdue' ? isOverdue : isDueSoon;
  const rowsById = new Map(lists.flatMap(({ data = [] }) => data).map((row) => [row.id, row]));
  const rows = [...rowsById.values()]
    .filter((row) => hasUrgency(row, now))
    .sort((first, second) => first.urgencyKey - second.urgencyKey);
  // A row that is not loaded is at most as urgent as the last loaded row of its list.
  const incompleteLists = lists.filter(({ data, hasMore }) => {
    const lastRow = data?.at(-1);
    return hasMore && lastRow && (isOverdue(lastRow, now) || hasUrgency(lastRow, now));
  });

  return {
    data: lists.every(({ data }) => data) ? rows : undefined,
    error: lists.find(({ error }) => error)?.error ?? null,
    hasMore: incompleteLists.length > 0,
    isRefetching: lists.some(({ isRefetching }) => isRefetching),
    isStale: lists.some(({ isStale }) => isStale),
    loadMore: () => incompleteLists.forEach(({ loadMore }) => loadMore()),
    refetch: () => lists.forEach(({ refetch }) => refetch()),
  };
}
