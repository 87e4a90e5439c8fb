import { stageSuccession } from './succession';
import { queryUncheckedOwners } from '../../../core/queries/succession';
import { isColleague } from '../../../core/schemas/workspace';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Records the owners of migrated documents who left before format version 2. */
export function findMigratedFormerMembers(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryUncheckedOwners(), (owner) =>
    runUnitOfWork(parts, async (context) => {
      const { store } = context;
      const membership = await store.get('memberships', owner.id);
      const formerMember = await store.get('formerMembers', owner.id);
      store.delete('uncheckedOwners', owner.id);
      if (formerMember || (membership && isColleague(membership))) return;
      stageSuccession(context, { ...owner, transfer: null, shouldAskAdmins: false });
    }),
  );
}
