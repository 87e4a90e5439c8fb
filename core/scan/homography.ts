import type { Point, Quad, Size } from './geometry';

/** A 3×3 perspective transform in row-major order. */
export type Homography = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

/** Maps a rectangle of `size` onto `quad` (Heckbert, "Fundamentals of Texture Mapping", 2.2.3). */
export function createHomography({ width, height }: Size, quad: Quad): Homography {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skew = { x: topLeft.x - bottomLeft.x - right.x, y: topLeft.y - bottomLeft.y - right.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const perspectiveX = (skew.x * bottom.y - bottom.x * skew.y) / determinant;
  const perspectiveY = (right.x * skew.y - skew.x * right.y) / determinant;
  return [
    (topRight.x * (1 + perspectiveX) - topLeft.x) / width,
    (bottomLeft.x * (1 + perspectiveY) - topLeft.x) / height,
    topLeft.x,
    (topRight.y * (1 + perspectiveX) - topLeft.y) / width,
    (bottomLeft.y * (1 + perspectiveY) - topLeft.y) / height,
    topLeft.y,
    perspectiveX / width,
    perspectiveY / height,
    1,
  ];
}

export function invertHomography([
  m11,
  m12,
  m13,
  m21,
  m22,
  m23,
  m31,
  m32,
  m33,
]: Homography): Homography {
  const determinant =
    m11 * (m22 * m33 - m23 * m32) - m12 * (m21 * m33 - m23 * m31) + m13 * (m21 * m32 - m22 * m31);
  return [
    (m22 * m33 - m23 * m32) / determinant,
    (m13 * m32 - m12 * m33) / determinant,
    (m12 * m23 - m13 * m22) / determinant,
    (m23 * m31 - m21 * m33) / determinant,
    (m11 * m33 - m13 * m31) / determinant,
    (m13 * m21 - m11 * m23) / determinant,
    (m21 * m32 - m22 * m31) / determinant,
    (m12 * m31 - m11 * m32) / determinant,
    (m11 * m22 - m12 * m21) / determinant,
  ];
}

export function projectPoint(matrix: Homography, { x, y }: Point): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}
