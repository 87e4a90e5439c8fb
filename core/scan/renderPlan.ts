import {
  getCentroid,
  getDistance,
  isWholePhoto,
  limitSize,
  listSides,
  mapQuad,
  type Quad,
  rotateQuad,
  scaleQuad,
  type Size,
} from './geometry';
import { createHomography, type Homography } from './homography';
import { estimateLighting } from './lighting';
import { getPageLayout, type PageLayout } from './paper';
import type { RgbaImage } from './planes';

export const SCAN_FILTERS = ['color', 'document', 'original'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

/** The two points are fractions of the paper's brightness that become black and white. */
const TONES = {
  color: { blackPoint: 0.3, whitePoint: 0.95, isGray: false },
  document: { blackPoint: 0.5, whitePoint: 0.93, isGray: true },
};
/** At 200 dpi, 9-point type is 25 pixels high. */
const PIXELS_PER_POINT = 200 / 72;
/** At this scale, ink up to about 12 mm wide is told from shadow. */
const LIGHTING_SIDE = 100;
/** A crop is shrunk by this factor, about a millimetre a side, so that no sliver of the desk shows. */
const TRIM_SCALE = 0.992;

/** A layer over the whole page, in a blend mode of the W3C compositing specification. */
export interface BlendLayer {
  mode: 'color-dodge' | 'color-burn' | 'saturation';
  /** An image that is stretched over the page, or a CSS colour, which takes a third of the time. */
  fill: RgbaImage | string;
}

/** What a device's graphics library draws: the photo through `pageToPhoto`, then each of `layers`. */
export interface RenderPlan {
  /** In pixels. */
  size: Size;
  pageToPhoto: Homography;
  layers: BlendLayer[];
  layout: PageLayout;
}

export interface PageEdits {
  /** Fractions of the photo's size. */
  corners: Quad;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  filter: ScanFilter;
}

function formatGray(brightness: number): string {
  const level = Math.round(255 * brightness);
  return `rgb(${level}, ${level}, ${level})`;
}

function createLayers(
  lighting: RgbaImage,
  { blackPoint, whitePoint, isGray }: typeof TONES.color,
): BlendLayer[] {
  // Dodging with a layer divides by its inverse, and burning moves the black point.
  const data = lighting.data.map((level, offset) =>
    offset % 4 === 3 ? 255 : 255 - level * whitePoint,
  );
  const layers: BlendLayer[] = [{ mode: 'color-dodge', fill: { ...lighting, data } }];
  if (isGray) layers.push({ mode: 'saturation', fill: formatGray(0.5) });
  layers.push({ mode: 'color-burn', fill: formatGray(1 - blackPoint) });
  return layers;
}

function trimCorners(corners: Quad): Quad {
  if (isWholePhoto(corners)) return corners;
  const center = getCentroid(corners);
  return mapQuad(corners, ({ x, y }) => ({
    x: center.x + (x - center.x) * TRIM_SCALE,
    y: center.y + (y - center.y) * TRIM_SCALE,
  }));
}

export function createRenderPlan(
  photo: Size & { sample: RgbaImage },
  edits: PageEdits,
): RenderPlan {
  const corners = rotateQuad(trimCorners(edits.corners), edits.quarterTurns);
  const pixelCorners = scaleQuad(corners, photo);
  const layout = getPageLayout(corners, photo);
  // The page gets no more pixels than the photo holds of it.
  const size = limitSize(
    {
      width: layout.image.width * PIXELS_PER_POINT,
      height: layout.image.height * PIXELS_PER_POINT,
    },
    Math.max(...listSides(pixelCorners).map(([start, end]) => getDistance(start, end))),
  );
  const layers =
    edits.filter === 'original'
      ? []
      : createLayers(
          estimateLighting(photo.sample, corners, limitSize(size, LIGHTING_SIDE)),
          TONES[edits.filter],
        );
  return { size, pageToPhoto: createHomography(size, pixelCorners), layers, layout };
}
