import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { AppError, hasErrorCode } from '../../core/errors';
import { loadOfflineCopy, saveOfflineCopy } from '../services/offlineCache';
import type { Observer } from '../services/recordService';
import { useIsOffline } from '../stores/networkStore';
import type { Loadable } from '../types/loadable';

interface Subscription<Data> {
  /** Identifies the data. A new key starts a new subscription. */
  key: string;
  subscribe: (observer: Observer<Data>) => () => void;
  /** Selects what to keep for offline use. Without it nothing is written to the device. */
  toOfflineCopy?: (data: Data) => Data;
  /** Gives today's shape to a copy that an earlier version of the app saved. */
  upgradeOfflineCopy?: (copy: NonNullable<Data>) => Data;
}

interface Result<Data> {
  key: string;
  attempt: number;
  data?: Data;
  error?: unknown;
}

const CONNECTION_ERROR = new AppError('connection_needed');

export function useSubscription<Data>({
  key,
  subscribe,
  toOfflineCopy,
  upgradeOfflineCopy = (copy) => copy,
}: Subscription<Data>): Loadable<Data> & { isRefetching: boolean } {
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [latestResult, setLatestResult] = useState<Result<Data>>();
  const offlineCopy = useQuery({
    queryKey: ['offlineCopy', key],
    async queryFn() {
      const copy = await loadOfflineCopy<Data>(key);
      return copy ? upgradeOfflineCopy(copy) : null;
    },
    enabled: toOfflineCopy !== undefined,
    networkMode: 'always',
  });

  const startSubscription = useEffectEvent(() =>
    subscribe({
      onData(data) {
        setLatestResult({ key, attempt, data });
        if (toOfflineCopy) void saveOfflineCopy(key, toOfflineCopy(data));
      },
      onError(error) {
        setLatestResult((previous) => ({
          key,
          attempt,
          error,
          data: previous?.key === key ? previous.data : undefined,
        }));
      },
    }),
  );
  useEffect(() => startSubscription(), [key, attempt]);

  const result = latestResult?.key === key ? latestResult : undefined;
  const controls = {
    refetch: () => setAttempt(attempt + 1),
    isRefetching: result !== undefined && result.attempt !== attempt && !isOffline,
  };

  // A lost connection leaves the last data readable. Any other error, such as lost access, hides it.
  if (result?.error && !hasErrorCode(result.error, 'connection_needed'))
    return { ...controls, data: undefined, error: result.error };
  const data = result?.data === undefined ? (offlineCopy.data ?? undefined) : result.data;
  const isUnreachable = (isOffline || result?.error !== undefined) && !offlineCopy.isLoading;
  return {
    ...controls,
    data,
    error: data === undefined && isUnreachable ? CONNECTION_ERROR : null,
  };
}
