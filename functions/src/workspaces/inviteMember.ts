import { consumeInvitationLimits } from './invitationLimits';
import { finishMemberRemoval } from './memberRemoval';
import { incrementWorkspaceRevision, requireAdmin } from './memberships';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import { queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import { getMembershipId } from '../../../core/schemas/workspace';
import { reserveUserId } from '../accounts/accounts';
import { resolveEmail } from '../accounts/resolveEmail';
import { enqueueMessages } from '../outbox/enqueueMessages';
import type { CallHandler } from '../server/context';

/** Inviting an address again updates its role and repeats the mail. A guest's first mail comes with their turn. */
export const inviteMember: CallHandler<'inviteMember'> = async (context) => {
  const { store, caller, clock } = context;
  const { workspaceId, role } = context.input;
  const isGuest = context.input.isGuest ?? false;
  assertThat(
    !isGuest || role === 'member',
    'invalid_input',
    `\`role\` is ${role}, and \`isGuest\` is set`,
  );
  await incrementWorkspaceRevision(context, workspaceId);
  const { workspaceName, fullName: inviterName } = await requireAdmin(context, workspaceId);
  const email = await resolveEmail(context, context.input.email);
  await consumeInvitationLimits(context, email);

  const userId = await reserveUserId(context, email);
  const id = getMembershipId(workspaceId, userId);
  const existing = await store.get('memberships', id);
  assertThat(
    !existing || (existing.status === 'invited' && existing.isGuest === isGuest),
    existing?.isGuest ? 'already_guest' : 'already_member',
    `Membership ${id} is active, or differs in \`isGuest\``,
  );
  const memberCount = await store.count(queryWorkspaceMemberships({ workspaceId }));
  assertThat(existing || memberCount < LIMITS.workspaceMembers, 'member_limit');

  // Nothing of an earlier membership may carry over, and an invited person can be routed at once.
  if (!existing)
    await finishMemberRemoval(context, { id, workspaceId, userId, dueAt: clock.now() });

  // The name stays the address until the invitation is accepted, so inviting reveals no account.
  const person = { userId, fullName: email, position: null };
  const invitation = { email, workspaceName, inviterName };
  store.save('memberships', {
    ...person,
    ...invitation,
    id,
    workspaceId,
    role,
    isGuest,
    // A guest reads this record, and learns of no member who is not on their route.
    inviterName: isGuest ? null : inviterName,
    inviterId: isGuest ? null : caller.id,
    status: 'invited',
    mailProblem: null,
    createdAt: clock.now(),
  });
  if (isGuest) return;
  enqueueMessages(context, [
    { kind: 'invitation', membershipId: id, ...invitation, language: caller.language },
  ]);
};
