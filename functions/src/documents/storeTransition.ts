import { isDeepStrictEqual } from 'node:util';

import type { CollectionRecord } from '../../../core/collections';
import { prepareCommit } from '../../../core/engine/commit';
import { projectState } from '../../../core/engine/projections';
import { type Command, createTransition, type Transition } from '../../../core/engine/transition';
import { type DocumentState, FORMAT_VERSION } from '../../../core/schemas/document';
import { getMembershipId } from '../../../core/schemas/workspace';
import { storeNotices } from '../outbox/enqueueMessages';
import type { StoreContext } from '../server/context';

/** Stages the state, its projections, the audit events and the notices, all for one commit. */
export function storeTransition(
  context: StoreContext,
  previous: DocumentState | null,
  transition: Transition,
  command: Command,
): void {
  if (previous && isDeepStrictEqual(transition, createTransition(previous))) return;

  const { store } = context;
  const { state, events, notices, records } = prepareCommit(transition, command);
  storeState(context, previous, state);
  for (const event of events) store.save('auditEvents', event);
  for (const { collection, record } of records) store.save(collection, record);
  storeNotices(context, state, notices);
}

/** Stages `next` and its projections in the current format version. */
export function storeState(
  context: StoreContext,
  previous: DocumentState | null,
  next: DocumentState,
): void {
  context.store.save('documentStates', { ...next, formatVersion: FORMAT_VERSION });
  if (previous?.formatVersion === 1) queueMigrationChecks(context, next);
  storeProjections(context, previous, next);
}

/** Leaves to the schedule what format version 1 did not record: storage use, and departed owners. */
function queueMigrationChecks(
  { store }: StoreContext,
  { id, workspaceId, status, initiator }: DocumentState,
): void {
  store.save('uncountedDocuments', { id, workspaceId });
  if (status === 'draft') return;
  const membershipId = getMembershipId(workspaceId, initiator.userId);
  store.save('uncheckedOwners', { ...initiator, id: membershipId, workspaceId });
}

/**
 * Writes only the projections that differ, so that a view or a comment triggers no list's snapshot
 * listener. Those of an earlier format version are all written, because their stored shape differs.
 */
export function storeProjections(
  { store }: StoreContext,
  previous: DocumentState | null,
  next: DocumentState | null,
): void {
  const previousRecords = indexProjections(previous);
  const nextRecords = indexProjections(next);
  const isOutdated = previous !== null && previous.formatVersion < FORMAT_VERSION;

  for (const [path, { collection, record }] of nextRecords) {
    if (isOutdated || !isDeepStrictEqual(previousRecords.get(path)?.record, record))
      store.save(collection, record);
  }
  for (const [path, { collection, record }] of previousRecords) {
    if (!nextRecords.has(path)) store.delete(collection, record.id);
  }
}

function indexProjections(state: DocumentState | null): Map<string, CollectionRecord> {
  const projections = state ? projectState(state) : [];
  return new Map(
    projections.map((projection) => [
      `${projection.collection}/${projection.record.id}`,
      projection,
    ]),
  );
}
