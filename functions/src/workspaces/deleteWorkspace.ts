import { incrementWorkspaceRevision, requireAdmin } from './memberships';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import { queryWorkspaceFolders } from '../../../core/queries/folders';
import { queryDueWorkspaceDeletions } from '../../../core/queries/schedule';
import {
  queryFormerMembers,
  querySentDocuments,
  queryWorkspaceDrafts,
  queryWorkspaceFolderNames,
  queryWorkspaceNotices,
  queryWorkspaceSavedRoutes,
} from '../../../core/queries/workspaceRecords';
import { queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import { deleteUnsentWork } from '../documents/deleteUnsentWork';
import type { CallHandler, StoreContext } from '../server/context';
import { deferCleanup, MAX_INLINE_DOCUMENTS } from '../server/deferCleanup';
import type { ServerParts } from '../server/parts';
import { deleteRecords } from '../store/deleteRecords';
import { forEachRecord } from '../store/forEachRecord';

/** Every membership ends with the commit, and the workspace's other records are erased after it. */
export const deleteWorkspace: CallHandler<'deleteWorkspace'> = async (context) => {
  const { store, clock } = context;
  const { workspaceId } = context.input;
  await incrementWorkspaceRevision(context, workspaceId);
  await requireAdmin(context, workspaceId);
  const draftCount = await requireUnchangedDrafts(context, workspaceId);
  const [sentDocument] = await store.list(querySentDocuments({ workspaceId }), 1);
  assertThat(!sentDocument, 'workspace_not_empty', `Workspace ${workspaceId} has a sent document`);

  const members = await store.list(
    queryWorkspaceMemberships({ workspaceId }),
    LIMITS.workspaceMembers,
  );
  for (const { id } of members) store.delete('memberships', id);
  store.delete('workspaces', workspaceId);
  store.delete('workspaceSources', workspaceId);
  store.save('workspaceDeletions', { id: workspaceId, dueAt: clock.now() });
  if (draftCount <= MAX_INLINE_DOCUMENTS)
    deferCleanup(context, () => finishWorkspaceDeletion(context, workspaceId));
};

/** Makes a concurrent Send fail this commit. Returns the number of drafts. */
async function requireUnchangedDrafts(
  { store }: StoreContext,
  workspaceId: string,
): Promise<number> {
  const query = queryWorkspaceDrafts({ workspaceId });
  // A limit must be positive.
  const drafts = await store.list(query, (await store.count(query)) + 1);
  for (const { id } of drafts) store.requireUnchanged('documents', id);
  return drafts.length;
}

/** Each step is idempotent. */
async function finishWorkspaceDeletion(parts: ServerParts, workspaceId: string): Promise<void> {
  await forEachRecord(parts, queryWorkspaceDrafts({ workspaceId }), ({ id }) =>
    deleteUnsentWork(parts, id),
  );
  for (const createQuery of [
    queryWorkspaceFolders,
    queryWorkspaceFolderNames,
    queryWorkspaceSavedRoutes,
    queryWorkspaceNotices,
    queryFormerMembers,
  ])
    await deleteRecords(parts, createQuery({ workspaceId }));
  await parts.db.collection('workspaceDeletions').doc(workspaceId).delete();
}

/** Finishes the deletions that were too large for their call, or were interrupted. */
export function finishDueWorkspaceDeletions(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueWorkspaceDeletions({ now: parts.clock.now() }), ({ id }) =>
    finishWorkspaceDeletion(parts, id),
  );
}
