import { FieldValue } from 'firebase-admin/firestore';

import type { ServerParts } from './parts';
import { createLimitError, getRateLimitId, type LimitUse } from './rateLimit';
import type { Reservation } from '../../../core/schemas/request';

/**
 * Counts one use of each limit, or refuses the call and counts none. For limits that many calls
 * share: an atomic append cannot conflict, where a commit with a precondition would be retried.
 * It writes at once, so call it outside any unit of work that may run again.
 */
export async function reserveUses(parts: ServerParts, uses: LimitUse[]): Promise<Reservation[]> {
  const reservations: Reservation[] = [];
  for (const [limit, subjectId] of uses) {
    const id = getRateLimitId(limit, subjectId);
    // `arrayUnion` would merge two uses in the same millisecond.
    const reservation = { id, time: parts.clock.now() + Math.random() };
    reservations.push(reservation);
    const earlierCount = await appendUse(parts, reservation, limit.windowMs);
    if (earlierCount >= limit.maxCount) {
      await releaseUses(parts, reservations);
      throw createLimitError(limit);
    }
  }
  return reservations;
}

/** Idempotent. */
export async function releaseUses({ db }: ServerParts, reservations: Reservation[]): Promise<void> {
  await Promise.all(
    reservations.map(({ id, time }) =>
      db
        .collection('rateLimits')
        .doc(id)
        .update({ usedAt: FieldValue.arrayRemove(time) }),
    ),
  );
}

/** Resolves to the number of unexpired uses that were appended before this one. */
async function appendUse(
  { db }: ServerParts,
  { id, time }: Reservation,
  windowMs: number,
): Promise<number> {
  const reference = db.collection('rateLimits').doc(id);
  const deleteAt = new Date(time + windowMs);
  await reference.set({ id, usedAt: FieldValue.arrayUnion(time), deleteAt }, { merge: true });

  const usedAt = (await reference.get()).get('usedAt') as number[];
  const earlier = usedAt.slice(0, usedAt.indexOf(time));
  const expired = earlier.filter((earlierTime) => earlierTime <= time - windowMs);
  if (expired.length > 0) await reference.update({ usedAt: FieldValue.arrayRemove(...expired) });
  return earlier.length - expired.length;
}
