import { clamp, listSides, mapQuad, type Point, type Quad } from './geometry';
import { createLine, getOffset } from './lines';

/** A corner keeps this fraction of the photo between itself and the two sides that it is not on. */
const MIN_CLEARANCE = 0.05;

export function clampToPhoto({ x, y }: Point): Point {
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** Moves one corner within the photo. Returns `corners` if the move would fold or collapse the crop. */
export function moveCorner(corners: Quad, cornerIndex: number, target: Point): Quad {
  const moved = mapQuad(corners, (corner, index) =>
    index === cornerIndex ? clampToPhoto(target) : corner,
  );
  const isValid = listSides(moved).every(([start, end]) =>
    moved.every(
      (corner) =>
        corner === start ||
        corner === end ||
        getOffset(createLine(start, end), corner) >= MIN_CLEARANCE,
    ),
  );
  return isValid ? moved : corners;
}
