import { copyNameToRoutes } from './copyNameToRoutes';
import { stageMemberRemoval } from './memberRemoval';
import { assertThat } from '../../../core/errors';
import { toPerson } from '../../../core/schemas/user';
import { getMembershipId, type Membership } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';

export const answerInvitation: CallHandler<'answerInvitation'> = async (context) => {
  const { input, caller, store } = context;
  const id = getMembershipId(input.workspaceId, caller.id);
  const invitation = await store.get('memberships', id);
  assertThat(invitation?.status === 'invited', 'not_found');
  if (!input.accept) {
    stageMemberRemoval(context, invitation);
    return;
  }

  const membership: Membership = { ...invitation, ...toPerson(caller), status: 'active' };
  store.requireUnchanged('users', caller.id);
  store.save('memberships', membership);
  // A member who returns owns whatever has not been transferred.
  if (!membership.isGuest) store.delete('formerMembers', id);
  copyNameToRoutes(context, membership);
};
