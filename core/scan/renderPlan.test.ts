import { expect, it } from 'vitest';

import { mapQuad, type Size, WHOLE_PHOTO } from './geometry';
import { projectPoint } from './homography';
import { createRenderPlan, type PageEdits } from './renderPlan';

const A4 = { width: 595.28, height: 841.89 };

function planPage(edits: Partial<PageEdits>, size: Size = { width: 3000, height: 4000 }) {
  const sample = { width: 1, height: 1, data: new Uint8Array(4) };
  return createRenderPlan(
    { ...size, sample },
    { corners: WHOLE_PHOTO, quarterTurns: 0, filter: 'original', ...edits },
  );
}

it('restores A4 at 200 dpi from a photo at a steep angle', () => {
  // A pinhole camera with a focal length of 3000 pixels, 1.2 page heights away and tilted by 45°.
  const corners = mapQuad(WHOLE_PHOTO, (corner) => {
    const x = (corner.x - 0.5) * (A4.width / A4.height);
    const y = (corner.y - 0.5) * Math.SQRT1_2;
    const depth = 1.2 - y;
    return { x: 0.5 + x / depth, y: 0.5 + (0.75 * y) / depth };
  });
  expect(planPage({ corners })).toMatchObject({
    layout: { sheet: A4, image: A4 },
    size: { width: 1654, height: 2339 },
  });
});

it('recognizes a Letter page', () => {
  expect(planPage({}, { width: 850, height: 1100 }).layout.sheet).toEqual({
    width: 612,
    height: 792,
  });
});

it('keeps the proportions of a receipt on an A4 sheet', () => {
  const { sheet, image } = planPage({}, { width: 1000, height: 3000 }).layout;
  expect(sheet).toEqual(A4);
  expect(image.height / image.width).toBeCloseTo(3);
});

it('does not enlarge a small photo', () => {
  expect(planPage({}, { width: 480, height: 640 }).size).toEqual({ width: 480, height: 640 });
});

it('puts the bottom left of the photo at the top left after a clockwise turn', () => {
  const { pageToPhoto } = planPage({ quarterTurns: 1 });
  expect(projectPoint(pageToPhoto, { x: 0, y: 0 })).toEqual({ x: 0, y: 4000 });
});
