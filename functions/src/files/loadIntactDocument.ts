import { hashStoredFile } from './hashStoredFile';
import { clearIntegrityFailure, recordIntegrityFailure } from '../../../core/engine/integrity';
import { isAllowed } from '../../../core/engine/permissions';
import type { DocumentState } from '../../../core/schemas/document';
import { loadDocument, stageTransition } from '../documents/changeDocument';
import type { CallerContext } from '../server/context';
import { CommittedRefusal } from '../store/runUnitOfWork';
import type { GuestPolicy } from '../workspaces/memberships';

/**
 * Like `loadDocument`, but refuses the call, and logs the failure, if the stored file of the current
 * round has changed. `checkedState` is `state` without the block of an earlier failure.
 */
export async function loadIntactDocument(
  context: CallerContext,
  documentId: string,
  policy: GuestPolicy = {},
): Promise<{ state: DocumentState; checkedState: DocumentState }> {
  const [state, sentFileCheck] = await Promise.all([
    loadDocument(context, documentId, policy),
    hashSentFile(context, documentId),
  ]);
  if (!sentFileCheck) return { state, checkedState: state };
  const { file, storedSha256 } = sentFileCheck;
  if (storedSha256 === file.sha256)
    return { state, checkedState: clearIntegrityFailure(state, file, context.clock.now()) };

  stageTransition(context, state, () => recordIntegrityFailure(state, file, storedSha256));
  throw new CommittedRefusal(
    'file_changed',
    `File ${file.fileId} has the SHA-256 ${storedSha256}, not ${file.sha256}`,
  );
}

/** Runs beside the read of the membership. Null if there is no sent file that the caller may open. */
async function hashSentFile(context: CallerContext, documentId: string) {
  const state = await context.store.get('documentStates', documentId);
  if (!state?.sentFile || !isAllowed(state, context.caller.id, 'open')) return null;
  return { file: state.sentFile, storedSha256: await hashStoredFile(context, state.sentFile) };
}
