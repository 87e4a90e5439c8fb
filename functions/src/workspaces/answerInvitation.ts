import { assertThat } from '../../../core/errors';
import { toPerson } from '../../../core/schemas/user';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';

export const answerInvitation: CallHandler<'answerInvitation'> = async ({
  input,
  caller,
  store,
}) => {
  const invitation = await store.get('memberships', getMembershipId(input.workspaceId, caller.id));
  assertThat(invitation?.status === 'invited', 'not_found');
  if (input.accept)
    store.save('memberships', { ...invitation, ...toPerson(caller), status: 'active' });
  else store.delete('memberships', invitation.id);
};
