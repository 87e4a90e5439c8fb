import { useQuery } from '@tanstack/react-query';

import type { FileReference } from '../../services/fileService';
import { fetchTextIndex, type TextIndex } from '../../services/fileTextService';
import type { Loadable } from '../../types/loadable';

/** A file's text, ready for Find. It stays in memory only while the caller is mounted. */
export function useTextIndex(reference: FileReference): Loadable<TextIndex> {
  const { data, error, refetch } = useQuery({
    queryKey: ['textIndex', reference],
    queryFn: ({ signal }) => fetchTextIndex(reference, signal),
    staleTime: Infinity,
    structuralSharing: false,
  });
  return { data, error, refetch };
}
