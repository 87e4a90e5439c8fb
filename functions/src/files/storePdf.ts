import { type FileParent, writeFile } from './fileStore';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { FileInfo } from '../../../core/schemas/file';
import { runPdfTask } from '../pdf/runPdfTask';
import type { ServerParts } from '../server/parts';

export interface UploadParams {
  documentId: string;
  fileName: string;
}

/** Validates and stores an uploaded PDF, byte for byte. The file is not yet attached to anything. */
export async function storePdf(
  parts: ServerParts,
  parent: FileParent,
  fileName: string,
  bytes: Buffer,
): Promise<FileInfo> {
  assertThat(
    bytes.length <= LIMITS.fileBytes,
    'file_too_large',
    `The body has ${bytes.length} bytes, over the limit of ${LIMITS.fileBytes}`,
  );
  const { pageCount } = await runPdfTask(parts, 'inspect', bytes);
  return { ...(await writeFile(parts, parent, bytes)), fileName, pageCount };
}
