import { MAX_ZOOM, MIN_ZOOM } from '../../pdfRenderer';

/** Beyond this width, lines of text are too long to read. */
const MAX_PAGE_WIDTH = 1000;
const GAP_FRACTION = 0.02;
/** A detail region snaps to this grid, so that a short scroll needs no new drawing. */
const DETAIL_GRID_SIZE = 128;

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The visible part of the zoomed column, in CSS pixels. */
export interface Viewport extends Rectangle {
  zoom: number;
}

export interface PageFrame extends Rectangle {
  pageNumber: number;
}

/** The column of pages at zoom 1, in CSS pixels. Each page has `gap` above it. */
export interface PageLayout {
  width: number;
  height: number;
  gap: number;
  pages: PageFrame[];
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Fits each page to `columnWidth` by itself, so a landscape page does not shrink the others. */
export function computeLayout(aspectRatios: number[], columnWidth: number): PageLayout {
  const gap = Math.round(columnWidth * GAP_FRACTION);
  const width = Math.min(columnWidth - 2 * gap, MAX_PAGE_WIDTH);
  const left = Math.round((columnWidth - width) / 2);
  let nextTop = gap;
  const pages = aspectRatios.map((aspectRatio, index) => {
    const height = Math.max(1, Math.round(width * aspectRatio));
    const page = { pageNumber: index + 1, left, top: nextTop, width, height };
    nextTop += height + gap;
    return page;
  });
  return { width: columnWidth, height: nextTop, gap, pages };
}

/** A position survives a change of layout. Its integer part is a page number: 2.5 is halfway down page 2. */
export function toPosition({ pages, gap }: PageLayout, offset: number): number {
  const page = pages.findLast(({ top }) => top - gap <= offset);
  return page ? page.pageNumber + (offset - page.top + gap) / (page.height + gap) : 1;
}

export function toOffset({ pages, gap, height }: PageLayout, position: number): number {
  const page = pages[Math.floor(position) - 1];
  return page ? page.top - gap + (position % 1) * (page.height + gap) : height;
}

/** The page at the viewport's centre. Near either end that line moves outward, to reach every page. */
export function findCurrentPage(layout: PageLayout, { top, height, zoom }: Viewport): number {
  const distanceToStart = clampValue(top, 0, height / 2);
  const distanceToEnd = clampValue(layout.height * zoom - height - top, 0, height / 2);
  const lineFraction = distanceToStart / (distanceToStart + distanceToEnd || 1);
  const position = toPosition(layout, (top + height * lineFraction) / zoom);
  return Math.min(Math.floor(position), layout.pages.length);
}

/** The pages of three screens around the centre, at zoom 1. So zooming in discards no drawn page. */
export function listNearPages({ pages }: PageLayout, { top, height, zoom }: Viewport) {
  const center = (top + height / 2) / zoom;
  const start = center - 1.5 * height;
  const end = center + 1.5 * height;
  return pages.filter((page) => page.top < end && page.top + page.height > start);
}

export function scaleRectangle({ left, top, width, height }: Rectangle, factor: number): Rectangle {
  return { left: left * factor, top: top * factor, width: width * factor, height: height * factor };
}

function expandToGrid(start: number, length: number, limit: number): [number, number] {
  const gridStart = (Math.floor(start / DETAIL_GRID_SIZE) - 1) * DETAIL_GRID_SIZE;
  const gridEnd = (Math.ceil((start + length) / DETAIL_GRID_SIZE) + 1) * DETAIL_GRID_SIZE;
  return [clampValue(gridStart, 0, limit), clampValue(gridEnd, 0, limit)];
}

/** The part of a zoomed page in and around the viewport, relative to `frame`; null if there is none. */
export function findDetailRegion(frame: Rectangle, viewport: Rectangle): Rectangle | null {
  const [left, right] = expandToGrid(viewport.left - frame.left, viewport.width, frame.width);
  const [top, bottom] = expandToGrid(viewport.top - frame.top, viewport.height, frame.height);
  if (left === right || top === bottom) return null;
  return { left, top, width: right - left, height: bottom - top };
}

export interface ZoomStep {
  factor: number;
  /** The content under `origin` ends up under `destination`. Both are relative to the viewport. */
  origin: Point;
  destination?: Point;
}

export function zoomViewport(layout: PageLayout, viewport: Viewport, step: ZoomStep): Viewport {
  const { factor, origin, destination = origin } = step;
  const zoom = clampValue(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const left = ((viewport.left + origin.x) * zoom) / viewport.zoom - destination.x;
  const top = ((viewport.top + origin.y) * zoom) / viewport.zoom - destination.y;
  return {
    ...viewport,
    zoom,
    left: clampValue(left, 0, layout.width * zoom - viewport.width),
    top: clampValue(top, 0, layout.height * zoom - viewport.height),
  };
}
