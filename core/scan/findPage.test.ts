import sharp from 'sharp';
import { expect, it } from 'vitest';

import { findPage } from './findPage';
import { getDistance, mapQuad, WHOLE_PHOTO } from './geometry';
import { getOverlap } from '../../bench/scan/overlap';
import { readSample } from '../../bench/scan/readSample';
import { createPhoto } from '../../tests/support/photos';

const DESK = '<rect width="300" height="400" fill="#a87"/>';
const SHEET = '<rect x="60" y="60" width="180" height="280" fill="#eee"/>';
const SHEET_CORNERS = mapQuad(WHOLE_PHOTO, ({ x, y }) => ({ x: 0.2 + 0.6 * x, y: 0.15 + 0.7 * y }));

async function findPageInDrawing(shapes: string) {
  const svg = Buffer.from(`<svg width="300" height="400">${shapes}</svg>`);
  return findPage(await readSample(await sharp(svg).png().toBuffer()));
}

it.each(['dark-desk', 'shadow', 'pale-desk', 'steep-angle', 'finger'] as const)(
  'finds each corner, from the top left, in a photo of kind %s',
  async (kind) => {
    const { jpeg, corners: expected } = await createPhoto(kind);
    const actual = findPage(await readSample(jpeg)) ?? WHOLE_PHOTO;
    const errors = actual.map((corner, index) => getDistance(corner, expected[index]));
    expect(Math.max(...errors)).toBeLessThan(0.01);
  },
);

it('is unsure when the page fills the photo and a shadow crosses it', async () => {
  const { jpeg } = await createPhoto('close-up');
  expect(findPage(await readSample(jpeg))).toBeNull();
});

it('is unsure when the photo holds no page', async () => {
  expect(await findPageInDrawing(DESK)).toBeNull();
});

it('is unsure about a light box with print around it', async () => {
  const form = '<rect width="300" height="400" fill="#bbb"/>';
  const print = '<path d="M150 20V380" stroke="#333" stroke-width="260" stroke-dasharray="2 6"/>';
  const box = '<rect x="80" y="150" width="140" height="100" fill="#fff"/>';
  expect(await findPageInDrawing(form + box)).not.toBeNull();
  expect(await findPageInDrawing(form + print + box)).toBeNull();
});

it('keeps a dark letterhead that spans the page', async () => {
  const letterhead = '<rect x="60" y="60" width="180" height="45" fill="#235"/>';
  const corners = await findPageInDrawing(DESK + SHEET + letterhead);
  expect(getOverlap(corners ?? WHOLE_PHOTO, SHEET_CORNERS)).toBeGreaterThan(0.97);
});

it('prefers the page to the dark folder that it lies on', async () => {
  const folder = '<rect x="20" y="20" width="260" height="360" fill="#222"/>';
  const corners = await findPageInDrawing(DESK + folder + SHEET);
  expect(getOverlap(corners ?? WHOLE_PHOTO, SHEET_CORNERS)).toBeGreaterThan(0.97);
});

it('accepts a sample of one pixel', () => {
  expect(findPage({ width: 1, height: 1, data: new Uint8Array(4) })).toBeNull();
});
