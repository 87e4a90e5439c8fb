import { queryUserMemberships } from '../../../core/queries/workspaces';
import { toPerson } from '../../../core/schemas/user';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';
import { copyNameToRoutes } from '../workspaces/copyNameToRoutes';

/** Reads the current user record, not the one in the event, because triggers arrive in any order. */
export function copyProfileToMemberships(parts: ServerParts, userId: string): Promise<void> {
  return forEachRecord(parts, queryUserMemberships({ userId }), ({ id }) =>
    runUnitOfWork(parts, async ({ store }) => {
      const [user, membership] = await Promise.all([
        store.get('users', userId),
        store.get('memberships', id),
      ]);
      if (!user || membership?.status !== 'active') return;
      store.requireUnchanged('users', user.id);
      const updated = { ...membership, ...toPerson(user) };
      store.save('memberships', updated);
      if (membership.fullName === membership.email) copyNameToRoutes({ ...parts, store }, updated);
    }),
  );
}
