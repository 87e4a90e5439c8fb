import { AppError, hasErrorCode } from '../../../core/errors';
import type { FileInfo } from '../../../core/schemas/file';
import { commitView } from '../documents/stageView';
import { readIntactFile } from '../files/readIntactFile';
import type { CallerContext } from '../server/context';

/** Checks the caller's access again, puts the read in the audit log, and refuses an altered file. */
export async function readTextSource(
  context: CallerContext,
  documentId: string,
  file: FileInfo,
): Promise<Buffer> {
  await commitView(context, documentId, { source: 'text', file });
  return readIntactFile(context, documentId, file);
}

/** A stored file has been parsed before, so `pdf_damaged` means that a task exceeded its limits. */
export function rethrowTextError(error: Error): never {
  throw hasErrorCode(error, 'pdf_damaged') ? new AppError('text_too_large', error.message) : error;
}
