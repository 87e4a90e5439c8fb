import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PDF } from '@libpdf/core';
import { execa } from 'execa';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';

import type { Placement } from '../../core/schemas/signatureMark';
import { readPdf } from '../support/readPdf';

/** One pixel for each point. */
const COMPARISON_DPI = 72;
const QR_CODE_DPI = 120;
/** Of 255. A shifted origin changes the rounding of anti-aliased edges by less than this. */
const MAX_LEVEL_DIFFERENCE = 32;

interface Image {
  width: number;
  height: number;
  /** Three bytes for each pixel. */
  pixels: Buffer;
}

interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Without an output path, pdftoppm writes one PPM image after another. */
async function renderPages(filePath: string, dpi: number): Promise<Image[]> {
  const { stdout } = await execa('pdftoppm', ['-cropbox', '-r', String(dpi), filePath], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  const images: Image[] = [];
  let rest = Buffer.from(stdout);
  while (rest.length > 0) {
    const [header, ...size] = /^P6\n(\d+) (\d+)\n255\n/.exec(rest.toString('latin1', 0, 32));
    const [width, height] = size.map(Number);
    const end = header.length + 3 * width * height;
    images.push({ width, height, pixels: rest.subarray(header.length, end) });
    rest = rest.subarray(end);
  }
  return images;
}

async function extractPageTexts(filePath: string): Promise<string[]> {
  const { stdout } = await execa('pdftotext', ['-cropbox', filePath, '-']);
  return stdout.split('\f').map((text) => text.replace(/\s+/g, ' '));
}

/** The last row is left out: the page covers only a part of it, and the strip the rest. */
function listChangedPixels(original: Image, copy: Image) {
  const changedPixels = [];
  for (let offset = 0; offset < 3 * original.width * (original.height - 1); offset++) {
    if (Math.abs(original.pixels[offset] - copy.pixels[offset]) <= MAX_LEVEL_DIFFERENCE) continue;
    const index = Math.floor(offset / 3);
    changedPixels.push({ x: index % original.width, y: Math.floor(index / original.width) });
  }
  return changedPixels;
}

function isInArea({ x, y }: { x: number; y: number }, { left, top, right, bottom }: Area): boolean {
  return x >= left - 1 && x <= right + 1 && y >= top - 1 && y <= bottom + 1;
}

function toArea({ x, y, width, height }: Placement, page: { width: number; height: number }): Area {
  return {
    left: x * page.width,
    top: y * page.height,
    right: (x + width) * page.width,
    bottom: (y + height) * page.height,
  };
}

/**
 * Each page of original.pdf must look the same in signed-copy.pdf, except in the signer's box and in
 * fields that had no final appearance. It must name the signers, and have no editable field.
 */
export async function assertPagesReproduced(
  directory: string,
  signerNames: string[],
  placement: Placement,
): Promise<void> {
  const originalPath = path.join(directory, 'original.pdf');
  const copyPath = path.join(directory, 'signed-copy.pdf');
  const originalBytes = await readFile(originalPath);
  const [originalImages, copyImages, texts, original, copy] = await Promise.all([
    renderPages(originalPath, COMPARISON_DPI),
    renderPages(copyPath, COMPARISON_DPI),
    extractPageTexts(copyPath),
    readPdf(originalBytes),
    readPdf(await readFile(copyPath)),
  ]);
  const needsAppearances = (await PDF.load(originalBytes)).getForm()?.properties.needAppearances;
  assert.match(texts[originalImages.length], /Certificate of signing/);

  for (const [index, originalImage] of originalImages.entries()) {
    const label = `Page ${index + 1}`;
    const page = original.pages[index];
    assert.equal(copyImages[index].width, originalImage.width, `${label} has another width`);
    assert(copyImages[index].height > originalImage.height, `${label} has no strip`);
    assert(texts[index].includes(`by ${signerNames.join(', ')}`), `${label} names no signers`);
    assert(
      copy.pages[index].annotations.every(
        ({ subtype, readOnly }) => subtype !== 'Widget' || readOnly,
      ),
      `${label} has an editable field`,
    );

    const changedPixels = listChangedPixels(originalImage, copyImages[index]);
    const markedAreas = page.annotations
      .filter(
        ({ subtype, hasAppearance }) =>
          subtype === 'Widget' && (needsAppearances || !hasAppearance),
      )
      .map(({ area }) => area);
    if (placement.page === index + 1) {
      const box = toArea(placement, page);
      assert(
        changedPixels.some((pixel) => isInArea(pixel, box)),
        `${label} has an empty box`,
      );
      markedAreas.push(box);
    }
    const strayPixels = changedPixels.filter(
      (pixel) => !markedAreas.some((area) => isInArea(pixel, area)),
    );
    assert(
      strayPixels.length === 0,
      `${label} differs in ${strayPixels.length} samples, first at ${JSON.stringify(strayPixels[0])}`,
    );
  }
}

/** `filePath` is a certificate of one page. */
export async function assertQrCodeShowsAddress(filePath: string): Promise<void> {
  const [{ width, height, pixels }] = await renderPages(filePath, QR_CODE_DPI);
  const rgba = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .ensureAlpha()
    .raw()
    .toBuffer();
  const [text] = await extractPageTexts(filePath);
  const [address] = /http\S+\/check-copy/.exec(text) ?? ['no address'];
  assert.equal(decodeQrCode(new Uint8ClampedArray(rgba), width, height)?.data, address);
}
