import { useEffect } from 'react';

import { useBackgroundCall } from '../useBackgroundCall';

/** Logs one view per mount. */
export function useViewLogging(documentId: string, round?: number): void {
  const logView = useBackgroundCall('logView');
  useEffect(
    () => logView({ documentId, round, pairsWithDownload: true }),
    [logView, documentId, round],
  );
}
