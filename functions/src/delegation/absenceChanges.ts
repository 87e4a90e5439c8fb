import { loadDeputies } from './loadDeputies';
import { applyAbsences } from '../../../core/engine/absences';
import { findCurrentAbsence } from '../../../core/engine/delegation';
import { createTransition } from '../../../core/engine/transition';
import { queryDueAbsenceChanges } from '../../../core/queries/schedule';
import { queryHeldDocuments } from '../../../core/queries/succession';
import type { AbsenceChange, Membership } from '../../../core/schemas/workspace';
import { changeDocumentAsSystem } from '../documents/changeDocumentAsSystem';
import { runAsBatch } from '../outbox/batches';
import type { StoreContext } from '../server/context';
import { deferCleanup, MAX_INLINE_DOCUMENTS } from '../server/deferCleanup';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';
import { loadUnchangedMemberships } from '../workspaces/memberships';

/**
 * Saves `member` with their new absence, and handles their documents after the commit. A concurrent
 * Send requires an unchanged membership, so it either sees the absence or is visible to the query.
 */
export function stageAbsenceChange(context: StoreContext, member: Membership): void {
  const { store, clock } = context;
  const { id, workspaceId, userId } = member;
  const changeId = store.createId('absenceChanges');
  const change = { id, workspaceId, userId, changeId, dueAt: clock.now() };
  store.save('memberships', member);
  store.save('absenceChanges', change);
  deferCleanup(context, async () => {
    if ((await store.count(queryHeldDocuments(change))) <= MAX_INLINE_DOCUMENTS)
      await applyAbsenceChange(context, change);
  });
}

/** Ends the absences that have run out, and applies the changes that were large or interrupted. */
export function applyDueAbsenceChanges(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueAbsenceChanges({ now: parts.clock.now() }), (change) =>
    applyAbsenceChange(parts, change),
  );
}

/** Each commit reads the membership again, so a slow run never applies an outdated absence. */
async function applyAbsenceChange(parts: ServerParts, change: AbsenceChange): Promise<void> {
  const { workspaceId, userId } = change;
  const runStartedAt = parts.clock.now();
  await runAsBatch(parts, `absence_${change.id}`, (batchParts) =>
    forEachRecord(parts, queryHeldDocuments(change), ({ id }) =>
      changeDocumentAsSystem(batchParts, id, async (state, command, context) => {
        const members = await loadUnchangedMemberships(context, workspaceId, [userId]);
        const deputies = await loadDeputies(context, workspaceId, members);
        return applyAbsences(createTransition(state), command, members, deputies);
      }),
    ),
  );
  await runUnitOfWork(parts, (context) => scheduleAbsenceEnd(context, change, runStartedAt));
}

async function scheduleAbsenceEnd(
  { store }: StoreContext,
  { id, changeId }: AbsenceChange,
  runStartedAt: number,
): Promise<void> {
  const change = await store.get('absenceChanges', id);
  if (change?.changeId !== changeId) return;
  const member = await store.get('memberships', id);
  const absence = member && findCurrentAbsence(member, runStartedAt);
  if (absence) store.save('absenceChanges', { ...change, dueAt: absence.until });
  else store.delete('absenceChanges', id);
}
