import type { Point, Size } from '../../../core/scan/geometry';
import { type Homography, projectPoint } from '../../../core/scan/homography';
import type { RgbaImage } from '../../../core/scan/planes';
import type { RenderPlan } from '../../../core/scan/renderPlan';
import { FIXED_COLORS } from '../../constants/theme';
import type { Bytes } from '../fileAccess';

/** Over a tile of this size, an affine transform is within a fraction of a pixel of the perspective. */
const TILE_SIZE = 32;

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

export function encodeJpeg(source: CanvasImageSource, size: Size, quality: number): Promise<Bytes> {
  return withCanvas(size, async (context) => {
    drawScaled(context, source);
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  });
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

/** A 2D canvas has no perspective transform, and WebGL may be missing, so the page is drawn in tiles. */
export async function drawPage(
  context: Context,
  photo: ImageBitmap,
  { size, pageToPhoto, layers }: RenderPlan,
): Promise<void> {
  for (let top = 0; top < size.height; top += TILE_SIZE) {
    for (let left = 0; left < size.width; left += TILE_SIZE) {
      context.save();
      context.beginPath();
      context.rect(left, top, TILE_SIZE, TILE_SIZE);
      context.clip();
      context.setTransform(
        getTileTransform(pageToPhoto, { x: left + TILE_SIZE / 2, y: top + TILE_SIZE / 2 }),
      );
      context.drawImage(photo, 0, 0);
      context.restore();
    }
  }
  for (const { mode, image } of layers) {
    const layer = await createImageBitmap(
      new ImageData(new Uint8ClampedArray(image.data), image.width),
    );
    context.globalCompositeOperation = mode;
    context.drawImage(layer, 0, 0, size.width, size.height);
    layer.close();
  }
}
