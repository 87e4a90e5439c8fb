import { P12Signer, PDF } from '@libpdf/core';
import { degrees, PDFDocument, PDFHexString, PDFName, PDFString } from 'pdf-lib';

import { createPdf, createSeededBytes } from './pdfs';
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

async function savePdf(pdf: PDFDocument): Promise<Buffer> {
  return Buffer.from(await pdf.save({ useObjectStreams: false, updateFieldAppearances: false }));
}

function setCatalogEntries(pdf: PDFDocument, entries: Record<string, unknown>): void {
  for (const [key, value] of Object.entries(entries))
    pdf.catalog.set(PDFName.of(key), pdf.context.obj(value));
}

/** An A4 page under each rotation, an A2 drawing and a till receipt. */
export async function createMixedSizePdf(): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf({ pageCount: 4 }));
  pdf.getPages().forEach((page, index) => page.setRotation(degrees(90 * index)));
  pdf.addPage([1684, 1191]).drawText('Site plan', { x: 60, y: 1100 });
  pdf.addPage([227, 500]).drawText('Receipt', { x: 20, y: 460 });
  return savePdf(pdf);
}

/** A page with one widget, which has `entries` and no stored appearance. */
export async function createFormPdf(entries: object, formEntries: object = {}): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf());
  const widget = pdf.context.register(
    pdf.context.obj({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Tx',
      T: PDFString.of('amount'),
      DA: PDFString.of('/Helv 12 Tf 0 g'),
      Rect: [60, 600, 300, 640],
      F: 4,
      ...entries,
    }),
  );
  pdf.getPage(0).node.addAnnot(widget);
  const DR = { Font: { Helv: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } } };
  setCatalogEntries(pdf, { AcroForm: { Fields: [widget], DR, ...formEntries } });
  return savePdf(pdf);
}

/** Its one signature has a visible appearance, a red box. The signature's value is not valid. */
export async function createStampedPdf(): Promise<Buffer> {
  const value = { Type: 'Sig', ByteRange: [0, 0, 0, 0] };
  const pdf = await PDFDocument.load(await createFormPdf({ FT: 'Sig', V: value }));
  const appearance = pdf.context.stream('1 0 0 rg 0 0 240 40 re f', {
    Subtype: 'Form',
    BBox: [0, 0, 240, 40],
  });
  pdf
    .getForm()
    .getFields()[0]
    .acroField.getWidgets()[0]
    .setNormalAppearance(pdf.context.register(appearance));
  return savePdf(pdf);
}

/** Nobody has signed it, but it has the signature that enables saving in Adobe Reader. */
export async function createUsageRightsPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf());
  setCatalogEntries(pdf, { Perms: { UR3: { Type: 'Sig', ByteRange: [0, 0, 0, 0] } } });
  return savePdf(pdf);
}

/** A signed PDF whose page refers to `byteCount` incompressible bytes. */
export async function createLargeSignedPdf(byteCount: number): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf());
  const image = pdf.context.stream(createSeededBytes(byteCount, 'scan'), { Filter: 'DCTDecode' });
  pdf.getPage(0).node.newXObject('Scan', pdf.context.register(image));
  return signPdf(await PDF.load(await savePdf(pdf)));
}

const XMP_CLAIMS = {
  'PDF/A-1a':
    'xmlns:pdfaid="http://www.aiim.org/pdfa/ns/id/" pdfaid:part="1" pdfaid:conformance="A"',
  'PDF/A-3u':
    'xmlns:pdfaid="http://www.aiim.org/pdfa/ns/id/" pdfaid:part="3" pdfaid:conformance="U"',
  'PDF/UA-1': 'xmlns:pdfuaid="http://www.aiim.org/pdfua/ns/id/" pdfuaid:part="1"',
};

/** One tagged figure, with no output intent. veraPDF confirms that it meets `standard`. */
export async function createConformingPdf(standard: keyof typeof XMP_CLAIMS): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  const page = pdf.addPage();
  const content = '/Figure <</MCID 0>> BDC /Gray cs 0.5 sc 60 600 200 100 re f EMC';
  const colorSpaces = { Gray: ['CalGray', { WhitePoint: [0.9505, 1, 1.089] }] };
  page.node.set(PDFName.of('Contents'), context.register(context.stream(content)));
  page.node.set(PDFName.of('Resources'), context.obj({ ColorSpace: colorSpaces }));
  page.node.set(PDFName.of('StructParents'), context.obj(0));

  const [root, figure] = [context.nextRef(), context.nextRef()];
  const parentTree = { Nums: [0, [figure]] };
  context.assign(root, context.obj({ Type: 'StructTreeRoot', K: figure, ParentTree: parentTree }));
  context.assign(
    figure,
    context.obj({ S: 'Figure', P: root, Pg: page.ref, K: 0, Alt: PDFString.of('A box') }),
  );

  const metadata = `<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>
    <x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/" ${XMP_CLAIMS[standard]}>
        <dc:title><rdf:Alt><rdf:li xml:lang="x-default">Figure</rdf:li></rdf:Alt></dc:title>
      </rdf:Description>
    </rdf:RDF></x:xmpmeta><?xpacket end="w"?>`;
  setCatalogEntries(pdf, {
    Metadata: context.register(context.stream(metadata, { Type: 'Metadata', Subtype: 'XML' })),
    StructTreeRoot: root,
    MarkInfo: { Marked: true },
    ViewerPreferences: { DisplayDocTitle: true },
    Lang: PDFString.of('en'),
  });
  context.trailerInfo.ID = context.obj([PDFHexString.of('01'), PDFHexString.of('01')]);
  return savePdf(pdf);
}

export async function createSignedConformingPdf(): Promise<Buffer> {
  return signPdf(await PDF.load(await createConformingPdf('PDF/A-1a')));
}
