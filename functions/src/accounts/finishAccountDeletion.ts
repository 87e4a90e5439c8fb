import {
  queryUserNotices,
  queryUserPushTokens,
  queryUserRequestResults,
  queryUserSavedRoutes,
} from '../../../core/queries/accounts';
import { queryDueAccountDeletions } from '../../../core/queries/schedule';
import { queryUserMemberships } from '../../../core/queries/workspaces';
import { getPrivateSectionPath, PRIVATE_SECTIONS } from '../../../core/schemas/user';
import type { ServerParts } from '../server/parts';
import { deleteRecords } from '../store/deleteRecords';
import { forEachRecord } from '../store/forEachRecord';

/** Erases what a deleted user leaves behind. Each step is idempotent. */
export async function finishAccountDeletion(parts: ServerParts, userId: string): Promise<void> {
  const { auth, db } = parts;
  for (const section of PRIVATE_SECTIONS)
    await db.doc(getPrivateSectionPath(userId, section)).delete();
  for (const createQuery of [queryUserPushTokens, queryUserNotices, queryUserRequestResults])
    await deleteRecords(parts, createQuery({ userId }));
  await deletePrivateRoutes(parts, userId);
  // An invitation or a new workspace can commit after `deleteAccount` has listed the memberships.
  await deleteRecords(parts, queryUserMemberships({ userId }));
  await auth.deleteUser(userId).catch((error: Error & { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await db.collection('accountDeletions').doc(userId).delete();
}

/** Team routes stay with their workspace, and pass to the user's successor. */
function deletePrivateRoutes(parts: ServerParts, userId: string): Promise<void> {
  return forEachRecord(parts, queryUserSavedRoutes({ userId }), async ({ id, isShared }) => {
    if (!isShared) await parts.db.collection('savedRoutes').doc(id).delete();
  });
}

/** Finishes the deletions whose call broke off after its commit. */
export function finishDueAccountDeletions(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueAccountDeletions({ now: parts.clock.now() }), ({ id }) =>
    finishAccountDeletion(parts, id),
  );
}
