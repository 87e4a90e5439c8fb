import {
  blurPlane,
  eraseStrokes,
  estimateQuantile,
  extractPlane,
  type Plane,
  type Rgb,
  type RgbaImage,
} from './planes';

/** Channel weights in sixteenths, so that faint edges survive integer arithmetic. */
const LUMA_WEIGHTS: Rgb = [5, 8, 3];
const RED_BLUE_WEIGHTS: Rgb = [16, 0, -16];
const MIN_WHITE_LEVEL = 60 * 16;

/** A photo, split into the channels in which paper differs from what it lies on. */
export interface Scene {
  luma: Plane;
  /** `luma` without text and rules, whose edges would outnumber the page's own. */
  surfaceLuma: Plane;
  /** Red minus blue. It separates white paper from pale wood of the same brightness. */
  redBlueDifference: Plane;
  /** The luma of the brightest surfaces. Thresholds are fractions of it, so exposure does not matter. */
  whiteLevel: number;
}

export function analyzeScene(image: RgbaImage): Scene {
  const luma = extractPlane(image, LUMA_WEIGHTS);
  const surfaceLuma = eraseStrokes(luma);
  return {
    luma,
    surfaceLuma,
    redBlueDifference: blurPlane(extractPlane(image, RED_BLUE_WEIGHTS)),
    whiteLevel: Math.max(MIN_WHITE_LEVEL, estimateQuantile(surfaceLuma.values, 0.95)),
  };
}
