import { requireAdmin } from './memberships';
import { prepareTransfer, stageSuccession } from './succession';
import { assertThat } from '../../../core/errors';
import type { MemberScope } from '../../../core/queries/inbox';
import { queryOwnedDocuments } from '../../../core/queries/succession';
import type { Person } from '../../../core/schemas/user';
import { getMembershipId, isColleague } from '../../../core/schemas/workspace';
import type { CallHandler, StoreContext } from '../server/context';

/** It also succeeds for someone who owns nothing, so that it reveals no confidential document. */
export const transferDocuments: CallHandler<'transferDocuments'> = async (context) => {
  const { store } = context;
  const { workspaceId, fromUserId, toUserId } = context.input;
  const admin = await requireAdmin(context, workspaceId);
  store.requireUnchanged('memberships', admin.id);

  const id = getMembershipId(workspaceId, fromUserId);
  const formerMember = await store.get('formerMembers', id);
  const membership = await store.get('memberships', id);
  assertThat(
    !membership || !isColleague(membership),
    'still_a_member',
    `\`fromUserId\` ${fromUserId} is an active member`,
  );
  const transfer = await prepareTransfer(context, admin, toUserId);
  const currentSuccessorId = formerMember?.transfer?.successor.userId ?? toUserId;
  assertThat(
    currentSuccessorId === toUserId,
    'transfer_in_progress',
    `A transfer from ${fromUserId} to ${currentSuccessorId} has not finished`,
  );

  const owner = formerMember ?? (await findOwner(context, { workspaceId, userId: fromUserId }));
  if (owner)
    stageSuccession(context, { ...owner, id, workspaceId, transfer, shouldAskAdmins: false });
};

/** For a former member of format version 1 whom the migration has not recorded yet. */
async function findOwner({ store }: StoreContext, scope: MemberScope): Promise<Person | undefined> {
  const [row] = await store.list(queryOwnedDocuments(scope), 1);
  return row && (await store.get('documentStates', row.id))?.initiator;
}
