import { PDF } from '@libpdf/core';

import { appendCertificate, createCertificateContext } from './certificate/appendCertificate';
import type { Reproduction } from './certificate/documentBlocks';
import type { ExportSource } from './exportSource';
import { lockForm } from './forms/lockForm';
import { addPageStrips } from './marks/pageStrip';
import { drawSignatureBoxes } from './marks/signatureBoxes';
import { type AppendBlocker, inlineInheritedPageEntries } from './pdf/appending';
import { loadOriginal } from './pdf/loadOriginal';
import { attachOriginal, prepareReproduction } from './pdf/reproduction';
import { createSealer, type SealPdf } from './pdf/seal';
import { AppError } from '../../../core/errors';
import { MAX_EXPORT_BYTES } from '../../../core/schemas/exportedFile';
import { logFailure } from '../logging/logFailure';

type AppendResult = { bytes: Uint8Array } | { blocker: AppendBlocker };

/**
 * The marked pages and the certificate, sealed. That is an incremental update of the original where
 * possible, and otherwise a new file, with the original attached if both fit in one response.
 */
export async function buildSignedCopy(source: ExportSource): Promise<Uint8Array> {
  const { evidence, credentials } = source;
  const sealPdf = await createSealer(credentials, evidence.exportedAt);
  const result = await appendToOriginal(source, sealPdf).catch((error: unknown): AppendResult => {
    logFailure(`Appending to the file of document ${evidence.document.id} failed`, { error });
    return { blocker: 'unsupported' };
  });
  if ('bytes' in result) return result.bytes;

  for (const isOriginalAttached of [true, false]) {
    const bytes = await sealPdf(await reproduceOriginal(source, { ...result, isOriginalAttached }));
    if (bytes.length <= MAX_EXPORT_BYTES) return bytes;
  }
  throw new AppError('export_too_large', `The copy exceeds ${MAX_EXPORT_BYTES} bytes`);
}

async function appendToOriginal(source: ExportSource, sealPdf: SealPdf): Promise<AppendResult> {
  const { pdf, blocker } = await loadOriginal(source);
  if (blocker) return { blocker };
  await addSigningContent(pdf, source);
  const bytes = await sealPdf(pdf);
  return bytes.length > MAX_EXPORT_BYTES ? { blocker: 'oversize' } : { bytes };
}

async function reproduceOriginal(source: ExportSource, reproduction: Reproduction): Promise<PDF> {
  const { pdf } = await loadOriginal(source);
  prepareReproduction(pdf);
  await addSigningContent(pdf, source, reproduction);
  if (reproduction.isOriginalAttached) attachOriginal(pdf, source.original);
  // Sealing appends to the bytes that were loaded, so the new file is written first.
  return PDF.load(await pdf.save());
}

async function addSigningContent(
  pdf: PDF,
  source: ExportSource,
  reproduction?: Reproduction,
): Promise<void> {
  const context = await createCertificateContext(pdf, source);
  inlineInheritedPageEntries(pdf);
  lockForm(context.canvas);
  // A placement is a fraction of the page without its strip.
  drawSignatureBoxes(context);
  addPageStrips(context);
  appendCertificate(context, { reproduction });
  context.canvas.embedFont();
}
