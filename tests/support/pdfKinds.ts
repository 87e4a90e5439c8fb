import { PDF } from '@libpdf/core';
import { PDFDocument, PDFString } from 'pdf-lib';

import { createPdf } from './pdfs';

const CATALOG_OBJECT = '<< /Type /Catalog /Pages 2 0 R >>';
export const PAGE_TREE_OBJECT = '<< /Type /Pages /Count 1 /Kids [3 0 R] >>';
export const PAGE_OBJECT =
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R >>';

/** Numbers `objects` from 1, and adds a valid cross-reference table. The first one is the catalog. */
export function assemblePdf(objects: string[]): Buffer {
  let body = '%PDF-1.7\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer, 'latin1');
}

export function formatStream(entries: string, data: Buffer | string): string {
  return `<< ${entries} /Length ${data.length} >>\nstream\n${data.toString('latin1')}\nendstream`;
}

export const EMPTY_STREAM = formatStream('', '');

export function createOnePagePdf(contentStream = EMPTY_STREAM, ...otherObjects: string[]): Buffer {
  return assemblePdf([
    CATALOG_OBJECT,
    PAGE_TREE_OBJECT,
    PAGE_OBJECT,
    contentStream,
    ...otherObjects,
  ]);
}

export function createPdfWithTree(pageTree: string): Buffer {
  return assemblePdf([CATALOG_OBJECT, `<< /Type /Pages ${pageTree} >>`, PAGE_OBJECT, EMPTY_STREAM]);
}

export async function createPdfOfSize(byteCount: number): Promise<Buffer> {
  const pdf = await createPdf({ paddingBytes: byteCount - 2000 });
  return Buffer.concat([pdf, Buffer.alloc(byteCount - pdf.length, '\n')]);
}

/** With an empty `userPassword` anyone can open the file, and only editing is restricted. */
export async function createEncryptedPdf(userPassword: string): Promise<Buffer> {
  const pdf = await PDF.load(await createPdf());
  pdf.setProtection({ userPassword, ownerPassword: 'owner', permissions: { modify: false } });
  return Buffer.from(await pdf.save());
}

/** A blank A4 page with one borderless text field. */
export async function createFilledForm(value: string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const field = pdf.getForm().createTextField('amount');
  field.setText(value);
  field.addToPage(pdf.addPage(), { x: 60, y: 700, width: 400, height: 60, borderWidth: 0 });
  return Buffer.from(await pdf.save());
}

/** Six pages. The first has a link to `address`, a link to the last page, and a script. */
export async function createLinkedPdf(address: string): Promise<Buffer> {
  const pdf = await PDFDocument.load(await createPdf({ pageCount: 6 }));
  const actions = [
    { S: 'URI', URI: PDFString.of(address) },
    { S: 'GoTo', D: [pdf.getPage(5).ref, 'Fit'] },
  ];
  actions.forEach((action, index) => {
    const link = {
      Subtype: 'Link',
      Rect: [60, 600 - index * 80, 300, 660 - index * 80],
      A: action,
    };
    pdf.getPage(0).node.addAnnot(pdf.context.register(pdf.context.obj(link)));
  });
  pdf.addJavaScript('greeting', 'app.alert("The script ran");');
  return Buffer.from(await pdf.save());
}
