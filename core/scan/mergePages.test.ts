import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { encodePage } from './encodePage';
import type { Size } from './geometry';
import { mergePages } from './mergePages';
import { createSeededBytes } from '../../tests/support/pdfs';
import { LIMITS } from '../limits';

const PORTRAIT = { width: 612, height: 792 };
const LANDSCAPE = { width: 792, height: 612 };

function encodeNoise({ width, height }: Size, quality: number): Promise<Buffer> {
  return sharp(createSeededBytes(width * height, 'noise'), { raw: { width, height, channels: 1 } })
    .jpeg({ quality: Math.round(100 * quality) })
    .toBuffer();
}

function createPage(sheet: Size, jpeg: Uint8Array) {
  return { layout: { sheet, image: sheet }, readJpeg: () => Promise.resolve(jpeg) };
}

it('gives each page its sheet, in order', async () => {
  const jpeg = await encodeNoise({ width: 8, height: 8 }, 0.5);
  const pdf = await PDFDocument.load(
    await mergePages([createPage(LANDSCAPE, jpeg), createPage(PORTRAIT, jpeg)]),
  );
  expect(pdf.getPages().map((page) => page.getSize())).toEqual([LANDSCAPE, PORTRAIT]);
});

it('embeds a JPEG that is a view into a larger buffer', async () => {
  const jpeg = await encodeNoise({ width: 8, height: 8 }, 0.5);
  const view = new Uint8Array([0, 0, 0, ...jpeg]).subarray(3);
  expect(Buffer.from(await mergePages([createPage(PORTRAIT, view)])).includes(jpeg)).toBe(true);
});

it('keeps a full scan of incompressible pages under the file limit', async () => {
  const { jpeg } = await encodePage({ width: 1654, height: 2339 }, encodeNoise);
  const pdf = await mergePages(
    Array.from({ length: LIMITS.scanPages }, () => createPage(PORTRAIT, jpeg)),
  );
  expect(pdf.byteLength).toBeLessThan(LIMITS.fileBytes);
});
