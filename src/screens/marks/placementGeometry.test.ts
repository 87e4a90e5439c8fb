import { expect, it } from 'vitest';

import {
  createPlacement,
  getDefaultSize,
  movePlacement,
  resizePlacement,
  scalePlacement,
} from './placementGeometry';

const BOX = { page: 2, x: 0.5, y: 0.5, width: 0.3, height: 0.1 };

it('centres a new box on the tap', () => {
  expect(createPlacement(2, { x: 0.65, y: 0.55 }, BOX)).toEqual(BOX);
});

it('keeps the box of a tap in the corner on the page', () => {
  expect(createPlacement(2, { x: 1, y: 0 }, BOX)).toEqual({ ...BOX, x: 0.7, y: 0 });
});

it('gives a new box the same size on paper in both orientations', () => {
  const portrait = getDefaultSize({ width: 600, height: 800 });
  const landscape = getDefaultSize({ width: 800, height: 600 });
  expect(landscape.width * 800).toBeCloseTo(portrait.width * 600);
  expect(landscape.height * 600).toBeCloseTo(portrait.height * 800);
});

it("stops a moved box at the page's edges, with its size", () => {
  expect(movePlacement(BOX, { x: -2, y: 2 })).toEqual({ ...BOX, x: 0, y: 0.9 });
});

it("stops a resized box at the page's edges, in its position", () => {
  expect(resizePlacement(BOX, { x: 2, y: 2 })).toEqual({ ...BOX, width: 0.5, height: 0.5 });
});

it('keeps a minimum size when the corner is dragged past the opposite one', () => {
  expect(resizePlacement(BOX, { x: -2, y: -2 })).toEqual({ ...BOX, width: 0.1, height: 0.025 });
});

it('scales a box up to the whole page at most', () => {
  expect(scalePlacement(BOX, 20)).toEqual({ page: 2, x: 0, y: 0, width: 1, height: 1 });
});
