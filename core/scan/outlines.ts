import type { Border } from './borders';
import { getArea, type Quad, type Size } from './geometry';
import { buildSideGraph, type Corner, type Side } from './sides';

const MIN_AREA_FRACTION = 0.06;
const MAX_FRAME_SIDES = 2;

export interface Outline {
  corners: Quad;
  /** Roughly the length of paper edge on the outline, less the length that speaks against it. */
  score: number;
  /** False if the photo's frame stands in for a side. */
  isClosed: boolean;
}

/** A line whose two neighbours both run on past it lies across the page: a shadow, a fold or a banner. */
function crossesPage(previous: Side, side: Side, next: Side): boolean {
  if (side.isFrame || (previous.isFrame && next.isFrame)) return false;
  return previous.overrunsEnd && next.overrunsStart;
}

function createOutline(sides: [Side, Side, Side, Side], { width, height }: Size): Outline | null {
  const [first, second, third, fourth] = sides;
  if (
    crossesPage(fourth, first, second) ||
    crossesPage(first, second, third) ||
    crossesPage(second, third, fourth) ||
    crossesPage(third, fourth, first)
  )
    return null;
  const score = first.score + second.score + third.score + fourth.score;
  const frameSideCount = sides.filter(({ isFrame }) => isFrame).length;
  if (score <= 0 || frameSideCount > MAX_FRAME_SIDES) return null;
  const corners: Quad = [first.start, second.start, third.start, fourth.start];
  if (getArea(corners) < MIN_AREA_FRACTION * width * height) return null;
  return { corners, score, isClosed: frameSideCount === 0 };
}

/** Every quadrilateral that the borders enclose, best first: the cycles of four in the side graph. */
export function findOutlines(borders: Border[], size: Size): Outline[] {
  const graph = buildSideGraph(borders, size);
  const outlines: Outline[] = [];
  graph.forEach((firstSides, first) => {
    // A cycle is visited once, from the corner with the lowest border index.
    const isVisited = (corner: Corner) => corner.nextBorderIndex < first.nextBorderIndex;
    firstSides.forEach((firstSide, second) => {
      if (isVisited(second)) return;
      graph.get(second)?.forEach((secondSide, third) => {
        if (isVisited(third)) return;
        graph.get(third)?.forEach((thirdSide, fourth) => {
          const fourthSide = graph.get(fourth)?.get(first);
          if (!fourthSide || isVisited(fourth)) return;
          const outline = createOutline([firstSide, secondSide, thirdSide, fourthSide], size);
          if (outline) outlines.push(outline);
        });
      });
    });
  });
  return outlines.sort((first, second) => second.score - first.score);
}
