import { assertThat } from '../../../core/errors';

interface RequestOrigin {
  source: string;
  userId: string;
}

const requestsInFlight = new Set<RequestOrigin>();

/**
 * Counts a request of this instance until the returned function is called. Past `maxCount` for its
 * source or account, it is refused and not queued, because a queued request would hold a slot too.
 */
export function reserveRequestSlot(origin: RequestOrigin, maxCount: number): () => void {
  const count = [...requestsInFlight].filter(
    ({ source, userId }) => source === origin.source || userId === origin.userId,
  ).length;
  assertThat(
    count < maxCount,
    'server_busy',
    `The caller's source and account have ${count} requests in flight; maxCount is ${maxCount}`,
  );
  requestsInFlight.add(origin);
  return () => requestsInFlight.delete(origin);
}
