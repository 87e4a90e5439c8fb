import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { QuerySpec } from '../../../core/queries/querySpec';
import { countRecords } from '../../services/recordService';
import { useIsOffline } from '../../stores/networkStore';
import { useHasOpenSheet } from '../../stores/sheetStore';
import type { RowCount } from '../../utils/rowCounts';
import { useRefocusEffect } from '../useRefocusEffect';

const MAX_EXACT_COUNT = 99;

/**
 * The number of rows that match `spec`. While the list has pages that are not loaded, the server
 * counts for one read, and counts again whenever `changeKey` or the number of loaded rows changes.
 */
export function useRowCount(
  spec: QuerySpec,
  { data: loadedRows, hasMore }: { data: unknown[] | undefined; hasMore: boolean },
  changeKey: unknown,
): RowCount | undefined {
  const isOffline = useIsOffline();
  // Under the batch sheet, each of up to 50 documents would otherwise start a count.
  const isCovered = useHasOpenSheet();
  const isEnabled = hasMore && changeKey !== undefined && !isOffline;
  const { data: serverCount, refetch } = useQuery({
    queryKey: ['rowCount', spec, changeKey, loadedRows?.length],
    queryFn: () => countRecords(spec, MAX_EXACT_COUNT + 1),
    enabled: isEnabled && !isCovered,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  // Deleting a draft that is not loaded changes no key.
  useRefocusEffect(() => {
    if (isEnabled) void refetch();
  });

  if (!loadedRows) return undefined;
  const count = (hasMore ? serverCount : undefined) ?? loadedRows.length;
  return {
    value: Math.min(count, MAX_EXACT_COUNT),
    isLowerBound: count > MAX_EXACT_COUNT || (hasMore && serverCount === undefined),
  };
}
