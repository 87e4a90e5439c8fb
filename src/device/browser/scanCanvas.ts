import { clamp, type Point, type Size } from '../../../core/scan/geometry';
import { type Homography, projectPoint } from '../../../core/scan/homography';
import type { RgbaImage } from '../../../core/scan/planes';
import type { BlendLayer, RenderPlan } from '../../../core/scan/renderPlan';
import { FIXED_COLORS } from '../../constants/theme';
import type { Bytes } from '../fileAccess';

/** How far, in pixels, a tile's affine transform may depart from the perspective. */
const MAX_TILE_ERROR = 0.2;
const TILE_SIZES = { min: 32, max: 256 };

type Context = OffscreenCanvasRenderingContext2D;

/** Runs `draw` on a white canvas, whose pixels are freed afterwards and not at the next collection. */
export async function withCanvas<Result>(
  { width, height }: Size,
  draw: (context: Context) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`Could not create a canvas of ${width}×${height} pixels`);
  context.fillStyle = FIXED_COLORS.paper;
  context.fillRect(0, 0, width, height);
  try {
    return await draw(context);
  } finally {
    canvas.width = 0;
  }
}

function drawScaled(context: Context, source: CanvasImageSource): void {
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, 0, 0, context.canvas.width, context.canvas.height);
}

export function readPixels(source: CanvasImageSource, size: Size): Promise<RgbaImage> {
  return withCanvas(size, (context) => {
    drawScaled(context, source);
    return { ...size, data: context.getImageData(0, 0, size.width, size.height).data };
  });
}

async function encodeCanvas(canvas: OffscreenCanvas, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export function encodeJpeg(source: OffscreenCanvas, size: Size, quality: number): Promise<Bytes> {
  if (source.width === size.width && source.height === size.height)
    return encodeCanvas(source, quality);
  return withCanvas(size, (context) => {
    drawScaled(context, source);
    return encodeCanvas(context.canvas, quality);
  });
}

/** A tile's error grows with the square of its size, and with the relative change of depth per pixel. */
function getTileSize({ size, pageToPhoto }: RenderPlan): number {
  const [slopeX, slopeY] = [pageToPhoto[6], pageToPhoto[7]];
  const minDepth =
    pageToPhoto[8] + Math.min(0, slopeX * size.width) + Math.min(0, slopeY * size.height);
  const radius = Math.sqrt((MAX_TILE_ERROR * minDepth) / (Math.abs(slopeX) + Math.abs(slopeY)));
  // The radius is NaN for corners that are not convex.
  return clamp(Math.floor(2 * radius) || 0, TILE_SIZES.min, TILE_SIZES.max);
}

/** The affine transform from the photo to the page that matches the perspective at `center` of the page. */
function getTileTransform(pageToPhoto: Homography, center: Point): DOMMatrix {
  const { x, y } = projectPoint(pageToPhoto, center);
  const right = projectPoint(pageToPhoto, { x: center.x + 1, y: center.y });
  const below = projectPoint(pageToPhoto, { x: center.x, y: center.y + 1 });
  return new DOMMatrix([right.x - x, right.y - y, below.x - x, below.y - y, x, y])
    .translateSelf(-center.x, -center.y)
    .invertSelf();
}

/** A 2D canvas has no perspective transform, and WebGL may be missing, so the photo is drawn in tiles. */
function drawPhoto(context: Context, photo: ImageBitmap, plan: RenderPlan): void {
  const tileSize = getTileSize(plan);
  for (let top = 0; top < plan.size.height; top += tileSize) {
    for (let left = 0; left < plan.size.width; left += tileSize) {
      context.save();
      context.beginPath();
      context.rect(left, top, tileSize, tileSize);
      context.clip();
      context.setTransform(
        getTileTransform(plan.pageToPhoto, { x: left + tileSize / 2, y: top + tileSize / 2 }),
      );
      context.drawImage(photo, 0, 0);
      context.restore();
    }
  }
}

async function drawLayer(context: Context, { mode, fill }: BlendLayer): Promise<void> {
  const { width, height } = context.canvas;
  context.globalCompositeOperation = mode;
  if (typeof fill === 'string') {
    context.fillStyle = fill;
    return context.fillRect(0, 0, width, height);
  }
  const image = await createImageBitmap(
    new ImageData(new Uint8ClampedArray(fill.data), fill.width),
  );
  context.drawImage(image, 0, 0, width, height);
  image.close();
}

export async function drawPage(
  context: Context,
  photo: ImageBitmap,
  plan: RenderPlan,
): Promise<void> {
  drawPhoto(context, photo, plan);
  for (const layer of plan.layers) await drawLayer(context, layer);
}
