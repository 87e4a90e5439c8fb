import type { Point, Size } from './geometry';

export interface RgbaImage extends Size {
  /** Four bytes a pixel, row by row. */
  data: Uint8Array | Uint8ClampedArray;
}

/** One channel of an image. Integers, which an interpreter handles much faster than floats. */
export interface Plane extends Size {
  values: Int16Array;
}

export type Rgb = readonly [number, number, number];
type Kernel = 'blur' | 'max' | 'min';

/** The weighted sum of the red, green and blue channels. */
export function extractPlane({ width, height, data }: RgbaImage, [red, green, blue]: Rgb): Plane {
  const values = new Int16Array(width * height);
  for (let index = 0, offset = 0; index < width * height; index++, offset += 4) {
    values[index] =
      red * (data[offset] ?? 0) + green * (data[offset + 1] ?? 0) + blue * (data[offset + 2] ?? 0);
  }
  return { width, height, values };
}

/** The index of the pixel that holds `point`, or -1 outside the image. */
export function getPixelIndex({ width, height }: Size, { x, y }: Point): number {
  if (x < 0 || y < 0 || x >= width || y >= height) return -1;
  return Math.floor(y) * width + Math.floor(x);
}

/** The kernels are inline, because a callback for each pixel costs more than its arithmetic. */
function filterRowsAndTranspose({ width, height, values }: Plane, kernel: Kernel): Plane {
  const output = new Int16Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = values.subarray(y * width, (y + 1) * width);
    let center = row[0] ?? 0;
    let left = center;
    let farLeft = center;
    let right = row[1] ?? center;
    for (let x = 0, index = y; x < width; x++, index += height) {
      const farRight = x + 2 < width ? (row[x + 2] ?? 0) : right;
      if (kernel === 'blur') output[index] = (left + 2 * center + right) >> 2;
      else if (kernel === 'max') output[index] = Math.max(farLeft, left, center, right, farRight);
      else output[index] = Math.min(farLeft, left, center, right, farRight);
      farLeft = left;
      left = center;
      center = right;
      right = farRight;
    }
  }
  return { width: height, height: width, values: output };
}

/** Applies a separable 5×5 filter. */
function filterPlane(plane: Plane, kernel: Kernel): Plane {
  return filterRowsAndTranspose(filterRowsAndTranspose(plane, kernel), kernel);
}

export function blurPlane(plane: Plane): Plane {
  return filterPlane(plane, 'blur');
}

/** Morphological closing: erases dark strokes up to 4 pixels wide, and leaves wider shapes' edges. */
export function eraseStrokes(plane: Plane): Plane {
  return filterPlane(filterPlane(plane, 'max'), 'min');
}

const MAX_QUANTILE_SAMPLES = 2000;

/** The approximate value below which `fraction` of `values` lie. */
export function estimateQuantile(values: ArrayLike<number>, fraction: number): number {
  const sampleCount = Math.min(values.length, MAX_QUANTILE_SAMPLES);
  const samples = new Float32Array(sampleCount).map(
    (_, index) => values[Math.floor((index * values.length) / sampleCount)] ?? 0,
  );
  return samples.sort()[Math.floor(fraction * (sampleCount - 1))] ?? 0;
}
