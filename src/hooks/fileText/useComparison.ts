import { useQuery } from '@tanstack/react-query';

import type { TextComparison } from '../../../core/fileText/types';
import type { FileReference } from '../../services/fileService';
import { fetchComparison } from '../../services/fileTextService';
import type { Loadable } from '../../types/loadable';

export function useComparison(reference: Required<FileReference>): Loadable<TextComparison> {
  const { data, error, refetch } = useQuery({
    queryKey: ['comparison', reference],
    queryFn: ({ signal }) => fetchComparison(reference, signal),
    staleTime: Infinity,
    structuralSharing: false,
  });
  return { data, error, refetch };
}
