import type { StoreContext } from './context';
import { AppError, type ErrorCode } from '../../../core/errors';

/** At most `maxCount` uses by one subject in any period of `windowMs`. */
export interface Quota {
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimit extends Quota {
  errorCode: ErrorCode;
}

export type LimitUse = [limit: RateLimit, subjectId: string];

export function getRateLimitId({ name }: Quota, subjectId: string): string {
  return `${name}_${subjectId}`;
}

export function createLimitError({ errorCode, name, maxCount, windowMs }: RateLimit): AppError {
  return new AppError(errorCode, `Rate limit ${name} allows ${maxCount} uses in ${windowMs} ms`);
}

async function loadRecentUses({ store, clock }: StoreContext, quota: Quota, subjectId: string) {
  const id = getRateLimitId(quota, subjectId);
  const record = await store.get('rateLimits', id);
  const windowStart = clock.now() - quota.windowMs;
  return { id, usedAt: record?.usedAt.filter((time) => time > windowStart) ?? [] };
}

export async function countUses(
  context: StoreContext,
  quota: Quota,
  subjectId: string,
): Promise<number> {
  return (await loadRecentUses(context, quota, subjectId)).usedAt.length;
}

/** Counts one use, or returns false if none is left. The commit's precondition serializes parallel uses. */
export async function tryConsumeQuota(
  context: StoreContext,
  quota: Quota,
  subjectId: string,
): Promise<boolean> {
  const { id, usedAt } = await loadRecentUses(context, quota, subjectId);
  if (usedAt.length >= quota.maxCount) return false;
  const now = context.clock.now();
  const deleteAt = now + quota.windowMs;
  context.store.save('rateLimits', { id, usedAt: [...usedAt, now] }, { deleteAt });
  return true;
}

/** Counts one use, or refuses the call. */
export async function consumeRateLimit(
  context: StoreContext,
  limit: RateLimit,
  subjectId: string,
): Promise<void> {
  if (!(await tryConsumeQuota(context, limit, subjectId))) throw createLimitError(limit);
}

/** Takes back the latest use. */
export async function refundQuota(
  context: StoreContext,
  quota: Quota,
  subjectId: string,
): Promise<void> {
  const { id, usedAt } = await loadRecentUses(context, quota, subjectId);
  if (usedAt.length > 0) context.store.save('rateLimits', { id, usedAt: usedAt.slice(0, -1) });
}
