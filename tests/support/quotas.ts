import type { ServerHandle } from '../../dev/client/UserClient';
import type { Quota } from '../../functions/src/server/rateLimit';

/** Stores enough recent uses to leave `remainingCount`, which saves a test hundreds of calls. */
export async function setRemainingQuota(
  { db, clock }: ServerHandle,
  { name, maxCount }: Pick<Quota, 'name' | 'maxCount'>,
  subjectId: string,
  remainingCount: number,
): Promise<void> {
  const id = `${name}_${subjectId}`;
  const usedAt = Array.from({ length: maxCount - remainingCount }, () => clock.now());
  await db.collection('rateLimits').doc(id).set({ id, usedAt });
}
