import type { Point, Size } from './geometry';
import { blurPlane, type Plane } from './planes';
import type { Scene } from './scene';

const MIN_CONTRAST = 0.016;

export interface EdgePixel extends Point {
  /** The unit vector across the edge. */
  normal: Point;
  /** The change across the edge in the channel that changes most, as a fraction of white. */
  contrast: number;
  /** The change of luma along `normal`, as a fraction of white. */
  lumaChange: number;
}

export interface EdgeMap extends Size {
  /** Keyed by pixel index. */
  pixels: Map<number, EdgePixel>;
}

/** For each pixel, the gradient of the plane that changes most there. */
function computeGradients(planes: Plane[], { width, height }: Size) {
  const gradientsX = new Int32Array(width * height);
  const gradientsY = new Int32Array(width * height);
  const energies = new Int32Array(width * height);
  for (const { values } of planes) {
    for (let y = 1; y < height - 1; y++) {
      for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
        const gradientX = (values[index + 1] ?? 0) - (values[index - 1] ?? 0);
        const gradientY = (values[index + width] ?? 0) - (values[index - width] ?? 0);
        const energy = gradientX * gradientX + gradientY * gradientY;
        if (energy <= (energies[index] ?? 0)) continue;
        gradientsX[index] = gradientX;
        gradientsY[index] = gradientY;
        energies[index] = energy;
      }
    }
  }
  return { gradientsX, gradientsY, energies };
}

/** Finds the boundaries between surfaces, thinned to one pixel by non-maximum suppression. */
export function findEdges({ surfaceLuma, redBlueDifference, whiteLevel }: Scene): EdgeMap {
  const luma = blurPlane(surfaceLuma);
  const { width, height, values } = luma;
  const { gradientsX, gradientsY, energies } = computeGradients([luma, redBlueDifference], luma);
  const minEnergy = (MIN_CONTRAST * whiteLevel) ** 2;
  const pixels = new Map<number, EdgePixel>();

  energies.forEach((energy, index) => {
    if (energy < minEnergy) return;
    const magnitude = Math.sqrt(energy);
    const normal = {
      x: (gradientsX[index] ?? 0) / magnitude,
      y: (gradientsY[index] ?? 0) / magnitude,
    };
    const step = Math.round(normal.y) * width + Math.round(normal.x);
    if (energy < (energies[index + step] ?? 0) || energy <= (energies[index - step] ?? 0)) return;
    pixels.set(index, {
      x: (index % width) + 0.5,
      y: Math.floor(index / width) + 0.5,
      normal,
      contrast: magnitude / whiteLevel,
      lumaChange: ((values[index + step] ?? 0) - (values[index - step] ?? 0)) / whiteLevel,
    });
  });
  return { width, height, pixels };
}
