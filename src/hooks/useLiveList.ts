import { useRef } from 'react';

import { useSubscription } from './useSubscription';
import type { CollectionName, RecordOf } from '../../core/collections';
import { upgradeRecord } from '../../core/format/upgradeRecord';
import type { QuerySpec } from '../../core/queries/querySpec';
import { type ListSnapshot, subscribeToList } from '../services/listService';
import type { PagedLoadable } from '../types/loadable';

const DEFAULT_PAGE_SIZE = 20;
const OFFLINE_PAGE_COUNT = 5;

/** A live, paged list. With `keepOffline`, its first pages stay readable without a connection. */
export function useLiveList<Name extends CollectionName>(
  spec: QuerySpec<Name>,
  { pageSize = DEFAULT_PAGE_SIZE, keepOffline = false } = {},
): PagedLoadable<RecordOf<Name>> {
  const loadMoreRef = useRef<() => void>(undefined);
  const offlineItemCount = pageSize * OFFLINE_PAGE_COUNT;
  const { data, ...state } = useSubscription<ListSnapshot<RecordOf<Name>>>({
    key: JSON.stringify([spec, pageSize]),
    subscribe(observer) {
      const { loadMore, unsubscribe } = subscribeToList(spec, pageSize, observer);
      loadMoreRef.current = loadMore;
      return unsubscribe;
    },
    toOfflineCopy: keepOffline
      ? ({ items, hasMore }) => ({
          items: items.slice(0, offlineItemCount),
          hasMore: hasMore || items.length > offlineItemCount,
        })
      : undefined,
    upgradeOfflineCopy: (copy) => ({
      ...copy,
      items: copy.items.map((item) => upgradeRecord(spec.collection, item)),
    }),
  });
  return {
    ...state,
    data: data?.items,
    hasMore: data?.hasMore ?? false,
    loadMore: () => loadMoreRef.current?.(),
  };
}
