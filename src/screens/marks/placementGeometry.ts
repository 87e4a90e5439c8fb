import { clamp, type Point, type Size } from '../../../core/scan/geometry';
import type { Placement } from '../../../core/schemas/signatureMark';

// Every point and offset here is in fractions of the page, like a placement.

const MIN_SIZE: Size = { width: 0.1, height: 0.025 };
/** A new box in fractions of the page's shorter side, which is 63 by 21 mm on A4. */
const DEFAULT_SIZE: Size = { width: 0.3, height: 0.1 };

function roundFraction(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

function fitOnPage(placement: Placement): Placement {
  const width = roundFraction(clamp(placement.width, MIN_SIZE.width, 1));
  const height = roundFraction(clamp(placement.height, MIN_SIZE.height, 1));
  const x = roundFraction(clamp(placement.x, 0, 1 - width));
  const y = roundFraction(clamp(placement.y, 0, 1 - height));
  return { page: placement.page, x, y, width, height };
}

export function getDefaultSize(pageSize: Size): Size {
  const shorterSide = Math.min(pageSize.width, pageSize.height);
  return {
    width: (DEFAULT_SIZE.width * shorterSide) / pageSize.width,
    height: (DEFAULT_SIZE.height * shorterSide) / pageSize.height,
  };
}

export function createPlacement(page: number, center: Point, { width, height }: Size): Placement {
  return fitOnPage({ page, x: center.x - width / 2, y: center.y - height / 2, width, height });
}

export function movePlacement(placement: Placement, offset: Point): Placement {
  return fitOnPage({ ...placement, x: placement.x + offset.x, y: placement.y + offset.y });
}

/** Moves the bottom right corner, and keeps the top left one. */
export function resizePlacement(placement: Placement, offset: Point): Placement {
  return fitOnPage({
    ...placement,
    width: Math.min(placement.width + offset.x, 1 - placement.x),
    height: Math.min(placement.height + offset.y, 1 - placement.y),
  });
}

export function scalePlacement(placement: Placement, factor: number): Placement {
  const { width, height } = placement;
  return fitOnPage({ ...placement, width: width * factor, height: height * factor });
}

export function isPointInPlacement({ x, y, width, height }: Placement, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The position and size of a box on a page that is drawn at `pageSize`. */
export function toBoxStyle({ x, y, width, height }: Placement, pageSize: Size) {
  return {
    left: x * pageSize.width,
    top: y * pageSize.height,
    width: width * pageSize.width,
    height: height * pageSize.height,
  };
}
