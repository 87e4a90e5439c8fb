import { P12Signer, PDF } from '@libpdf/core';
import { PDFDocument, PDFName } from 'pdf-lib';

import { createPdf } from './pdfs';
import { getDevSealCredentials } from '../../dev/server/devSeal';

async function signPdf(pdf: PDF): Promise<Buffer> {
  const { pkcs12, password } = getDevSealCredentials();
  const signer = await P12Signer.create(new Uint8Array(pkcs12), password);
  return Buffer.from((await pdf.sign({ signer, fieldName: 'Counterparty' })).bytes);
}

export async function createCounterpartySignedPdf(): Promise<Buffer> {
  return signPdf(await PDF.load(await createPdf()));
}

/** A signed PDF whose catalog declares a certification. */
export async function createCertifiedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf());
  pdf.catalog.set(PDFName.of('Perms'), pdf.context.obj({ DocMDP: { Type: 'Sig' } }));
  return signPdf(await PDF.load(await pdf.save()));
}

export async function createEditRestrictedPdf(): Promise<Buffer> {
  const pdf = await PDF.load(await createPdf());
  pdf.setProtection({ ownerPassword: 'owner', permissions: { modify: false } });
  return Buffer.from(await pdf.save());
}

/** Its `startxref` offset is wrong, so a reader has to rebuild the cross-reference table. */
export async function createBrokenXrefPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf());
  const source = Buffer.from(await pdf.save({ useObjectStreams: false })).toString('latin1');
  return Buffer.from(source.replace(/startxref\n\d+/, 'startxref\n3'), 'latin1');
}

export async function createEmptySignatureFieldPdf(fieldName: string): Promise<Buffer> {
  const pdf = await PDF.load(await createPdf());
  pdf.getOrCreateForm().createSignatureField(fieldName);
  return Buffer.from(await pdf.save());
}

/** One page below an inner node of the page tree. `holder` is the node that has /Rotate and /CropBox. */
export async function createRotatedCroppedPdf(
  rotation: number,
  holder: 'page' | 'parent' | 'root' = 'page',
): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf());
  const { ref: pageReference, node: page } = pdf.getPage(0);
  const root = pdf.catalog.Pages();
  const parent = pdf.context.obj({
    Type: 'Pages',
    Parent: pdf.catalog.get(PDFName.of('Pages')),
    Kids: [pageReference],
    Count: 1,
  });
  const parentReference = pdf.context.register(parent);
  root.Kids().set(0, parentReference);
  page.setParent(parentReference);

  const node = { page, parent, root }[holder];
  node.set(PDFName.of('Rotate'), pdf.context.obj(rotation));
  node.set(PDFName.of('CropBox'), pdf.context.obj([50, 200, 450, 800]));
  return Buffer.from(await pdf.save());
}
