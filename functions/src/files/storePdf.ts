import { writeFile } from './fileStore';
import { hashBytes } from './hashBytes';
import { inspectPdf } from './inspectPdf';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { FileInfo } from '../../../core/schemas/file';
import type { ServerParts } from '../server/parts';

export interface UploadParams {
  documentId: string;
  fileName: string;
}

/** Validates and stores an uploaded PDF, byte for byte. The file is not yet attached to anything. */
export async function storePdf(
  parts: ServerParts,
  { documentId, fileName }: UploadParams,
  bytes: Buffer,
): Promise<FileInfo> {
  assertThat(bytes.length <= LIMITS.fileBytes, 'file_too_large');
  const { pageCount } = await inspectPdf(bytes);
  const fileId = await writeFile(parts, documentId, bytes);
  return { fileId, fileName, pageCount, sha256: hashBytes(bytes), byteCount: bytes.length };
}
