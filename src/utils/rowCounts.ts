export interface RowCount {
  value: number;
  /** True if rows that were not counted may also match. */
  isLowerBound: boolean;
}

export function formatRowCount({ value, isLowerBound }: RowCount): string {
  return isLowerBound ? `${value}+` : String(value);
}

export function countLoadedRows(list: { data: unknown[] | undefined; hasMore: boolean }): RowCount {
  return { value: list.data?.length ?? 0, isLowerBound: list.hasMore };
}

export const MAX_BADGE_COUNT = 9;

/** Null for zero, which shows no badge. */
export function formatBadgeCount(count: number): string | null {
  if (count === 0) return null;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
