import { PDF, PdfName } from '@libpdf/core';

import { logFailure } from '../logging/logFailure';
import { createCertificate } from './certificate/createCertificate';
import { drawMarginMarks } from './certificate/marginMark';
import { type ExportSource, ORIGINAL_FILE_NAME } from './exportSource';
import { type AppendBlocker, appendPages, findAppendBlocker } from './pdf/appending';
import { createSealer, type SealPdf } from './pdf/seal';
import { MAX_EXPORT_BYTES } from '../../../core/schemas/exportedFile';

type AppendResult = { bytes: Uint8Array } | { blocker: AppendBlocker };

/** The marked original followed by the certificate; or, if appending would harm it, attached to the certificate. */
export async function buildSignedCopy(source: ExportSource): Promise<Uint8Array> {
  const { original, evidence, credentials } = source;
  const sealPdf = await createSealer(credentials, evidence.exportedAt);
  const result = await appendCertificate(source, sealPdf).catch((error: unknown): AppendResult => {
    logFailure(`Appending to the file of document ${evidence.document.id} failed`, { error });
    return { blocker: 'repaired' };
  });
  if ('bytes' in result) return result.bytes;

  const certificate = createCertificate(source, { appendBlocker: result.blocker });
  // The library escapes a MIME type twice, so the optional entry is left out.
  certificate.addAttachment(ORIGINAL_FILE_NAME, original, { mimeType: '' });
  certificate.getCatalog().set('PageMode', PdfName.of('UseAttachments'));
  return sealPdf(certificate);
}

async function appendCertificate(source: ExportSource, sealPdf: SealPdf): Promise<AppendResult> {
  const { original, evidence } = source;
  const pdf = await PDF.load(original);
  const blocker = findAppendBlocker(pdf, original, evidence.document.file.pageCount);
  if (blocker) return { blocker };

  await drawMarginMarks(pdf, source);
  await appendPages(pdf, createCertificate(source));
  const bytes = await sealPdf(pdf);
  // The library silently rewrites a file that it cannot update incrementally.
  if (!original.equals(bytes.subarray(0, original.length))) return { blocker: 'repaired' };
  return bytes.length > MAX_EXPORT_BYTES ? { blocker: 'oversize' } : { bytes };
}
