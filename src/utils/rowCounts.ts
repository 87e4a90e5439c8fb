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
