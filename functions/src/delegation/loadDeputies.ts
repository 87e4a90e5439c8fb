import { findCurrentAbsence } from '../../../core/engine/delegation';
import type { Membership } from '../../../core/schemas/workspace';
import type { StoreContext } from '../server/context';
import { loadUnchangedMemberships } from '../workspaces/memberships';

/** The deputies of those of `members` who are away. It reads nothing if nobody is. */
export function loadDeputies(
  context: StoreContext,
  workspaceId: string,
  members: Membership[],
): Promise<Membership[]> {
  const now = context.clock.now();
  const deputyIds = members.flatMap((member) => findCurrentAbsence(member, now)?.deputyId ?? []);
  return loadUnchangedMemberships(context, workspaceId, [...new Set(deputyIds)]);
}
