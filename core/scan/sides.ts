import { type Border, sumRange } from './borders';
import type { Point, Size } from './geometry';
import { getCrossingPosition, getLinePoint, getTurn } from './lines';

/** In perspective, a page's corners still measure between 45 and 135 degrees. */
const MIN_TURN = Math.SQRT1_2;
/** How far outside the photo a corner may lie, as a fraction of the photo's size. */
const CORNER_MARGIN = 0.12;
const MIN_SIDE_LENGTH = 24;
const MIN_SIDE_COVERAGE = 0.45;
/** The costs of one pixel of a side without an edge, and of one on the frame. */
const GAP_COST = 1;
const FRAME_COST = 0.3;
/** The cost of an edge that runs on past its corner. */
const OVERRUN_COST = 30;
/** The stretch past a corner, in pixels, in which the edge of a page must have ended. */
const OVERRUN_START = 3;
const OVERRUN_END = 12;
const MIN_OVERRUN = 0.6;
/** An edge counts in full from this fraction of its side's contrast. The grain of a desk is fainter. */
const OVERRUN_CONTRAST = 0.5;

/** A clockwise turn from one border onto the next. */
export interface Corner {
  point: Point;
  nextBorder: Border;
  nextBorderIndex: number;
  /** The position on the border that ends here. */
  endPosition: number;
  /** The position on `nextBorder`. */
  startPosition: number;
}

export interface Side {
  start: Point;
  score: number;
  isFrame: boolean;
  /** Whether the edge runs on before the side's first corner, and after its last. */
  overrunsStart: boolean;
  overrunsEnd: boolean;
}

function listCorners(border: Border, borders: Border[], { width, height }: Size): Corner[] {
  const corners: Corner[] = [];
  borders.forEach((nextBorder, nextBorderIndex) => {
    if (getTurn(border, nextBorder) < MIN_TURN) return;
    const endPosition = getCrossingPosition(border, nextBorder);
    const point = getLinePoint(border, endPosition);
    const eccentricity = Math.max(
      Math.abs(point.x / width - 0.5),
      Math.abs(point.y / height - 0.5),
    );
    if (eccentricity > 0.5 + CORNER_MARGIN) return;
    const startPosition = getCrossingPosition(nextBorder, border);
    corners.push({ point, nextBorder, nextBorderIndex, endPosition, startPosition });
  });
  return corners;
}

/** How clearly, from 0 to 1, the edge of a side with `sideContrast` runs on from `position`. */
function measureOverrun(
  { coverageSums, contrastSums }: Border,
  position: number,
  sideContrast: number,
): number {
  const length = OVERRUN_END - OVERRUN_START;
  const coverage = sumRange(coverageSums, position, position + length);
  const contrast = sumRange(contrastSums, position, position + length);
  return Math.min(coverage, contrast / (OVERRUN_CONTRAST * sideContrast)) / length;
}

/** Returns null if the stretch between the two corners cannot be a side of a page. */
function measureSide(
  { point, nextBorder, startPosition }: Corner,
  { endPosition }: Corner,
): Side | null {
  const length = endPosition - startPosition;
  if (length < MIN_SIDE_LENGTH) return null;
  const { isFrame, coverageSums, contrastSums, evidenceSums } = nextBorder;
  if (isFrame)
    return {
      start: point,
      score: -FRAME_COST * length,
      isFrame,
      overrunsStart: true,
      overrunsEnd: true,
    };

  const coverage = sumRange(coverageSums, startPosition, endPosition);
  if (coverage < MIN_SIDE_COVERAGE * length) return null;
  const evidence = sumRange(evidenceSums, startPosition, endPosition);
  const contrast = sumRange(contrastSums, startPosition, endPosition) / coverage;
  const startOverrun = measureOverrun(nextBorder, startPosition - OVERRUN_END, contrast);
  const endOverrun = measureOverrun(nextBorder, endPosition + OVERRUN_START, contrast);
  return {
    start: point,
    score: evidence - GAP_COST * (length - coverage) - OVERRUN_COST * (startOverrun + endOverrun),
    isFrame,
    overrunsStart: startOverrun > MIN_OVERRUN,
    overrunsEnd: endOverrun > MIN_OVERRUN,
  };
}

/** For each corner, the plausible sides that start there, keyed by the corner at which they end. */
export function buildSideGraph(borders: Border[], size: Size) {
  const cornersByBorder = borders.map((border) => listCorners(border, borders, size));
  const graph = new Map<Corner, Map<Corner, Side>>();
  for (const start of cornersByBorder.flat()) {
    const sides = new Map<Corner, Side>();
    for (const end of cornersByBorder[start.nextBorderIndex] ?? []) {
      const side = measureSide(start, end);
      if (side) sides.set(end, side);
    }
    graph.set(start, sides);
  }
  return graph;
}
