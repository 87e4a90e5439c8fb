import type { PDFDocumentProxy } from 'unpdf/pdfjs';

import { AppError } from '../../../core/errors';

export type ParsedPdf = PDFDocumentProxy;

/** Opens `bytes` with pdf.js and passes the document to `readPdf`. A parser error becomes an upload code. */
export async function parsePdf<Result>(
  bytes: Buffer,
  readPdf: (pdf: ParsedPdf) => Promise<Result>,
): Promise<Result> {
  // The server's bundle is CommonJS, and cannot `require` this ES module.
  const { getDocument } = await import('unpdf/pdfjs');
  // pdf.js detaches the buffer of `data`, so it gets a copy.
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
    isEvalSupported: false,
  });
  try {
    return await readPdf(await loadingTask.promise);
  } catch (error) {
    throw toUploadError(error as Error);
  } finally {
    await loadingTask.destroy();
  }
}

function toUploadError(error: Error): AppError {
  if (error instanceof AppError) return error;
  // A file that is encrypted for a certificate or a rights server fails with this message.
  const isEncrypted =
    error.name === 'PasswordException' || error.message.includes('unknown encryption');
  return new AppError(isEncrypted ? 'pdf_password' : 'pdf_damaged', `pdf.js threw ${error.name}`);
}
