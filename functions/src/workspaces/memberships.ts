import type { RecordOf } from '../../../core/collections';
import { assertThat } from '../../../core/errors';
import { queryActiveAdmins } from '../../../core/queries/workspaces';
import { getMembershipId, type Membership } from '../../../core/schemas/workspace';
import type { CallerContext, StoreContext } from '../server/context';

/** A call refuses guests unless it sets `allowGuest`, and must then give them nothing internal. */
export interface GuestPolicy {
  allowGuest?: boolean;
}

/** To anyone but an active member, a workspace and all that it holds do not exist. */
export async function requireMembership(
  { store, caller }: CallerContext,
  workspaceId: string,
  policy: GuestPolicy = {},
): Promise<Membership> {
  const membership = await store.get('memberships', getMembershipId(workspaceId, caller.id));
  assertThat(membership?.status === 'active', 'not_found');
  assertGuestPolicy(membership, policy);
  return membership;
}

export function assertGuestPolicy({ id, isGuest }: Membership, { allowGuest }: GuestPolicy): void {
  assertThat(allowGuest || !isGuest, 'guest_not_allowed', `Membership ${id} has \`isGuest\` set`);
}

export async function requireAdmin(
  context: CallerContext,
  workspaceId: string,
): Promise<Membership> {
  const membership = await requireMembership(context, workspaceId);
  assertThat(membership.role === 'admin', 'admin_required');
  return membership;
}

/** The memberships of `userIds`, with guests and invitations. The commit fails if one changes before it. */
export async function loadUnchangedMemberships(
  { store }: StoreContext,
  workspaceId: string,
  userIds: string[],
): Promise<Membership[]> {
  const ids = userIds.map((userId) => getMembershipId(workspaceId, userId));
  const members = await store.getMany('memberships', ids);
  for (const { id } of members) store.requireUnchanged('memberships', id);
  return members;
}

/** Someone whom the caller may give a share, a turn or documents. The commit fails if they change. */
export async function requireColleague(
  context: StoreContext,
  workspaceId: string,
  userId: string,
): Promise<Membership> {
  const [member] = await loadUnchangedMemberships(context, workspaceId, [userId]);
  assertThat(
    member?.status === 'active',
    'not_a_member',
    `User ${userId} has no active membership of workspace ${workspaceId}`,
  );
  assertGuestPolicy(member, { allowGuest: false });
  return member;
}

/**
 * Serializes the changes to a workspace's members, because a count has no commit precondition.
 * Call it before reading any membership that the decision depends on.
 */
export async function incrementWorkspaceRevision(
  { store }: StoreContext,
  workspaceId: string,
): Promise<RecordOf<'workspaces'>> {
  const workspace = await store.get('workspaces', workspaceId);
  assertThat(workspace, 'not_found');
  const incremented = { ...workspace, revision: workspace.revision + 1 };
  store.save('workspaces', incremented);
  return incremented;
}

/** Requires `incrementWorkspaceRevision`. */
export async function isLastAdmin({ store }: StoreContext, member: Membership): Promise<boolean> {
  if (member.status !== 'active' || member.role !== 'admin') return false;
  return (await store.count(queryActiveAdmins(member))) <= 1;
}
