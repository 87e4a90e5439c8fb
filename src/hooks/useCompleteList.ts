import { useEffect } from 'react';

import { useLiveList } from './useLiveList';
import type { CollectionName, RecordOf } from '../../core/collections';
import type { QuerySpec } from '../../core/queries/querySpec';
import type { PagedLoadable } from '../types/loadable';

const PAGE_SIZE = 2000;

/** A live list that loads all of its pages, for the sets that are sorted and searched on the device. */
export function useCompleteList<Name extends CollectionName>(
  spec: QuerySpec<Name>,
): PagedLoadable<RecordOf<Name>> {
  const list = useLiveList(spec, { pageSize: PAGE_SIZE, keepOffline: true });
  useEffect(() => {
    if (list.hasMore) list.loadMore();
  }, [list]);
  return list;
}
