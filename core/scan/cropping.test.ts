import { expect, it } from 'vitest';

import { moveCorner } from './cropping';
import { WHOLE_PHOTO } from './geometry';

it('stops a corner at the side of the photo', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: -0.3, y: 0.2 })).toEqual([
    { x: 0, y: 0.2 },
    ...WHOLE_PHOTO.slice(1),
  ]);
});

it.each([
  { result: 'concave', target: { x: 0.8, y: 0.8 } },
  { result: 'a triangle', target: { x: 1, y: 0 } },
])('refuses a move that makes the crop $result', ({ target }) => {
  expect(moveCorner(WHOLE_PHOTO, 0, target)).toBe(WHOLE_PHOTO);
});
