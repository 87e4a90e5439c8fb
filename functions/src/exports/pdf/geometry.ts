import { Matrix } from '@libpdf/core';
import svgPath from 'svgpath';

import { formatNumbers } from './objects';

export interface Point {
  left: number;
  top: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {
  radius?: number;
}

const PATH_OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

/** The content stream operators of an SVG path that has no `H`, `V`, `Q` or `T` command. */
export function formatPath(path: string): string {
  const operations: string[] = [];
  svgPath(path)
    .abs()
    .unarc()
    .unshort()
    .iterate(([command, ...coordinates]) => {
      const operator = PATH_OPERATORS[command];
      if (!operator) throw new Error(`The path command "${command}" is not supported`);
      operations.push(`${formatNumbers(...coordinates)} ${operator}`);
    });
  return operations.join('\n');
}

export function createBoxPath({ left, top, width, height, radius = 0 }: Box): string {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const formatCorner = (x: number, y: number) =>
    radius > 0 ? `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}` : '';
  return [
    `M${left + radius} ${top}`,
    `l${innerWidth} 0${formatCorner(1, 1)}`,
    `l0 ${innerHeight}${formatCorner(-1, 1)}`,
    `l${-innerWidth} 0${formatCorner(-1, -1)}`,
    `l0 ${-innerHeight}${formatCorner(1, -1)}Z`,
  ].join('');
}

export function insetBox({ left, top, width, height }: Box, inset: number): Box {
  return {
    left: left + inset,
    top: top + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
}

/** Maps a space whose origin is the bottom left corner of `area`, as displayed under `rotation`, to `area`. */
export function getDisplayMatrix(area: { x: number; y: number } & Size, rotation: number): Matrix {
  const { x, y, width, height } = area;
  const rotatedMatrices: Record<number, Matrix> = {
    90: new Matrix(0, 1, -1, 0, x + width, y),
    180: new Matrix(-1, 0, 0, -1, x + width, y + height),
    270: new Matrix(0, -1, 1, 0, x, y + height),
  };
  return rotatedMatrices[rotation] ?? new Matrix(1, 0, 0, 1, x, y);
}
