import { incrementWorkspaceRevision, requireAdmin } from './memberships';
import { LIMITS } from '../../../core/limits';
import { queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import type { CallHandler } from '../server/context';

/** A sent document keeps the name that the workspace had at its Send. */
export const renameWorkspace: CallHandler<'renameWorkspace'> = async (context) => {
  const { store } = context;
  const { workspaceId, name } = context.input;
  const workspace = await incrementWorkspaceRevision(context, workspaceId);
  await requireAdmin(context, workspaceId);
  const members = await store.list(
    queryWorkspaceMemberships({ workspaceId }),
    LIMITS.workspaceMembers,
  );
  store.save('workspaces', { ...workspace, name });
  for (const member of members) store.save('memberships', { ...member, workspaceName: name });
};
