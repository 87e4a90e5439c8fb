export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Four corners, clockwise on screen: top left, top right, bottom right, bottom left. */
export type Quad = readonly [Point, Point, Point, Point];

/** The corners of any photo, as fractions of its width and height. */
export const WHOLE_PHOTO: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Compares by value, because a restored scan's corners come from JSON. */
export function isWholePhoto(corners: Quad): boolean {
  return WHOLE_PHOTO.every(({ x, y }, index) => corners[index]?.x === x && corners[index].y === y);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Positive if `point` is on the right of the way from `start` to `end`, with y pointing down. */
export function getCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

export function mapQuad(quad: Quad, transform: (corner: Point, index: number) => Point): Quad {
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** Renames the corners, so that the content turns clockwise when the quad is straightened. */
export function rotateQuad(quad: Quad, quarterTurns: number): Quad {
  if (quarterTurns === 0) return quad;
  return rotateQuad([quad[3], quad[0], quad[1], quad[2]], quarterTurns - 1);
}

export function listSides(polygon: readonly Point[]): [Point, Point][] {
  return polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length] ?? start]);
}

export function getArea(polygon: readonly Point[]): number {
  return listSides(polygon).reduce(
    (sum, [start, end]) => sum + (start.x * end.y - end.x * start.y) / 2,
    0,
  );
}

export function getCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** `quad` must be convex. A point on its outline counts as inside. */
export function containsPoint(quad: Quad, point: Point): boolean {
  return (
    getCrossProduct(quad[0], quad[1], point) >= 0 &&
    getCrossProduct(quad[1], quad[2], point) >= 0 &&
    getCrossProduct(quad[2], quad[3], point) >= 0 &&
    getCrossProduct(quad[3], quad[0], point) >= 0
  );
}

/** The largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** `size` in whole pixels, scaled down if its longer side exceeds `maxSide`. */
export function limitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
