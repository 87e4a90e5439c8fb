import { PDF } from '@libpdf/core';
import { PDFHexString, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { FIELD_FLAGS, getAcroForm } from './fieldTree';
import { createFormPdf } from '../../../../tests/support/exportOriginals';
import { createExportSource, readSignedCopy } from '../../../../tests/support/exportSource';
import { createFilledForm } from '../../../../tests/support/pdfKinds';
import { readAppearanceText } from '../../../../tests/support/readPdf';
import { buildSignedCopy } from '../buildSignedCopy';

const toText = PDFHexString.fromText;

describe('a form field of a signed copy', () => {
  it('keeps its value and is read-only', async () => {
    const { pages } = await readSignedCopy(createExportSource(await createFilledForm('1000 EUR')));
    expect(pages[0].annotations).toMatchObject([{ fieldValue: '1000 EUR', readOnly: true }]);
  });

  it('is read-only even if the field tree does not list it', async () => {
    const { pages } = await readSignedCopy(
      createExportSource(await createFormPdf({}, { Fields: [] })),
    );
    expect(pages[0].annotations).toMatchObject([{ readOnly: true }]);
  });

  it.each([
    ['text', { V: toText('1000 EUR') }, '1000 EUR'],
    ['text that its font lacks', { V: toText('Тысяча 元') }, 'Тысяча 元'],
    ['lines', { V: toText('Quay 1\rBristol'), Ff: FIELD_FLAGS.multiline }, 'Quay 1|Bristol'],
    ['cells', { V: toText('123'), Ff: FIELD_FLAGS.comb, MaxLen: 6 }, '1|2|3'],
    ['masked password', { V: toText('key'), Ff: FIELD_FLAGS.password }, '***'],
    [
      'chosen option',
      { FT: 'Ch', V: toText('DE'), Opt: [[toText('DE'), toText('Germany')]] },
      'Germany',
    ],
    ['check mark', { FT: 'Btn', V: 'Yes', AS: 'Yes' }, '✓'],
  ])('shows its %s if the original left the drawing to readers', async (_kind, entries, text) => {
    const original = await createFormPdf(entries, { NeedAppearances: true });
    const copy = await buildSignedCopy(createExportSource(original));
    expect((await readAppearanceText(copy)).join('|')).toBe(text);
  });

  it.each(['NeedAppearances', 'XFA'])('is not redrawn by a reader through %s', async (key) => {
    const original = await createFormPdf(
      {},
      { NeedAppearances: true, XFA: [PDFString.of('template')] },
    );
    const copy = await PDF.load(await buildSignedCopy(createExportSource(original)));
    expect(getAcroForm(copy).has(key)).toBe(false);
  });
});
