import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { DocumentRow } from '../../../core/schemas/document';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { callServer } from '../../services/callService';
import type { PagedLoadable } from '../../types/loadable';
import { useIsMigrating } from '../useIsMigrating';
import { useRefocusEffect } from '../useRefocusEffect';

export interface SearchResults extends PagedLoadable<DocumentRow> {
  /** True while `data` still holds the rows of the previous criteria. */
  isSearching: boolean;
  /** A failed refresh or next page. The rows that are already loaded stay readable. */
  backgroundFetch: { error: Error | null; retry: () => void };
}

export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const [isRefetching, setIsRefetching] = useState(false);
  const query = useInfiniteQuery({
    // The end of a migration repeats the search, which can then find more.
    queryKey: ['search', criteria, useIsMigrating()],
    queryFn: ({ pageParam }) => callServer('searchDocuments', { ...criteria, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Rows stay in place during typing. An empty result does not, because it would read as the answer.
    placeholderData: (previous) => (previous?.pages[0]?.rows.length ? previous : undefined),
  });
  // Results are not live, and the user may have just acted on one of them.
  useRefocusEffect(() => void query.refetch());

  async function refetchWithSpinner(): Promise<void> {
    setIsRefetching(true);
    await query.refetch();
    setIsRefetching(false);
  }

  const loadMore = () => query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
  const rows = query.data?.pages.flatMap((page) => page.rows);
  return {
    data: rows,
    error: rows ? null : query.error,
    hasMore: query.hasNextPage,
    loadMore,
    refetch: refetchWithSpinner,
    isRefetching,
    isSearching: query.isPlaceholderData,
    backgroundFetch: {
      error: rows ? query.error : null,
      retry: query.isFetchNextPageError ? loadMore : refetchWithSpinner,
    },
  };
}
