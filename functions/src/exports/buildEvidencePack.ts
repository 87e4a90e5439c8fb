import { createPublicKey } from 'node:crypto';

import { PDF } from '@libpdf/core';
import { type Zippable, zipSync } from 'fflate';

import { appendCertificate, createCertificateContext } from './certificate/appendCertificate';
import { formatInstructions, getSignaturePaths } from './evidence/instructions';
import { type ExportSource, ORIGINAL_FILE_NAME } from './exportSource';
import { createSealer } from './pdf/seal';
import { BRAND } from '../../../core/brand';
import { hashBytes } from '../files/hashBytes';

function formatPublicKeyPem(publicKey: string): string {
  const x = Buffer.from(publicKey, 'base64').toString('base64url');
  return createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } })
    .export({ type: 'spki', format: 'pem' })
    .toString();
}

/** The certificate as a PDF of its own, not yet sealed. */
async function createCertificate(source: ExportSource, evidenceSha256: string): Promise<PDF> {
  const { document, exportedAt } = source.evidence;
  const pdf = PDF.create();
  const context = await createCertificateContext(pdf, source);
  appendCertificate(context, { evidenceSha256 });
  context.canvas.embedFont();
  pdf.setMetadata({
    title: document.title,
    subject: context.t('certificateTitle'),
    author: BRAND.name,
    creator: BRAND.name,
    creationDate: new Date(exportedAt),
    modificationDate: new Date(exportedAt),
    language: context.language,
  });
  return pdf;
}

export async function buildEvidencePack(source: ExportSource) {
  const { original, evidence, credentials, locale } = source;
  const evidenceJson = Buffer.from(`${JSON.stringify(evidence, null, 2)}\n`);
  const sealPdf = await createSealer(credentials, evidence.exportedAt);
  // Printing this hash extends the seal to the keys' dates, which the audit chain does not hold.
  const certificate = await sealPdf(await createCertificate(source, hashBytes(evidenceJson)));

  const entries: Zippable = {
    'README.txt': Buffer.from(formatInstructions(evidence, locale.language)),
    // A PDF is already compressed.
    [ORIGINAL_FILE_NAME]: [original, { level: 0 }],
    'certificate.pdf': certificate,
    'evidence.json': evidenceJson,
  };
  for (const [index, { publicKey, signature }] of evidence.signatures.entries()) {
    const { keyPath, signaturePath } = getSignaturePaths(index + 1);
    entries[keyPath] = Buffer.from(formatPublicKeyPem(publicKey));
    entries[signaturePath] = Buffer.from(signature, 'base64');
  }
  return { zip: zipSync(entries, { mtime: evidence.exportedAt }), certificate };
}
