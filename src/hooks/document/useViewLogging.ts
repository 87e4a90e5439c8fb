import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { isTransientError } from '../../../core/errors';
import { callServer } from '../../services/callService';

const MAX_RETRY_COUNT = 5;

/** Logs one view per mount. Retries share a request id, so they cannot log a second one. */
export function useViewLogging(documentId: string, round?: number): void {
  const [requestId] = useState(randomUUID);
  useQuery({
    queryKey: ['logView', documentId, round, requestId],
    queryFn: () => callServer('logView', { requestId, documentId, round }).then(() => null),
    staleTime: Infinity,
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    notifyOnChangeProps: [],
  });
}
