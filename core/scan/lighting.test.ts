import { expect, it } from 'vitest';

import { WHOLE_PHOTO } from './geometry';
import { estimateLighting } from './lighting';

const SIZE = { width: 100, height: 10 };
const PAPER = [220, 210, 190];

/** The lighting at the middle of a vertical band of `color` on paper. */
function estimateBand(color: number[], bandWidth: number): number[] {
  const pixels = Array.from({ length: SIZE.width * SIZE.height }, (_, index) => {
    const isInBand = Math.abs((index % SIZE.width) - 50) < bandWidth / 2;
    return [...(isInBand ? color : PAPER), 255];
  });
  const { data } = estimateLighting(
    { ...SIZE, data: new Uint8Array(pixels.flat()) },
    WHOLE_PHOTO,
    SIZE,
  );
  return [...data.subarray(50 * 4, 50 * 4 + 3)];
}

it('treats a shadow as lighting', () => {
  expect(estimateBand([110, 105, 100], 30)).toEqual([110, 105, 100]);
});

it.each([
  { content: 'a gray stroke', color: [110, 105, 100], bandWidth: 4 },
  { content: 'a colored fill', color: [60, 90, 180], bandWidth: 30 },
  { content: 'a dark picture', color: [30, 30, 30], bandWidth: 30 },
])('does not treat $content as lighting', ({ color, bandWidth }) => {
  expect(estimateBand(color, bandWidth)).toEqual(PAPER);
});
