import { skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { type CheckedFile, fetchCheckedFile, type FileReference } from '../services/fileService';
import type { Loadable } from '../types/loadable';

/** Fetches and hashes a stored file, at each mount and for each `fileId`. Unmounting drops the bytes. */
export function useCheckedFile(
  reference: (FileReference & { fileId: string | undefined }) | null,
): Loadable<CheckedFile> {
  const instanceId = useId();
  return useQuery({
    queryKey: ['file', instanceId, reference],
    queryFn: reference ? () => fetchCheckedFile(reference) : skipToken,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
