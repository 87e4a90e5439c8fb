import { useSubscription } from './useSubscription';
import type { CollectionName, RecordOf } from '../../core/collections';
import { upgradeRecord } from '../../core/format/upgradeRecord';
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
    subscribe: ({ onData, onError }) =>
      subscribeToRecord<object>(path, {
        onData: (stored) => onData(stored && upgradeRecord(collection, stored)),
        onError,
      }),
    toOfflineCopy: keepOffline ? (record) => record : undefined,
    upgradeOfflineCopy: (copy) => upgradeRecord(collection, copy),
  });
}
