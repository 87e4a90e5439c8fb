import { getAccountId } from './accounts';
import { finishAccountDeletion } from './finishAccountDeletion';
import { requireRecentSignIn } from './recentSignIn';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import { queryUserMemberships, queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import { getMembershipId, needsAnotherAdmin } from '../../../core/schemas/workspace';
import type { CallerContext, CallHandler } from '../server/context';
import { deferCleanup } from '../server/deferCleanup';
import { fetchAllRecords } from '../store/fetchAllRecords';
import { stageMemberRemoval } from '../workspaces/memberRemoval';
import { isLastAdmin, incrementWorkspaceRevision } from '../workspaces/memberships';

/** Signatures, signing keys, comments and audit events stay, so that sent documents remain verifiable. */
export const deleteAccount: CallHandler<'deleteAccount'> = async (context) => {
  const { caller, store, clock } = context;
  requireRecentSignIn(context);
  const memberships = await fetchAllRecords(context, queryUserMemberships({ userId: caller.id }));
  for (const { workspaceId } of memberships) await stageWorkspaceExit(context, workspaceId);

  // Without its account record, the address gets a new user id at its next sign-in.
  store.delete('accounts', getAccountId(caller.email));
  store.delete('users', caller.id);
  store.save('accountDeletions', { id: caller.id, dueAt: clock.now() });
  deferCleanup(context, () => finishAccountDeletion(context, caller.id));
};

/**
 * The last admin may go only from a workspace with no other member. Its invitations go too, and its
 * guests keep their documents.
 */
async function stageWorkspaceExit(context: CallerContext, workspaceId: string): Promise<void> {
  const { caller, store } = context;
  await incrementWorkspaceRevision(context, workspaceId);
  const membership = await store.get('memberships', getMembershipId(workspaceId, caller.id));
  if (!membership) return;

  if (await isLastAdmin(context, membership)) {
    const members = await store.list(
      queryWorkspaceMemberships({ workspaceId }),
      LIMITS.workspaceMembers,
    );
    assertThat(!needsAnotherAdmin(members, caller.id), 'last_admin');
    for (const member of members.filter(({ status }) => status === 'invited'))
      stageMemberRemoval(context, member);
  }
  stageMemberRemoval(context, membership);
}
