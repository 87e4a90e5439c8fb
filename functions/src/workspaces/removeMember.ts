import { stageMemberRemoval } from './memberRemoval';
import { isLastAdmin, incrementWorkspaceRevision, requireAdmin } from './memberships';
import { prepareTransfer } from './succession';
import { assertThat } from '../../../core/errors';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';

export const removeMember: CallHandler<'removeMember'> = async (context) => {
  const { workspaceId, userId, successorId } = context.input;
  await incrementWorkspaceRevision(context, workspaceId);
  const admin = await requireAdmin(context, workspaceId);
  const member = await context.store.get('memberships', getMembershipId(workspaceId, userId));
  assertThat(member, 'not_found');
  assertThat(!(await isLastAdmin(context, member)), 'last_admin');
  assertThat(successorId !== userId, 'not_a_member', `\`successorId\` equals \`userId\` ${userId}`);
  const transfer = successorId === null ? null : await prepareTransfer(context, admin, successorId);
  stageMemberRemoval(context, member, { transfer, shouldAskAdmins: userId === admin.userId });
};
