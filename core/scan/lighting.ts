import { clamp, type Quad, scaleQuad, type Size } from './geometry';
import { createHomography, projectPoint } from './homography';
import {
  blurPlane,
  eraseStrokes,
  estimateQuantile,
  extractPlane,
  getPixelIndex,
  type Rgb,
  type RgbaImage,
} from './planes';

const PAPER_QUANTILE = 0.8;
/** Brightness relative to the paper, from that of a dark picture to that of a shadow. */
const SHADOW_RANGE = { picture: 0.25, paper: 0.4 };
/** The spread between channels relative to the paper, from that of a coloured fill to that of tinted light. */
const CAST_RANGE = { picture: 0.32, paper: 0.18 };

function straightenSample(sample: RgbaImage, corners: Quad, size: Size): RgbaImage {
  const homography = createHomography(size, scaleQuad(corners, sample));
  const data = new Uint8Array(size.width * size.height * 4);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const point = projectPoint(homography, { x: x + 0.5, y: y + 0.5 });
      const offset =
        4 *
        getPixelIndex(sample, {
          x: clamp(point.x, 0, sample.width - 1),
          y: clamp(point.y, 0, sample.height - 1),
        });
      for (let channel = 0; channel < 3; channel++)
        data[4 * (y * size.width + x) + channel] = sample.data[offset + channel] ?? 0;
    }
  }
  return { ...size, data };
}

function getPaperLikeness(value: number, { picture, paper }: typeof SHADOW_RANGE): number {
  return clamp((value - picture) / (paper - picture), 0, 1);
}

/**
 * The colour that blank paper has at each point of the page, as an image of `size`. Dividing the
 * page by it removes shadows and colour casts. Pictures and coloured fills get the page's overall
 * paper colour, so that they are not bleached.
 */
export function estimateLighting(sample: RgbaImage, corners: Quad, size: Size): RgbaImage {
  const page = straightenSample(sample, corners, size);
  function analyzeChannel(weights: Rgb) {
    const { values } = blurPlane(eraseStrokes(extractPlane(page, weights)));
    return { values, paperLevel: Math.max(1, estimateQuantile(values, PAPER_QUANTILE)) };
  }
  const channels = [
    analyzeChannel([1, 0, 0]),
    analyzeChannel([0, 1, 0]),
    analyzeChannel([0, 0, 1]),
  ];

  const data = new Uint8ClampedArray(page.data.length).fill(255);
  for (let index = 0; index < size.width * size.height; index++) {
    let brightness = 0;
    let minRatio = Infinity;
    for (const { values, paperLevel } of channels) {
      const ratio = Math.max(1, values[index] ?? 0) / paperLevel;
      brightness = Math.max(brightness, ratio);
      minRatio = Math.min(minRatio, ratio);
    }
    const cast = 1 - minRatio / brightness;
    const weight = getPaperLikeness(brightness, SHADOW_RANGE) * getPaperLikeness(cast, CAST_RANGE);
    channels.forEach(({ values, paperLevel }, channel) => {
      data[index * 4 + channel] = weight * (values[index] ?? 0) + (1 - weight) * paperLevel;
    });
  }
  return { ...size, data };
}
