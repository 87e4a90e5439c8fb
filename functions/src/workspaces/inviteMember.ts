import { consumeInvitationLimits } from './invitationLimits';
import { incrementWorkspaceRevision, requireAdmin } from './memberships';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import { queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import { getMembershipId } from '../../../core/schemas/workspace';
import { reserveUserId } from '../accounts/accounts';
import { resolveEmail } from '../accounts/resolveEmail';
import { enqueueMessages } from '../outbox/enqueueMessages';
import type { CallHandler } from '../server/context';

/** Inviting an address again updates its role and repeats the mail. */
export const inviteMember: CallHandler<'inviteMember'> = async (context) => {
  const { store, caller, clock } = context;
  const { workspaceId, role } = context.input;
  await incrementWorkspaceRevision(context, workspaceId);
  const { workspaceName, fullName: inviterName } = await requireAdmin(context, workspaceId);
  const email = await resolveEmail(context, context.input.email);
  await consumeInvitationLimits(context, email);

  const userId = await reserveUserId(context, email);
  const id = getMembershipId(workspaceId, userId);
  const existing = await store.get('memberships', id);
  assertThat(existing?.status !== 'active', 'already_member');
  const memberCount = await store.count(queryWorkspaceMemberships({ workspaceId }));
  assertThat(existing || memberCount < LIMITS.workspaceMembers, 'member_limit');

  // The name stays the address until the invitation is accepted, so inviting reveals no account.
  const person = { userId, fullName: email, position: null };
  const invitation = { email, workspaceName, inviterName };
  store.save('memberships', {
    ...person,
    ...invitation,
    id,
    workspaceId,
    role,
    isGuest: false,
    status: 'invited',
    mailProblem: null,
    createdAt: clock.now(),
  });
  enqueueMessages(context, [
    { kind: 'invitation', membershipId: id, ...invitation, language: caller.language },
  ]);
};
