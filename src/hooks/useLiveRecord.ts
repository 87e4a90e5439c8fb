import { useSubscription } from './useSubscription';
import type { CollectionName, RecordOf } from '../../core/collections';
import { subscribeToRecord } from '../services/recordService';
import type { Loadable } from '../types/loadable';

/** One live record. A record that the rules hide gives the error `not_found`. */
export function useLiveRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  { keepOffline = false } = {},
): Loadable<RecordOf<Name> | null> {
  const path = `${collection}/${id}`;
  return useSubscription<RecordOf<Name> | null>({
    key: path,
    subscribe: (observer) => subscribeToRecord(path, observer),
    toOfflineCopy: keepOffline ? (record) => record : undefined,
  });
}
