import { stageSuccession, type Succession } from './succession';
import { detachRemovedMember } from '../../../core/engine/memberChanges';
import { queryDueMemberRemovals } from '../../../core/queries/schedule';
import {
  queryAttachedDocuments,
  queryEditableDocuments,
  queryRoutedDocuments,
} from '../../../core/queries/workspaces';
import { pickPerson } from '../../../core/schemas/user';
import { isColleague, type MemberRemoval, type Membership } from '../../../core/schemas/workspace';
import { changeDocumentAsSystem } from '../documents/changeDocumentAsSystem';
import { deleteUnsentWork } from '../documents/deleteUnsentWork';
import { isWorkspaceMigrating } from '../documents/getMigrationStatus';
import { migrateDocument } from '../documents/migrateDocuments';
import { runAsBatch } from '../outbox/batches';
import type { StoreContext } from '../server/context';
import { deferCleanup, MAX_INLINE_DOCUMENTS } from '../server/deferCleanup';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { UnitOfWork } from '../store/UnitOfWork';

/**
 * Access ends with the commit, and the documents are handled after it. A concurrent Send or new
 * draft requires the membership to exist, so it either fails or is visible to the cleanup's queries.
 */
export function stageMemberRemoval(
  context: StoreContext,
  membership: Membership,
  succession: Succession = { transfer: null, shouldAskAdmins: true },
): void {
  const { id, workspaceId, userId } = membership;
  context.store.delete('memberships', id);
  const removal = { id, workspaceId, userId, dueAt: context.clock.now() };
  context.store.save('memberRemovals', removal);
  deferCleanup(context, async () => {
    const [attachedCount, editableCount] = await Promise.all([
      context.store.count(queryAttachedDocuments(removal)),
      context.store.count(queryEditableDocuments(removal)),
    ]);
    if (attachedCount + editableCount <= MAX_INLINE_DOCUMENTS)
      await finishMemberRemoval(context, removal);
  });
  if (isColleague(membership))
    stageSuccession(context, { ...pickPerson(membership), id, workspaceId, ...succession });
}

/** Detaches the member from their documents, and deletes their unsent work. It is idempotent. */
export async function finishMemberRemoval(
  parts: ServerParts,
  removal: MemberRemoval,
): Promise<void> {
  await migrateMemberDocuments(parts, removal);
  await runAsBatch(parts, `removal_${removal.id}`, (batchParts) =>
    forEachRecord(parts, queryAttachedDocuments(removal), async ({ id }) => {
      if (await hasRejoined(parts, removal)) return;
      await changeDocumentAsSystem(batchParts, id, (state, command) =>
        detachRemovedMember(state, command, removal.userId),
      );
    }),
  );
  await forEachRecord(parts, queryEditableDocuments(removal), async ({ id }) => {
    if (!(await hasRejoined(parts, removal))) await deleteUnsentWork(parts, id);
  });
  await parts.db.collection('memberRemovals').doc(removal.id).delete();
}

/** A row of format version 1 has no `sharedWithIds`, so `queryAttachedDocuments` would miss its shares. */
async function migrateMemberDocuments(parts: ServerParts, removal: MemberRemoval): Promise<void> {
  const context = { ...parts, store: new UnitOfWork(parts.db) };
  if (await isWorkspaceMigrating(context, removal.workspaceId))
    await forEachRecord(parts, queryRoutedDocuments(removal), ({ id }) =>
      migrateDocument(parts, id),
    );
}

/** Finishes the removals that were too large for their call, or were interrupted. */
export function finishDueMemberRemovals(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueMemberRemovals({ now: parts.clock.now() }), (removal) =>
    finishMemberRemoval(parts, removal),
  );
}

/** A new invitation finishes the removal first, so a slower run of it can find only the member's new work. */
async function hasRejoined({ db }: ServerParts, { id }: MemberRemoval): Promise<boolean> {
  return (await db.collection('memberships').doc(id).get()).exists;
}
