import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { type FindResult, findText, type TextIndex } from '../../services/fileTextService';
import { useDebouncedValue } from '../useDebouncedValue';

const TYPING_DELAY_MS = 150;

/** The latest finished search of `index`. A newer `query` aborts the one that is running. */
export function useFindResult(index: TextIndex | undefined, query: string): FindResult | undefined {
  const instanceId = useId();
  const debouncedQuery = useDebouncedValue(query.trim(), TYPING_DELAY_MS);
  return useQuery({
    queryKey: ['findResult', instanceId, debouncedQuery],
    queryFn: index ? ({ signal }) => findText(index, debouncedQuery, signal) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    structuralSharing: false,
  }).data;
}
