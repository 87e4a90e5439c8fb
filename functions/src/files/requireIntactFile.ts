import { hashStoredFile } from './hashStoredFile';
import { clearIntegrityFailure, recordIntegrityFailure } from '../../../core/engine/integrity';
import type { DocumentState } from '../../../core/schemas/document';
import { stageTransition } from '../documents/changeDocument';
import type { CallerContext } from '../server/context';
import { CommittedRefusal } from '../store/runUnitOfWork';

/**
 * Refuses the call, and logs the failure, if the stored file of the current round has changed.
 * Otherwise it returns `state` without the block of an earlier failure.
 */
export async function requireIntactFile(
  context: CallerContext,
  state: DocumentState,
): Promise<DocumentState> {
  const file = state.sentFile;
  if (!file) return state;
  const storedSha256 = await hashStoredFile(context, file);
  if (storedSha256 === file.sha256) return clearIntegrityFailure(state, file, context.clock.now());

  stageTransition(context, state, () => recordIntegrityFailure(state, file, storedSha256));
  throw new CommittedRefusal(
    'file_changed',
    `File ${file.fileId} has the SHA-256 ${storedSha256}, not ${file.sha256}`,
  );
}
