import { describe, expect, it } from 'vitest';

import {
  computeLayout,
  findCurrentPage,
  findDetailRegion,
  listNearPages,
  scaleRectangle,
  toOffset,
  toPosition,
  zoomViewport,
} from './pageLayout';

const VIEWPORT = { left: 0, top: 0, width: 400, height: 700, zoom: 1 };

function createLayout(pageCount: number, aspectRatio = Math.SQRT2, width = VIEWPORT.width) {
  return computeLayout(Array<number>(pageCount).fill(aspectRatio), width);
}

describe('the page layout', () => {
  it('fits portrait and landscape pages to the same width', () => {
    expect(computeLayout([1.5, 0.5], 400).pages).toMatchObject([
      { width: 384, height: 576 },
      { width: 384, height: 192 },
    ]);
  });

  it('keeps the reading position when the phone is rotated', () => {
    const [portrait, landscape] = [createLayout(20), createLayout(20, Math.SQRT2, 800)];
    const position = toPosition(portrait, portrait.pages[11].top);
    expect(toOffset(landscape, position)).toBeCloseTo(landscape.pages[11].top, 0);
  });

  it('lists only the pages around the viewport', () => {
    const layout = createLayout(2000);
    const pages = listNearPages(layout, { ...VIEWPORT, top: toOffset(layout, 1000.5) });
    expect(pages.map(({ pageNumber }) => pageNumber)).toEqual([999, 1000, 1001, 1002, 1003]);
  });

  it('makes every short page current at some scroll offset', () => {
    const layout = createLayout(5, 0.5);
    const pageNumbers = Array.from({ length: layout.height - VIEWPORT.height + 1 }, (_, top) =>
      findCurrentPage(layout, { ...VIEWPORT, top }),
    );
    expect([...new Set(pageNumbers)]).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('zooming', () => {
  const layout = createLayout(3);
  const origin = { x: 100, y: 300 };

  it('stops at 5×, with the same content under the fingers', () => {
    const zoomed = zoomViewport(layout, VIEWPORT, { factor: 9, origin });
    expect(zoomed).toMatchObject({ zoom: 5, left: 400, top: 1200 });
  });

  it('out fits the width again, wherever the fingers are', () => {
    const zoomed = { ...VIEWPORT, zoom: 3, left: 800 };
    expect(zoomViewport(layout, zoomed, { factor: 0.1, origin })).toEqual(VIEWPORT);
  });

  it('about the centre keeps the same pages mounted', () => {
    const zoomed = zoomViewport(layout, VIEWPORT, { factor: 4, origin: { x: 200, y: 350 } });
    expect(listNearPages(layout, zoomed)).toEqual(listNearPages(layout, VIEWPORT));
  });

  it('draws in detail only the surroundings of the viewport', () => {
    const viewport = { ...VIEWPORT, left: 600, top: 1000 };
    const regions = layout.pages.map((page) => findDetailRegion(scaleRectangle(page, 5), viewport));
    expect(regions).toEqual([{ left: 384, top: 768, width: 768, height: 1024 }, null, null]);
  });
});
