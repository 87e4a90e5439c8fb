import { useQuery } from '@tanstack/react-query';
import { use, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { SessionContext } from './useSession';
import { SECOND_MS } from '../../core/durations';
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

const FIRST_SNAPSHOT_TIMEOUT_MS = 20 * SECOND_MS;
const CONNECTION_ERROR = new AppError(
  'connection_needed',
  'The listener received no snapshot from the server',
);

export function useSubscription<Data>({
  key,
  subscribe,
  toOfflineCopy,
  upgradeOfflineCopy = (copy) => copy,
}: Subscription<Data>): Loadable<Data> & { isRefetching: boolean; isStale: boolean } {
  const session = use(SessionContext);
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

  const result = latestResult?.key === key ? latestResult : undefined;
  const isAwaitingSnapshot = result?.attempt !== attempt;

  function storeError(error: unknown): void {
    setLatestResult((previous) => ({
      key,
      attempt,
      error,
      data: previous?.key === key ? previous.data : undefined,
    }));
  }

  const startSubscription = useEffectEvent(() =>
    subscribe({
      onData(data) {
        setLatestResult({ key, attempt, data });
        if (toOfflineCopy) void saveOfflineCopy(key, toOfflineCopy(data));
      },
      onError(error) {
        storeError(error);
        // The rules can refuse this listener before the session's own report a removal or a sign-out.
        if (hasErrorCode(error, 'not_found')) session?.recheckAccess();
      },
    }),
  );
  useEffect(() => startSubscription(), [key, attempt]);

  // Firestore reports nothing for an unreachable query while its cache holds some of the records.
  const handleTimeout = useEffectEvent(() => storeError(CONNECTION_ERROR));
  useEffect(() => {
    if (!isAwaitingSnapshot) return;
    const timer = setTimeout(() => handleTimeout(), FIRST_SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingSnapshot, key, attempt]);

  const refetch = useCallback(() => setAttempt((count) => count + 1), []);
  const isRefetching = result !== undefined && isAwaitingSnapshot && !isOffline;

  // A lost connection leaves the last data readable. Any other error, such as lost access, hides it.
  if (result?.error && !hasErrorCode(result.error, 'connection_needed'))
    return { refetch, isRefetching, isStale: false, data: undefined, error: result.error };
  const data = result?.data === undefined ? (offlineCopy.data ?? undefined) : result.data;
  const isLive = result !== undefined && result.error === undefined;
  const isUnreachable = (isOffline || result?.error !== undefined) && !offlineCopy.isLoading;
  return {
    refetch,
    isRefetching,
    isStale: data !== undefined && !isLive,
    data,
    error: data === undefined && isUnreachable ? CONNECTION_ERROR : null,
  };
}
