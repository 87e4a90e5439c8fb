import { stageMemberRemoval } from './memberRemoval';
import { isLastAdmin, lockWorkspace, requireMembership } from './memberships';
import { assertThat } from '../../../core/errors';
import type { CallHandler } from '../server/context';

export const leaveWorkspace: CallHandler<'leaveWorkspace'> = async (context) => {
  const { workspaceId } = context.input;
  await lockWorkspace(context, workspaceId);
  const membership = await requireMembership(context, workspaceId);
  assertThat(!(await isLastAdmin(context, membership)), 'last_admin');
  stageMemberRemoval(context, membership);
};
