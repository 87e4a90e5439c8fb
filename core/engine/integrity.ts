import { AUTO_COMPLETE_DELAY_MS } from './advancing';
import { isAwaitingAction } from './selectors';
import { createTransition, type EventDraft, SYSTEM_ACTOR, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { FileInfo } from '../schemas/file';

/**
 * Logs a hash mismatch. Only `storedSha256`, the hash of the server's own copy, blocks the document,
 * so a false report cannot stop other people from signing. The initiator is notified once per block.
 */
export function recordIntegrityFailure(
  state: DocumentState,
  file: FileInfo,
  storedSha256: string,
): Transition {
  const { fileId, sha256 } = file;
  const events: EventDraft[] = [{ action: 'integrity_failed', sha256, detail: storedSha256 }];
  const isCurrentFileCorrupt = fileId === state.file?.fileId && storedSha256 !== sha256;
  if (!isCurrentFileCorrupt) return createTransition(state, { events });

  const userIds = state.corruptFileId === fileId ? [] : [state.initiator.userId];
  return createTransition(
    { ...state, corruptFileId: fileId, completesAt: null },
    { events, notices: [{ type: 'integrity_failed', userIds, actor: SYSTEM_ACTOR }] },
  );
}

/** Lifts the block on `intactFile`, if it has one, and schedules the completion that it cancelled. */
export function clearIntegrityFailure(
  state: DocumentState,
  intactFile: FileInfo,
  now: number,
): DocumentState {
  if (state.corruptFileId !== intactFile.fileId) return state;
  const awaitsCompletion = state.status === 'signed' && !isAwaitingAction(state);
  const completesAt = awaitsCompletion ? (state.completesAt ?? now + AUTO_COMPLETE_DELAY_MS) : null;
  return { ...state, corruptFileId: null, completesAt };
}
