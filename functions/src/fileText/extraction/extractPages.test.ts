import { PDFDocument } from 'pdf-lib';
import { expect, it } from 'vitest';

import { extractFileText } from './extractPages';
import { LIMITS } from '../../../../core/limits';
import {
  assemblePdf,
  createEncryptedPdf,
  createFilledForm,
  formatStream,
  PAGE_TREE_OBJECT,
} from '../../../../tests/support/pdfKinds';
import { createPdf } from '../../../../tests/support/pdfs';
import { addScannedPage } from '../../../../tests/support/textPdfs';

function createPdfWithFont(fontEntries: string, content: string): Buffer {
  return assemblePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    PAGE_TREE_OBJECT,
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
    formatStream('', `BT ${content} ET`),
    `<< /Type /Font ${fontEntries} >>`,
  ]);
}

it('extracts the text of each page', async () => {
  expect(await extractFileText(await createPdf({ text: 'Lease', pageCount: 2 }))).toEqual({
    pageTexts: ['Lease, page 1', 'Lease, page 2'],
    unreadPageNumbers: [],
  });
});

it('extracts the text of a file that restricts editing', async () => {
  const { pageTexts } = await extractFileText(await createEncryptedPdf(''));
  expect(pageTexts).toEqual(['Test document, page 1']);
});

it('extracts the value of a text field', async () => {
  expect((await extractFileText(await createFilledForm('1000 EUR'))).pageTexts).toEqual([
    '1000 EUR',
  ]);
});

it('puts the selected option of a list after its label', async () => {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText('Currency\nAmount', { x: 60, y: 700, size: 12, lineHeight: 40 });
  const field = pdf.getForm().createDropdown('currency');
  field.addOptions(['EUR', 'USD']);
  field.select('USD');
  field.addToPage(page, { x: 200, y: 695, height: 20 });
  const { pageTexts } = await extractFileText(Buffer.from(await pdf.save()));
  expect(pageTexts).toEqual(['Currency\nUSD\nAmount']);
});

it('extracts text in a font that uses a predefined character map', async () => {
  const descendant =
    '/Type /Font /Subtype /CIDFontType0 /BaseFont /STSong-Light /FontDescriptor << /FontName /STSong-Light /Flags 4 >> /CIDSystemInfo << /Registry (Adobe) /Ordering (GB1) /Supplement 2 >>';
  const bytes = createPdfWithFont(
    `/Subtype /Type0 /BaseFont /STSong-Light /Encoding /GBK-EUC-H /DescendantFonts [<< ${descendant} >>]`,
    '/F 12 Tf 60 700 Td <BACFCDAC> Tj',
  );
  expect((await extractFileText(bytes)).pageTexts).toEqual(['合同']);
});

it.each([
  ['no text', undefined],
  ["only a scanner's stamp", 'Scanned with a phone'],
])('reports a scanned page that has %s as unread', async (_, stamp) => {
  const bytes = await addScannedPage({ original: await createPdf(), stamp });
  expect((await extractFileText(bytes)).unreadPageNumbers).toEqual([2]);
});

it('refuses a page with more text than the limit', async () => {
  const line = `(${'i'.repeat(1000)}) '`;
  const content = `/F 1 Tf 2 TL 60 700 Td ${line.repeat(LIMITS.pageTextLength / 1000 + 1)}`;
  const bytes = createPdfWithFont('/Subtype /Type1 /BaseFont /Helvetica', content);
  await expect(extractFileText(bytes)).rejects.toMatchObject({ code: 'text_too_large' });
});
