import {
  assertGuestPolicy,
  isLastAdmin,
  incrementWorkspaceRevision,
  requireAdmin,
} from './memberships';
import { assertThat } from '../../../core/errors';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';

export const changeMemberRole: CallHandler<'changeMemberRole'> = async (context) => {
  const { workspaceId, userId, role } = context.input;
  await incrementWorkspaceRevision(context, workspaceId);
  await requireAdmin(context, workspaceId);
  const member = await context.store.get('memberships', getMembershipId(workspaceId, userId));
  assertThat(member, 'not_found');
  assertGuestPolicy(member, { allowGuest: role === 'member' });
  assertThat(role === 'admin' || !(await isLastAdmin(context, member)), 'last_admin');
  context.store.save('memberships', { ...member, role });
};
