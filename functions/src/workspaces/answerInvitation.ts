import { copyNameToRoutes } from './copyNameToRoutes';
import { stageMemberRemoval } from './memberRemoval';
import { assertThat } from '../../../core/errors';
import { toPerson } from '../../../core/schemas/user';
import { getMembershipId, type Membership } from '../../../core/schemas/workspace';
import type { CallHandler, StoreContext } from '../server/context';

export const answerInvitation: CallHandler<'answerInvitation'> = async (context) => {
  const { input, caller, store } = context;
  const id = getMembershipId(input.workspaceId, caller.id);
  const invitation = await store.get('memberships', id);
  assertThat(invitation?.status === 'invited', 'not_found');
  if (!input.accept) {
    stageMemberRemoval(context, invitation);
    return;
  }

  await requireInviterIsAdmin(context, invitation);
  const membership: Membership = { ...invitation, ...toPerson(caller), status: 'active' };
  store.requireUnchanged('users', caller.id);
  store.save('memberships', membership);
  // A member who returns owns whatever has not been transferred.
  if (!membership.isGuest) store.delete('formerMembers', id);
  copyNameToRoutes(context, membership);
};

/**
 * A removed admin must not get back in through an invitation to another address. A guest needs no
 * such check, because they get only the documents that are routed to them.
 */
async function requireInviterIsAdmin(
  { store }: StoreContext,
  { workspaceId, inviterId }: Membership,
): Promise<void> {
  if (!inviterId) return;
  const inviter = await store.get('memberships', getMembershipId(workspaceId, inviterId));
  assertThat(
    inviter?.status === 'active' && inviter.role === 'admin',
    'inviter_not_admin',
    `\`inviterId\` ${inviterId} is not an active admin of workspace ${workspaceId}`,
  );
  store.requireUnchanged('memberships', inviter.id);
}
