import { finishMemberRemoval } from './memberRemoval';
import { assertThat } from '../../../core/errors';
import { toPerson } from '../../../core/schemas/user';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';

export const answerInvitation: CallHandler<'answerInvitation'> = async (context) => {
  const { input, caller, store } = context;
  const id = getMembershipId(input.workspaceId, caller.id);
  const invitation = await store.get('memberships', id);
  assertThat(invitation?.status === 'invited', 'not_found');
  if (!input.accept) {
    store.delete('memberships', id);
    return;
  }

  // Left to the schedule, an unfinished removal would delete the drafts that the member creates from now on.
  const unfinishedRemoval = await store.get('memberRemovals', id);
  if (unfinishedRemoval) await finishMemberRemoval(context, unfinishedRemoval);

  store.requireUnchanged('users', caller.id);
  store.save('memberships', { ...invitation, ...toPerson(caller), status: 'active' });
};
