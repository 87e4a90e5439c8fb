import { PDF } from '@libpdf/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildSignedCopy } from './buildSignedCopy';
import type { ExportSource } from './exportSource';
import { LIMITS } from '../../../core/limits';
import { MAX_EXPORT_BYTES } from '../../../core/schemas/exportedFile';
import { getKeyFingerprint } from '../../../core/signing/ed25519';
import {
  createBrokenXrefPdf,
  createCertifiedPdf,
  createCounterpartySignedPdf,
  createEditRestrictedPdf,
  createEmptySignatureFieldPdf,
  createRotatedCroppedPdf,
} from '../../../tests/support/exportOriginals';
import { createExportSource } from '../../../tests/support/exportSource';
import { createPdf } from '../../../tests/support/pdfs';
import { isCoveredBySignature, readPdf } from '../../../tests/support/readPdf';

const MARK_TEXT = 'Signed electronically';

async function readSignedCopy(source: ExportSource) {
  return readPdf(await buildSignedCopy(source));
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

  it('attaches an original that its marks would take past the response limit', async () => {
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
  it.each([0, 90, 180, 270, -90])(
    'gets an upright mark in its bottom margin under /Rotate %i',
    async (rotation) => {
      const { pages } = await readSignedCopy(
        createExportSource(await createRotatedCroppedPdf(rotation)),
      );
      const [{ width, height, textItems }] = pages;
      const [mark] = textItems.filter(({ text }) => text.includes(MARK_TEXT));
      expect(mark.isUpright).toBe(true);
      expect(mark.left).toBeGreaterThan(0);
      expect(mark.right).toBeLessThan(width / 2);
      expect(mark.baseline).toBeGreaterThan(height - 20);
      expect(mark.baseline).toBeLessThan(height);
    },
  );

  it('keeps the geometry that it inherits from an inner node of the page tree', async () => {
    const { pages } = await readSignedCopy(
      createExportSource(await createRotatedCroppedPdf(90, 'parent')),
    );
    expect(pages[0]).toMatchObject({ width: 600, height: 400 });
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
])('an original that is $kind', ({ createOriginal, reason }) => {
  it('is attached byte for byte, under the seal', async () => {
    const original = await createOriginal();
    const copy = Buffer.from(await buildSignedCopy(createExportSource(original)));
    expect((await readPdf(copy)).attachments).toEqual([original]);
    expect(isCoveredBySignature(copy)).toBe(true);
  });

  it('has the reason stated on the certificate', async () => {
    expect((await readSignedCopy(createExportSource(await createOriginal()))).text).toContain(
      reason,
    );
  });
});

describe('the certificate', () => {
  it('shows the file hash, the head of the history and the key fingerprint', async () => {
    const source = createExportSource(await createPdf());
    const { document, audit, signatures } = source.evidence;
    const unspacedText = (await readSignedCopy(source)).text.replaceAll(' ', '');
    expect(unspacedText).toContain(document.file.sha256);
    expect(unspacedText).toContain(audit.head.hash);
    expect(unspacedText).toContain(getKeyFingerprint(signatures[0].publicKey));
  });

  it.each(['Пётр Dvořák 陈', 'Nguyễn Thị Ánh', 'Әлия Қасымова', '陳美玲', '髙橋 さくら', '김민준'])(
    'has every glyph of the name %s',
    async (fullName) => {
      const source = createExportSource(await createPdf(), { signerNames: [fullName] });
      expect((await readSignedCopy(source)).text).toContain(fullName);
    },
  );

  it('shows a box for a character that no font has', async () => {
    const source = createExportSource(await createPdf(), { title: 'Lease 🏠' });
    expect((await readSignedCopy(source)).text).toContain('Lease □');
  });

  it('embeds only the glyphs that it uses', async () => {
    const source = createExportSource(await createPdf(), { signerNames: ['陈 さくら 김'] });
    expect((await buildSignedCopy(source)).length).toBeLessThan(150_000);
  });

  it('keeps the largest route and the longest title and names within its margins', async () => {
    const signerNames = Array.from({ length: LIMITS.routeParticipants }, (_, index) =>
      `Signer${index + 1}.`.padEnd(LIMITS.nameLength, 'W'),
    );
    const title = '合'.repeat(LIMITS.titleLength);
    const { pages, text } = await readSignedCopy(
      createExportSource(await createPdf(), { title, signerNames }),
    );
    const overflowingItems = pages
      .slice(1)
      .flatMap(({ width, height, textItems }) =>
        textItems.filter(
          (item) => item.text.trim() && (item.right > width - 40 || item.baseline > height - 25),
        ),
      );
    expect(overflowingItems).toEqual([]);
    for (const expectedText of [title, ...signerNames])
      expect(text.replaceAll(' ', '')).toContain(expectedText);
  });

  it('is written in the language of the person who exports it', async () => {
    const source = createExportSource(await createPdf(), { language: 'ru' });
    expect((await readSignedCopy(source)).text).toContain('Подписант');
  });

  it.each([
    ['Asia/Vladivostok', '2 Mar 2026, 07:30:00 GMT+10'],
    [null, '1 Mar 2026, 21:30:00 UTC'],
    ['Mars/Olympus', '1 Mar 2026, 21:30:00 UTC'],
  ])('for the zone %s shows a signature as made on %s', async (timeZone, expectedTime) => {
    const source = createExportSource(await createPdf(), {
      timeZone,
      signedAt: Date.parse('2026-03-01T21:30:00Z'),
    });
    expect((await readSignedCopy(source)).text).toContain(`Signed ${expectedTime}`);
  });
});
