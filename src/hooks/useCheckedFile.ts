import { skipToken, useQuery } from '@tanstack/react-query';
import { startTransition, useEffect, useEffectEvent, useId, useState } from 'react';

import { useBackgroundCall } from './useBackgroundCall';
import { type CheckedFile, fetchCheckedFile, type FileReference } from '../services/fileService';
import type { Loadable } from '../types/loadable';
import { roundProgress } from '../utils/roundProgress';

export interface FileSource extends Loadable<CheckedFile> {
  isFetching: boolean;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
}

/**
 * Fetches and hashes a stored file, at each mount and for each `fileId`, and reports a mismatch to
 * the server. Unmounting aborts the download.
 */
export function useCheckedFile(reference: (FileReference & { fileId: string }) | null): FileSource {
  const instanceId = useId();
  const reportIntegrityFailure = useBackgroundCall('reportIntegrityFailure');
  const [progress, setProgress] = useState(0);
  // An urgent render of the whole screen would hold up the next chunk.
  const onProgress = (fraction: number) =>
    startTransition(() => setProgress(roundProgress(fraction)));

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['file', instanceId, reference],
    queryFn: reference
      ? ({ signal }) => fetchCheckedFile(reference, { signal, onProgress })
      : skipToken,
    staleTime: Infinity,
    structuralSharing: false,
  });

  const reportMismatch = useEffectEvent(() => {
    if (reference)
      reportIntegrityFailure({ documentId: reference.documentId, round: reference.round });
  });
  useEffect(() => {
    if (data?.isIntact === false) reportMismatch();
  }, [data]);

  return { data, error, isFetching, progress, refetch };
}
