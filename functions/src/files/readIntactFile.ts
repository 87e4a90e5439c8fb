import { readFile } from './fileStore';
import { hashBytes } from './hashBytes';
import { recordIntegrityFailure } from '../../../core/engine/integrity';
import { AppError } from '../../../core/errors';
import type { FileInfo } from '../../../core/schemas/file';
import { commitDocumentChange } from '../documents/changeDocument';
import type { CallerContext } from '../server/context';

/** The bytes of `file`, for a file route. If they have changed, it logs the failure and refuses. */
export async function readIntactFile(
  context: CallerContext,
  documentId: string,
  file: FileInfo,
): Promise<Buffer> {
  const bytes = await readFile(context, file);
  const storedSha256 = hashBytes(bytes);
  if (storedSha256 === file.sha256) return bytes;

  await commitDocumentChange(
    context,
    documentId,
    (state) => recordIntegrityFailure(state, file, storedSha256),
    { allowGuest: true },
  );
  throw new AppError(
    'file_changed',
    `File ${file.fileId} has the SHA-256 ${storedSha256}, not ${file.sha256}`,
  );
}
