import { queryOutdatedWorkspaceStates } from '../../../core/queries/format';
import type { CallHandler, StoreContext } from '../server/context';
import { requireMembership } from '../workspaces/memberships';

/** Until this is false, a folder or a search can miss a document of an earlier format version. */
export async function isWorkspaceMigrating(
  { store }: StoreContext,
  workspaceId: string,
): Promise<boolean> {
  return (await store.list(queryOutdatedWorkspaceStates({ workspaceId }), 1)).length > 0;
}

export const getMigrationStatus: CallHandler<'getMigrationStatus'> = async (context) => {
  const { workspaceId } = context.input;
  await requireMembership(context, workspaceId);
  return { isMigrating: await isWorkspaceMigrating(context, workspaceId) };
};
