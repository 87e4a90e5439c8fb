import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { BatchItem } from './useBatch';
import { fetchRecord } from '../../services/recordService';

/**
 * The state of a batch's document: read once for its approvers, and again after a refusal for the
 * cause. A listener would also be sent each of the batch's own commits.
 */
export function useBatchItemState({ row, status }: BatchItem) {
  return useQuery({
    queryKey: ['batchItemState', row.id, { hasFailed: status === 'failed' }],
    queryFn: () => fetchRecord('documentStates', row.id),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
