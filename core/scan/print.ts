import {
  containsPoint,
  getCentroid,
  getDistance,
  listSides,
  type Point,
  type Quad,
} from './geometry';
import { createLine, getLinePoint, getOffset } from './lines';
import { estimateQuantile, getPixelIndex } from './planes';
import type { Scene } from './scene';

const CELL_SIZE = 8;
/** A stroke is at most this fraction of the luma of the surface around it. */
const MAX_STROKE_LUMA = 0.88;
const MIN_STROKE_PIXELS = 8;
/** Paper in a shadow keeps at least this fraction of its luma. */
const MIN_SHADOW_LUMA = 0.45;
const MAX_RED_BLUE_DEVIATION = 0.12;
/** A margin is sampled this many pixels inside each side, at these fractions of its length. */
const MARGIN_OFFSET = 3;
const MARGIN_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
/** The band outside an outline, in pixels, in which print may belong to the same page. */
const BAND_START = CELL_SIZE / 2 + 2;
const BAND_END = 60;
/** Across one cell, the luma of paper varies by less than this ratio. */
const MIN_EVENNESS = 0.8;
/** Fewer cells than this may be texture, so they count for less than the print of a page. */
const TYPICAL_CELL_COUNT = 30;
const MAX_CUT_OFF_CELLS = 4;

interface Surface {
  luma: number;
  /** Relative to the luma, so that a shadow leaves it unchanged. */
  redBlueDifference: number;
}

/** A small square of the photo with dark strokes on a light, even surface. */
export type PrintCell = Point & Surface;

function getSurface({ surfaceLuma, redBlueDifference }: Scene, point: Point): Surface {
  const index = getPixelIndex(redBlueDifference, point);
  const luma = surfaceLuma.values[index] ?? 0;
  return { luma, redBlueDifference: (redBlueDifference.values[index] ?? 0) / Math.max(1, luma) };
}

/** The surface behind the print inside `corners`, or at the centre of a blank page. */
function measurePaper(corners: Quad, scene: Scene, print: PrintCell[]) {
  const cells = print.filter((cell) => containsPoint(corners, cell));
  const surfaces = [getSurface(scene, getCentroid(corners)), ...cells];
  const lumas = surfaces.map(({ luma }) => luma);
  const redBlueDifferences = surfaces.map(({ redBlueDifference }) => redBlueDifference);
  const paper = {
    luma: estimateQuantile(lumas, 0.5),
    redBlueDifference: estimateQuantile(redBlueDifferences, 0.5),
  };
  return { paper, cellCount: cells.length };
}

function isEven(luma: number, otherLuma: number): boolean {
  return luma > MIN_EVENNESS * otherLuma && otherLuma > MIN_EVENNESS * luma;
}

function matchesPaper({ luma, redBlueDifference }: Surface, paper: Surface): boolean {
  return (
    luma > MIN_SHADOW_LUMA * paper.luma &&
    Math.abs(redBlueDifference - paper.redBlueDifference) < MAX_RED_BLUE_DEVIATION
  );
}

function hasPrint({ luma, surfaceLuma, whiteLevel }: Scene, left: number, top: number): boolean {
  const cornerLuma = surfaceLuma.values[top * luma.width + left] ?? 0;
  if (cornerLuma < MIN_SHADOW_LUMA * whiteLevel) return false;
  let strokePixelCount = 0;
  for (let y = top; y < top + CELL_SIZE; y++) {
    for (let index = y * luma.width + left, end = index + CELL_SIZE; index < end; index++) {
      const surface = surfaceLuma.values[index] ?? 0;
      if (!isEven(surface, cornerLuma)) return false;
      if ((luma.values[index] ?? 0) < MAX_STROKE_LUMA * surface) strokePixelCount++;
    }
  }
  return strokePixelCount >= MIN_STROKE_PIXELS;
}

export function findPrint(scene: Scene): PrintCell[] {
  const cells: PrintCell[] = [];
  for (let top = 0; top + CELL_SIZE <= scene.luma.height; top += CELL_SIZE) {
    for (let left = 0; left + CELL_SIZE <= scene.luma.width; left += CELL_SIZE) {
      if (!hasPrint(scene, left, top)) continue;
      const center = { x: left + CELL_SIZE / 2, y: top + CELL_SIZE / 2 };
      cells.push({ ...center, ...getSurface(scene, center) });
    }
  }
  return cells;
}

/**
 * `printShare` is the fraction of the photo's print that lies inside `corners`.
 * `paperShare` is the fraction of the margin in the colour of the paper behind that print. It is
 * low for the outline of a table or a folder that the page lies on.
 */
export function measureContent(corners: Quad, scene: Scene, print: PrintCell[]) {
  const { paper, cellCount } = measurePaper(corners, scene, print);
  const margin = listSides(corners).flatMap(([start, end]) =>
    MARGIN_FRACTIONS.map((fraction) =>
      getLinePoint(createLine(start, end), fraction * getDistance(start, end), MARGIN_OFFSET),
    ),
  );
  const paperPoints = margin.filter((point) => matchesPaper(getSurface(scene, point), paper));
  return {
    printShare: cellCount / Math.max(TYPICAL_CELL_COUNT, print.length),
    paperShare: paperPoints.length / margin.length,
  };
}

/** Whether most of the print lies outside `corners`, or some does nearby on the same kind of paper. */
export function cutsOffPrint(corners: Quad, scene: Scene, print: PrintCell[]): boolean {
  const { paper, cellCount } = measurePaper(corners, scene, print);
  if (cellCount < print.length / 2) return true;
  const sides = listSides(corners).map(([start, end]) => createLine(start, end));
  const cutOffCells = print.filter((cell) => {
    const distance = Math.max(...sides.map((side) => -getOffset(side, cell)));
    return distance > BAND_START && distance < BAND_END && matchesPaper(cell, paper);
  });
  return cutOffCells.length > MAX_CUT_OFF_CELLS;
}
