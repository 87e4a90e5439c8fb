import { FieldValue } from 'firebase-admin/firestore';

import type { ServerParts } from './parts';
import { createLimitError, getRateLimitId, type LimitUse, type Quota } from './rateLimit';
import type { Reservation } from '../../../core/schemas/request';

/**
 * Counts one use of each limit, or refuses the call and counts none. For limits that many calls
 * share: an atomic append cannot conflict, where a commit with a precondition would be retried.
 * It writes at once, so call it outside any unit of work that may run again.
 */
export async function reserveUses(parts: ServerParts, uses: LimitUse[]): Promise<Reservation[]> {
  const reservations: Reservation[] = [];
  for (const [limit, subjectId] of uses) {
    const reservation = await tryReserveUse(parts, limit, subjectId);
    if (!reservation) {
      await releaseUses(parts, reservations);
      throw createLimitError(limit);
    }
    reservations.push(reservation);
  }
  return reservations;
}

/** Like `reserveUses` for one quota, but resolves to null if no use is left. */
export async function tryReserveUse(
  parts: ServerParts,
  quota: Quota,
  subjectId: string,
): Promise<Reservation | null> {
  const reservation = createReservation(parts, quota, subjectId);
  const earlierCount = await appendUses(parts, reservation, 1, quota.windowMs);
  if (earlierCount < quota.maxCount) return reservation;
  await releaseUses(parts, [reservation]);
  return null;
}

/** Counts uses that have already happened, even past the limit. */
export async function recordUses(
  parts: ServerParts,
  [limit, subjectId]: LimitUse,
  useCount: number,
): Promise<void> {
  await appendUses(parts, createReservation(parts, limit, subjectId), useCount, limit.windowMs);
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

function createReservation({ clock }: ServerParts, quota: Quota, subjectId: string): Reservation {
  // `arrayUnion` would merge two uses in the same millisecond.
  return { id: getRateLimitId(quota, subjectId), time: clock.now() + Math.random() };
}

/** Resolves to the number of unexpired uses that were appended before these. */
async function appendUses(
  { db }: ServerParts,
  { id, time }: Reservation,
  useCount: number,
  windowMs: number,
): Promise<number> {
  const reference = db.collection('rateLimits').doc(id);
  const deleteAt = new Date(time + windowMs);
  const times = Array.from({ length: useCount }, (_, index) => time + index);
  await reference.set({ id, usedAt: FieldValue.arrayUnion(...times), deleteAt }, { merge: true });

  const usedAt = (await reference.get()).get('usedAt') as number[];
  const earlier = usedAt.slice(0, usedAt.indexOf(time));
  const expired = earlier.filter((earlierTime) => earlierTime <= time - windowMs);
  if (expired.length > 0) await reference.update({ usedAt: FieldValue.arrayRemove(...expired) });
  return earlier.length - expired.length;
}
