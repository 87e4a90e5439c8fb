import { isDeepStrictEqual } from 'node:util';

import type { CollectionRecord } from '../../../core/collections';
import { prepareCommit } from '../../../core/engine/commit';
import { projectState } from '../../../core/engine/projections';
import { type Command, createTransition, type Transition } from '../../../core/engine/transition';
import type { DocumentState } from '../../../core/schemas/document';
import { enqueueMessages } from '../outbox/enqueueMessages';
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
  store.save('documentStates', state);
  storeProjections(context, previous, state);
  for (const event of events) store.save('auditEvents', event);
  for (const { collection, record } of records) store.save(collection, record);
  for (const notice of notices) store.save('notices', notice);

  const hashes = { sha256: state.file?.sha256 ?? null, auditHead: state.auditHead };
  enqueueMessages(
    context,
    notices.map((notice) => ({ kind: 'notice', notice, ...hashes })),
  );
}

/** Writes only the projections that differ, so that a view or a comment wakes no list. */
export function storeProjections(
  { store }: StoreContext,
  previous: DocumentState | null,
  next: DocumentState | null,
): void {
  const previousRecords = indexProjections(previous);
  const nextRecords = indexProjections(next);

  for (const [path, { collection, record }] of nextRecords) {
    if (!isDeepStrictEqual(previousRecords.get(path)?.record, record))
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
