import { describe, expect, it } from 'vitest';

import { createRotatedCroppedPdf } from '../../../../tests/support/exportOriginals';
import { createExportSource, readSignedCopy } from '../../../../tests/support/exportSource';
import { createOnePagePdf, formatStream } from '../../../../tests/support/pdfKinds';
import { createPdf } from '../../../../tests/support/pdfs';
import { readPdf } from '../../../../tests/support/readPdf';

describe('the mark of a page', () => {
  it('names the signers', async () => {
    const source = createExportSource(await createPdf(), {
      signerNames: ['Ada Byron', 'Gus Brandt'],
      signerFields: [{}, { isGuest: true }],
    });
    const { pages } = await readSignedCopy(source);
    expect(pages[0].text).toContain('Signed electronically by Ada Byron, Gus Brandt (guest)');
  });

  it.each([
    ...[0, 90, 180, 270, -90].map((rotation) => ({
      kind: `a crop box and /Rotate ${rotation}`,
      createOriginal: () => createRotatedCroppedPdf(rotation),
    })),
    {
      kind: 'content that leaves the page flipped',
      createOriginal: async () => createOnePagePdf(formatStream('', '1 0 0 -1 0 842 cm q')),
    },
  ])('is upright and below all of a page with $kind', async ({ createOriginal }) => {
    const original = await createOriginal();
    const [originalPage] = (await readPdf(original)).pages;
    const [page] = (await readSignedCopy(createExportSource(original))).pages;
    const mark = page.textItems.find(({ text }) => text.includes('Signed electronically'));
    expect(page.width).toBe(originalPage.width);
    expect(mark.isUpright).toBe(true);
    expect(mark.left).toBeGreaterThan(0);
    expect(mark.right).toBeLessThan(page.width);
    expect(mark.baseline).toBeGreaterThan(originalPage.height + 8);
    expect(mark.baseline).toBeLessThan(page.height);
  });
});
