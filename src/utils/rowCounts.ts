import { isOverdue } from '../../core/engine/selectors';
import { isDueSoon } from '../../core/engine/urgency';
import type { DocumentRow } from '../../core/schemas/document';

type UrgencyFields = Pick<DocumentRow, 'id' | 'deadline' | 'pendingSince'>;

export interface RowCount {
  value: number;
  /** True if rows that were not counted may also match. */
  isLowerBound: boolean;
}

export function formatRowCount({ value, isLowerBound }: RowCount): string {
  return isLowerBound ? `${value}+` : String(value);
}

/** Counts distinct rows over lists that are sorted by urgency, from their loaded pages alone. */
export function countUrgentRows(
  lists: { data: UrgencyFields[] | undefined; hasMore: boolean }[],
  now: number,
): { overdue: RowCount; dueSoon: RowCount } {
  const rowsById = new Map(lists.flatMap(({ data = [] }) => data).map((row) => [row.id, row]));
  const rows = [...rowsById.values()];
  // A row that is not loaded is at most as urgent as the last loaded row of its list.
  const boundaryRows = lists.flatMap(({ data = [], hasMore }) => (hasMore ? data.slice(-1) : []));
  const hasMoreOverdue = boundaryRows.some((row) => isOverdue(row, now));
  return {
    overdue: {
      value: rows.filter((row) => isOverdue(row, now)).length,
      isLowerBound: hasMoreOverdue,
    },
    dueSoon: {
      value: rows.filter((row) => isDueSoon(row, now)).length,
      isLowerBound: hasMoreOverdue || boundaryRows.some((row) => isDueSoon(row, now)),
    },
  };
}
