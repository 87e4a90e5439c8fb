import type { EdgeMap, EdgePixel } from './edges';
import { getDistance, listSides, type Point, scaleQuad, type Size, WHOLE_PHOTO } from './geometry';
import { createLine, findLines, getLinePoint, isAligned, type Line } from './lines';
import { getPixelIndex } from './planes';

/** Paper is seldom flat, so its edge may lie this many pixels to either side of a line. */
const SEARCH_OFFSETS = [0, -1, 1, -2, 2];
const FULL_CONTRAST = 0.12;
const FAINT_EDGE_WEIGHT = 0.5;
/** Paper is usually lighter than its surroundings; a laptop, a picture or a block of text is darker. */
const DARK_INSIDE_WEIGHT = 0.36;

/** A directed line that may bound the page, which would lie on its right. */
export interface Border extends Line {
  /** True for a side of the photo, which bounds a page that runs out of the frame. */
  isFrame: boolean;
  /** Prefix sums by position: the number of pixels with an edge. */
  coverageSums: number[];
  /** Prefix sums by position: the contrast of those edges. */
  contrastSums: number[];
  /** Prefix sums by position: how much those edges look like the edge of paper, from 0 to 1 each. */
  evidenceSums: number[];
}

export function sumRange(prefixSums: number[], start: number, end: number): number {
  const total = prefixSums[prefixSums.length - 1] ?? 0;
  const startSum = start < 0 ? 0 : (prefixSums[Math.round(start)] ?? total);
  const endSum = end < 0 ? 0 : (prefixSums[Math.round(end)] ?? total);
  return endSum - startSum;
}

function findEdgePixel(
  edges: EdgeMap,
  line: Line,
  position: number,
  offsets: number[],
): EdgePixel | null {
  for (const offset of offsets) {
    const index = getPixelIndex(edges, getLinePoint(line, position, offset));
    if (index < 0) break;
    const pixel = edges.pixels.get(index);
    if (pixel && isAligned(pixel, line.direction)) return pixel;
  }
  return null;
}

/** At each step from `start` to `end`, the first edge pixel at one of `offsets` to the right. */
export function traceEdge(
  edges: EdgeMap,
  start: Point,
  end: Point,
  offsets: number[],
): (EdgePixel | null)[] {
  const line = createLine(start, end);
  const length = Math.round(getDistance(start, end));
  return Array.from({ length }, (_, position) =>
    findEdgePixel(edges, line, position + 0.5, offsets),
  );
}

function getEvidence({ normal, contrast, lumaChange }: EdgePixel, { direction }: Line): number {
  const inwardLumaChange = lumaChange * (direction.x * normal.y - direction.y * normal.x);
  if (inwardLumaChange < -contrast / 2) return DARK_INSIDE_WEIGHT;
  return FAINT_EDGE_WEIGHT + (1 - FAINT_EDGE_WEIGHT) * Math.min(1, contrast / FULL_CONTRAST);
}

function createBorder(line: Line, trace: (EdgePixel | null)[]): Border {
  function accumulateTrace(getValue: (pixel: EdgePixel) => number): number[] {
    const sums = [0];
    let sum = 0;
    for (const pixel of trace) {
      if (pixel) sum += getValue(pixel);
      sums.push(sum);
    }
    return sums;
  }
  return {
    ...line,
    isFrame: false,
    coverageSums: accumulateTrace(() => 1),
    contrastSums: accumulateTrace(({ contrast }) => contrast),
    evidenceSums: accumulateTrace((pixel) => getEvidence(pixel, line)),
  };
}

function listFrameBorders(size: Size): Border[] {
  return listSides(scaleQuad(WHOLE_PHOTO, size)).map(([start, end]) => ({
    ...createBorder(createLine(start, end), []),
    isFrame: true,
  }));
}

/** Each line of the photo in both directions, and the photo's own four sides. */
export function findBorders(edges: EdgeMap): Border[] {
  const radius = Math.hypot(edges.width, edges.height) / 2;
  const lineBorders = findLines(edges).flatMap((line) => {
    const { origin, direction } = line;
    const centerPosition =
      (edges.width / 2 - origin.x) * direction.x + (edges.height / 2 - origin.y) * direction.y;
    const start = getLinePoint(line, centerPosition - radius);
    const end = getLinePoint(line, centerPosition + radius);
    const trace = traceEdge(edges, start, end, SEARCH_OFFSETS);
    return [
      createBorder(createLine(start, end), trace),
      createBorder(createLine(end, start), [...trace].reverse()),
    ];
  });
  return [...lineBorders, ...listFrameBorders(edges)];
}
