import { createRequire } from 'node:module';
import path from 'node:path';

import type { PDFDocumentProxy } from 'unpdf/pdfjs';

import { AppError } from '../../../core/errors';

// The working directory is the deployed package or the project root.
const PDFJS_MANIFEST_PATH = createRequire(path.resolve('package.json')).resolve(
  'pdfjs-dist/package.json',
);
/** unpdf leaves out the predefined character maps, without which text in many CJK fonts is lost. */
const CHARACTER_MAPS_DIRECTORY = `${path.dirname(PDFJS_MANIFEST_PATH)}/cmaps/`;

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
    cMapUrl: CHARACTER_MAPS_DIRECTORY,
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
