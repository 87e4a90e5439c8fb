import { stageMemberRemoval } from './memberRemoval';
import { isLastAdmin, incrementWorkspaceRevision, requireMembership } from './memberships';
import { assertThat } from '../../../core/errors';
import type { CallHandler } from '../server/context';

export const leaveWorkspace: CallHandler<'leaveWorkspace'> = async (context) => {
  const { workspaceId } = context.input;
  await incrementWorkspaceRevision(context, workspaceId);
  const membership = await requireMembership(context, workspaceId, { allowGuest: true });
  assertThat(!(await isLastAdmin(context, membership)), 'last_admin');
  stageMemberRemoval(context, membership);
};
