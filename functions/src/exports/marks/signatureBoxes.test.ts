import { describe, expect, it } from 'vitest';

import { LIMITS } from '../../../../core/limits';
import { createFormPdf, createRotatedCroppedPdf } from '../../../../tests/support/exportOriginals';
import { createExportSource, readSignedCopy } from '../../../../tests/support/exportSource';
import { createOnePagePdf, formatStream } from '../../../../tests/support/pdfKinds';
import { createPdf } from '../../../../tests/support/pdfs';
import { readPdf } from '../../../../tests/support/readPdf';

const PLACEMENT = { page: 1, x: 0.55, y: 0.7, width: 0.4, height: 0.15 };
const DETAILS = 'Ada Byron Finance director Signed 15 Jan 2026, 12:00:00 UTC';

/** The upright text that lies wholly in the box. */
async function readBoxText(original: Buffer, fields = {}): Promise<string> {
  const [{ width, height }] = (await readPdf(original)).pages;
  const source = createExportSource(original, {
    signerFields: [{ placement: PLACEMENT, ...fields }],
  });
  const [{ textItems }] = (await readSignedCopy(source)).pages;
  return textItems
    .filter(({ text, isUpright }) => text.trim() && isUpright)
    .filter(
      ({ left, right }) =>
        left / width >= PLACEMENT.x && right / width <= PLACEMENT.x + PLACEMENT.width,
    )
    .filter(
      ({ baseline }) =>
        baseline / height >= PLACEMENT.y && baseline / height <= PLACEMENT.y + PLACEMENT.height,
    )
    .map(({ text }) => text)
    .join(' ');
}

describe("a signer's box", () => {
  it.each([0, 90, 180, 270])(
    'has the signature, name, position and time on a cropped page with /Rotate %i',
    async (rotation) => {
      expect(await readBoxText(await createRotatedCroppedPdf(rotation))).toBe(
        `${DETAILS} Ada Byron`,
      );
    },
  );

  it.each([
    ['leaves the page flipped', '', '1 0 0 -1 0 842 cm q'],
    ['restores a state that it never saved', '', 'Q Q 1 0 0 -1 0 842 cm'],
    [
      'has Q in a string, a name and a comment',
      '',
      '2 0 0 2 0 0 cm q /Q << /A (a (b) Q ) >> DP % Q',
    ],
    ['has Q in an inline image', '', '2 0 0 2 0 0 cm q BI /W 3 /H 1 /BPC 8 /CS /G ID  Q  EI\n'],
    ['cannot be decompressed', '/Filter /FlateDecode', 'not deflated'],
  ])('is in place on a page whose content %s', async (_description, entries, content) => {
    expect(await readBoxText(createOnePagePdf(formatStream(entries, content)))).toContain(DETAILS);
  });

  it('has a drawing in place of the handwritten name', async () => {
    expect(await readBoxText(await createPdf(), { drawing: 'M10 10L500 150' })).toBe(DETAILS);
  });

  it('holds the whole of the longest position', async () => {
    const position = 'W'.repeat(LIMITS.nameLength);
    const text = await readBoxText(await createPdf(), { position });
    expect(text.replaceAll(' ', '')).toContain(position);
  });

  it.each([
    ['loses its background under the box', [330, 150, 500, 190], false],
    ['keeps its background elsewhere', [60, 600, 300, 640], true],
  ])('is not hidden: an empty field %s', async (_description, rectangle, hasBackground) => {
    const original = await createFormPdf({ Rect: rectangle, MK: { BG: [1] } });
    const source = createExportSource(original, { signerFields: [{ placement: PLACEMENT }] });
    const [{ annotations }] = (await readSignedCopy(source)).pages;
    expect(annotations[0].backgroundColor !== null).toBe(hasBackground);
  });
});
