import { stageMemberRemoval } from './memberRemoval';
import { isLastAdmin, incrementWorkspaceRevision, requireAdmin } from './memberships';
import { assertThat } from '../../../core/errors';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';

export const removeMember: CallHandler<'removeMember'> = async (context) => {
  const { workspaceId, userId } = context.input;
  await incrementWorkspaceRevision(context, workspaceId);
  await requireAdmin(context, workspaceId);
  const member = await context.store.get('memberships', getMembershipId(workspaceId, userId));
  assertThat(member, 'not_found');
  assertThat(!(await isLastAdmin(context, member)), 'last_admin');
  stageMemberRemoval(context, member);
};
