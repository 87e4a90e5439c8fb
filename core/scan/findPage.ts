import { findBorders, traceEdge } from './borders';
import { type EdgeMap, findEdges } from './edges';
import {
  getArea,
  getDistance,
  listSides,
  type Point,
  type Quad,
  rotateQuad,
  scaleQuad,
  type Size,
} from './geometry';
import { createLine, fitLine, getCrossingPosition, getLinePoint, type Line } from './lines';
import { findOutlines, type Outline } from './outlines';
import { estimateQuantile, type RgbaImage } from './planes';
import { cutsOffPrint, findPrint, measureContent, type PrintCell } from './print';
import { analyzeScene, type Scene } from './scene';

/** The longer side of the copy that `findPage` takes. Its distances in pixels assume this scale. */
export const SAMPLE_SIDE = 300;

const SHORTLIST_LENGTH = 30;
/** Added to each share of `measureContent`, so that a blank page can still win by its edges. */
const BASE_SHARE = 0.4;
/** The score per pixel of perimeter below which an outline is a guess. */
const MIN_CONFIDENCE = 0.3;
/** A closed outline this clear and this large is a sheet, even on a surface that looks like print. */
const CERTAIN_CONFIDENCE = 0.6;
const CERTAIN_AREA_FRACTION = 0.2;
/** The search reaches further outwards, where the edge of a folded page leaves the straight line. */
const REFINEMENT_OFFSETS = [0, -1, 1, -2, 2, -3, -4, -5, -6, -7, -8, -9, -10];
/** An edge this much fainter than the rest of its side is the grain of the desk. */
const MIN_RELATIVE_CONTRAST = 0.25;

function selectBestOutline(
  outlines: Outline[],
  scene: Scene,
  print: PrintCell[],
): Outline | undefined {
  const ranked = outlines.slice(0, SHORTLIST_LENGTH).map((outline) => {
    const { printShare, paperShare } = measureContent(outline.corners, scene, print);
    const contentWeight = (BASE_SHARE + printShare) * (BASE_SHARE + paperShare);
    return { outline, rank: outline.score * contentWeight };
  });
  return ranked.sort((first, second) => second.rank - first.rank)[0]?.outline;
}

function getConfidence({ corners, score }: Outline): number {
  return score / listSides(corners).reduce((sum, [start, end]) => sum + getDistance(start, end), 0);
}

function isCertain(outline: Outline, { width, height }: Size): boolean {
  return (
    outline.isClosed &&
    getConfidence(outline) >= CERTAIN_CONFIDENCE &&
    getArea(outline.corners) >= CERTAIN_AREA_FRACTION * width * height
  );
}

/** Fits each side again to the edge between its corners, without what lies further along its line. */
function refineCorners([first, second, third, fourth]: Quad, edges: EdgeMap): Quad {
  function fitSide(start: Point, end: Point): Line {
    const trace = traceEdge(edges, start, end, REFINEMENT_OFFSETS);
    const candidates = trace.filter((pixel) => pixel !== null);
    const medianContrast = estimateQuantile(
      candidates.map(({ contrast }) => contrast),
      0.5,
    );
    const pixels = candidates.filter(
      ({ contrast }) => contrast > MIN_RELATIVE_CONTRAST * medianContrast,
    );
    return pixels.length > trace.length / 2 ? fitLine(pixels) : createLine(start, end);
  }
  const intersect = (line: Line, other: Line) =>
    getLinePoint(line, getCrossingPosition(line, other));
  const top = fitSide(first, second);
  const right = fitSide(second, third);
  const bottom = fitSide(third, fourth);
  const left = fitSide(fourth, first);
  return [
    intersect(left, top),
    intersect(top, right),
    intersect(right, bottom),
    intersect(bottom, left),
  ];
}

/** Starts the quad at the side that points most nearly to the right. */
function orientUpright(corners: Quad): Quad {
  const getRightwardness = ([start, end]: Quad) => createLine(start, end).direction.x;
  return [1, 2, 3]
    .map((quarterTurns) => rotateQuad(corners, quarterTurns))
    .reduce(
      (best, quad) => (getRightwardness(quad) > getRightwardness(best) ? quad : best),
      corners,
    );
}

/**
 * The corners of the page in `sample`, as fractions of its size, or null when unsure.
 * Edges are joined into lines, the lines enclose outlines, and the outline that looks most like
 * paper and holds the print wins. A corner that the photo cuts off lies outside 0..1.
 */
export function findPage(sample: RgbaImage): Quad | null {
  const scene = analyzeScene(sample);
  const edges = findEdges(scene);
  const print = findPrint(scene);
  const outline = selectBestOutline(findOutlines(findBorders(edges), sample), scene, print);
  if (!outline || getConfidence(outline) < MIN_CONFIDENCE) return null;
  const corners = refineCorners(orientUpright(outline.corners), edges);
  if (!isCertain(outline, sample) && cutsOffPrint(corners, scene, print)) return null;
  return scaleQuad(corners, { width: 1 / sample.width, height: 1 / sample.height });
}
