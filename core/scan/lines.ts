import type { EdgeMap, EdgePixel } from './edges';
import { getCentroid, getDistance, type Point } from './geometry';
import { getPixelIndex } from './planes';

const MIN_SEGMENT_PIXELS = 10;
const MAX_LINE_COUNT = 40;
/** The mean distance in pixels within which a segment continues a line. */
const MERGE_DISTANCE = 1.5;
/** The sine of the largest angle between an edge pixel and the line that it belongs to. */
const MAX_MISALIGNMENT = Math.sin((20 * Math.PI) / 180);

export interface Line {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

export function createLine(start: Point, end: Point): Line {
  const length = getDistance(start, end);
  return {
    origin: start,
    direction: { x: (end.x - start.x) / length, y: (end.y - start.y) / length },
  };
}

/** The point `position` along the line and `offset` to the right of it. */
export function getLinePoint({ origin, direction }: Line, position: number, offset = 0): Point {
  return {
    x: origin.x + direction.x * position - direction.y * offset,
    y: origin.y + direction.y * position + direction.x * offset,
  };
}

/** The sine of the clockwise angle from `first` to `second`. */
export function getTurn(first: Line, second: Line): number {
  return first.direction.x * second.direction.y - first.direction.y * second.direction.x;
}

/** The distance of `point` to the right of the line. */
export function getOffset({ origin, direction }: Line, point: Point): number {
  return direction.x * (point.y - origin.y) - direction.y * (point.x - origin.x);
}

/** The position along `line` at which `other` crosses it. */
export function getCrossingPosition(line: Line, other: Line): number {
  return getOffset(other, line.origin) / getTurn(line, other);
}

export function isAligned({ normal }: EdgePixel, direction: Point): boolean {
  return Math.abs(normal.x * direction.x + normal.y * direction.y) < MAX_MISALIGNMENT;
}

/** Total least squares. */
export function fitLine(points: Point[]): Line {
  const origin = getCentroid(points);
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - origin.x) * (y - origin.y);
    varianceDifference += (x - origin.x) ** 2 - (y - origin.y) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { origin, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}

/** Collects the connected pixels that run the same way as `seed`, and removes them from `unvisited`. */
function growSegment(seed: EdgePixel, unvisited: EdgeMap): EdgePixel[] {
  const { width, pixels } = unvisited;
  const neighborSteps = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const normalSum = { ...seed.normal };
  const segment = [seed];
  pixels.delete(getPixelIndex(unvisited, seed));

  for (const pixel of segment) {
    const index = getPixelIndex(unvisited, pixel);
    const length = Math.hypot(normalSum.x, normalSum.y);
    const direction = { x: -normalSum.y / length, y: normalSum.x / length };
    for (const step of neighborSteps) {
      const neighbor = pixels.get(index + step);
      if (!neighbor || !isAligned(neighbor, direction)) continue;
      // The normal flips where the background changes from darker than the page to lighter.
      const sign = Math.sign(neighbor.normal.x * normalSum.x + neighbor.normal.y * normalSum.y);
      normalSum.x += sign * neighbor.normal.x;
      normalSum.y += sign * neighbor.normal.y;
      pixels.delete(index + step);
      segment.push(neighbor);
    }
  }
  return segment;
}

/** Longest and strongest first. The root lets a long faint edge outrank a short sharp one. */
function sortBySalience(groups: EdgePixel[][]): EdgePixel[][] {
  return groups
    .map((group) => ({
      group,
      salience: group.reduce((sum, { contrast }) => sum + Math.sqrt(contrast), 0),
    }))
    .sort((first, second) => second.salience - first.salience)
    .map(({ group }) => group);
}

function findSegments(edges: EdgeMap): EdgePixel[][] {
  const unvisited = { ...edges, pixels: new Map(edges.pixels) };
  const segments: EdgePixel[][] = [];
  for (const seed of unvisited.pixels.values()) {
    const segment = growSegment(seed, unvisited);
    if (segment.length >= MIN_SEGMENT_PIXELS) segments.push(segment);
  }
  return sortBySalience(segments);
}

function continuesLine(segment: EdgePixel[], line: Line): boolean {
  let remainingDistance = MERGE_DISTANCE * segment.length;
  return segment.every((pixel) => {
    remainingDistance -= Math.abs(getOffset(line, pixel));
    return remainingDistance > 0;
  });
}

/** The most salient straight lines. Segments are joined across gaps, such as a finger on the edge. */
export function findLines(edges: EdgeMap): Line[] {
  const groups: { line: Line; pixels: EdgePixel[] }[] = [];
  for (const segment of findSegments(edges)) {
    const group = groups.find(({ line }) => continuesLine(segment, line));
    if (group) {
      group.pixels.push(...segment);
      group.line = fitLine(group.pixels);
    } else if (groups.length < MAX_LINE_COUNT) {
      groups.push({ line: fitLine(segment), pixels: segment });
    }
  }
  return groups.map(({ line }) => line);
}
