import type { StoreContext } from './context';
import { assertThat, type ErrorCode } from '../../../core/errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

/** Counts one use by `subjectId` in a sliding window. The commit's precondition serializes parallel uses. */
export async function consumeRateLimit(
  { store, clock }: StoreContext,
  limit: RateLimit,
  subjectId: string,
): Promise<void> {
  const id = `${limit.name}_${subjectId}`;
  const record = await store.get('rateLimits', id);
  const now = clock.now();
  const usedAt = record?.usedAt.filter((time) => time > now - limit.windowMs) ?? [];
  assertThat(usedAt.length < limit.maxCount, limit.errorCode);
  store.save('rateLimits', { id, usedAt: [...usedAt, now] }, { deleteAt: now + limit.windowMs });
}
