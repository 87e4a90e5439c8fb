import { createTransition, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { FileInfo } from '../schemas/file';

/**
 * Logs a hash mismatch that a reader saw. Only `storedSha256`, the hash of the server's own copy,
 * blocks the document, so a false report cannot stop other people from signing.
 */
export function recordIntegrityFailure(
  state: DocumentState,
  file: FileInfo,
  storedSha256: string,
): Transition {
  const isCurrentFileCorrupt = file.fileId === state.file?.fileId && storedSha256 !== file.sha256;
  return createTransition(isCurrentFileCorrupt ? { ...state, corruptFileId: file.fileId } : state, {
    events: [{ action: 'integrity_failed', sha256: file.sha256, detail: storedSha256 }],
  });
}
