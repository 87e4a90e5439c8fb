import { PDF } from '@libpdf/core';
import { PDFString } from 'pdf-lib';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildSignedCopy } from './buildSignedCopy';
import { MAX_EXPORT_BYTES } from '../../../core/schemas/exportedFile';
import {
  createBrokenXrefPdf,
  createCertifiedPdf,
  createCounterpartySignedPdf,
  createEditRestrictedPdf,
  createEmptySignatureFieldPdf,
  createFormPdf,
  createLargeSignedPdf,
  createRotatedCroppedPdf,
  createSignedConformingPdf,
  createStampedPdf,
  createUsageRightsPdf,
} from '../../../tests/support/exportOriginals';
import { createExportSource, readSignedCopy } from '../../../tests/support/exportSource';
import { assemblePdf, formatStream, PAGE_TREE_OBJECT } from '../../../tests/support/pdfKinds';
import { createPdf } from '../../../tests/support/pdfs';
import { isCoveredBySignature, readPdf } from '../../../tests/support/readPdf';

const MARK_TEXT = 'Signed electronically';

function createTextPdf(pageType: string): Buffer {
  return assemblePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    PAGE_TREE_OBJECT,
    `<< ${pageType} /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>`,
    formatStream('', 'BT /F1 22 Tf 60 760 Td (Test document, page 1) Tj ET'),
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ]);
}

async function createWrongOffsetPdf(): Promise<Buffer> {
  const source = createTextPdf('/Type /Page').toString('latin1');
  const offset = String(source.indexOf('4 0 obj')).padStart(10, '0');
  return Buffer.from(source.replace(offset, '0000000020'), 'latin1');
}

describe('a signed copy', () => {
  it('starts with the bytes of the original', async () => {
    const original = await createPdf();
    const copy = await buildSignedCopy(createExportSource(original));
    expect(original.equals(copy.subarray(0, original.length))).toBe(true);
  });

  it('is sealed as a whole', async () => {
    const copy = await buildSignedCopy(createExportSource(await createPdf()));
    expect(isCoveredBySignature(Buffer.from(copy))).toBe(true);
  });

  it('is sealed without a network request', async () => {
    const fetchSpy = vi
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Unexpected request'));
    onTestFinished(() => fetchSpy.mockRestore());
    await buildSignedCopy(createExportSource(await createPdf()));
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('is not made if the seal cannot be unlocked', async () => {
    const source = createExportSource(await createPdf());
    const credentials = { ...source.credentials, password: 'wrong' };
    await expect(buildSignedCopy({ ...source, credentials })).rejects.toThrow(/PKCS#12/);
  });

  it('marks each original page, and not the certificate', async () => {
    const { pages } = await readSignedCopy(
      createExportSource(await createPdf({ pageCount: 3 }), { pageCount: 3 }),
    );
    expect(pages.map(({ text }) => text.includes(MARK_TEXT))).toEqual([true, true, true, false]);
  });

  it('rewrites an original that its marks would take past the response limit', async () => {
    const original = await createPdf({ paddingBytes: MAX_EXPORT_BYTES - 10_000 });
    expect((await readSignedCopy(createExportSource(original))).text).toContain('too large');
  });

  it('leaves an empty signature field of the original unsigned', async () => {
    const original = await createEmptySignatureFieldPdf('Buyer');
    const copy = await PDF.load(await buildSignedCopy(createExportSource(original)));
    expect(copy.getForm()?.getSignatureField('Buyer')?.isSigned()).toBe(false);
  });
});

describe('a rotated and cropped page', () => {
  it('keeps the geometry that it inherits from an inner node of the page tree', async () => {
    const { pages } = await readSignedCopy(
      createExportSource(await createRotatedCroppedPdf(90, 'parent')),
    );
    expect(pages[0].width).toBe(600);
  });

  it('does not pass the geometry of the root node on to the certificate', async () => {
    const { pages } = await readSignedCopy(
      createExportSource(await createRotatedCroppedPdf(90, 'root')),
    );
    expect(pages[1]).toMatchObject({ width: 595.28, height: 841.89 });
  });
});

describe.each([
  {
    kind: 'signed',
    createOriginal: createCounterpartySignedPdf,
    reason: 'already carries a digital signature',
  },
  { kind: 'certified', createOriginal: createCertifiedPdf, reason: 'is certified by its author' },
  { kind: 'encrypted', createOriginal: createEditRestrictedPdf, reason: 'is encrypted' },
  { kind: 'in need of repair', createOriginal: createBrokenXrefPdf, reason: 'have to repair' },
  {
    kind: 'missing the type of a page',
    createOriginal: async () => createTextPdf(''),
    reason: 'have to repair',
  },
  {
    kind: 'wrong about the offset of its content',
    createOriginal: createWrongOffsetPdf,
    reason: 'have to repair',
  },
  {
    kind: 'preceded by other bytes',
    createOriginal: async () =>
      Buffer.concat([Buffer.from('HTTP/1.1 200 OK\r\n\r\n'), await createPdf()]),
    reason: 'have to repair',
  },
  {
    kind: 'a form with usage rights',
    createOriginal: createUsageRightsPdf,
    reason: 'usage-rights signature',
  },
])('an original that is $kind', ({ createOriginal, reason }) => {
  let original: Buffer;
  let bytes: Buffer;
  let copy: Awaited<ReturnType<typeof readPdf>>;

  beforeAll(async () => {
    original = await createOriginal();
    bytes = Buffer.from(await buildSignedCopy(createExportSource(original)));
    copy = await readPdf(bytes);
  });

  it('is attached byte for byte, under the seal', () => {
    expect(copy.attachments).toEqual([original]);
    expect(isCoveredBySignature(bytes)).toBe(true);
  });

  it('has its page shown and marked', () => {
    expect(copy.pages[0].text).toContain('Test document, page 1');
    expect(copy.pages[0].text).toContain(MARK_TEXT);
  });

  it('has the reason stated on the certificate', () => {
    expect(copy.text).toContain(reason);
  });
});

describe('a copy with reproduced pages', () => {
  async function loadCopy(original: Buffer): Promise<PDF> {
    return PDF.load(await buildSignedCopy(createExportSource(original)));
  }

  it('has the seal as its only signature', async () => {
    const copy = await loadCopy(await createCounterpartySignedPdf());
    expect(copy.getForm().getFieldNames()).toEqual([expect.stringContaining('seal')]);
  });

  it('keeps the appearance of an earlier signature as a stamp', async () => {
    const { pages } = await readSignedCopy(createExportSource(await createStampedPdf()));
    expect(pages[0].annotations).toMatchObject([{ subtype: 'Stamp', hasAppearance: true }]);
  });

  it('does not claim the standard of the original', async () => {
    const copy = await loadCopy(await createSignedConformingPdf());
    expect(copy.getCatalog().has('Metadata')).toBe(false);
  });

  it('keeps a string that has the byte of a carriage return', async () => {
    const form = await createFormPdf({ V: PDFString.of('\\376\\377\\001\\015') });
    const copy = await buildSignedCopy(
      createExportSource(Buffer.concat([Buffer.from('\n'), form])),
    );
    expect(Buffer.from(copy).includes('/V <FEFF010D>')).toBe(true);
  });

  it('names the evidence pack if the original is too large to attach as well', async () => {
    const original = await createLargeSignedPdf(MAX_EXPORT_BYTES / 2);
    const { text, attachments } = await readSignedCopy(createExportSource(original));
    expect(attachments).toHaveLength(0);
    expect(text).toMatch(/Test document, page 1.*the evidence pack holds it/);
  });
});
