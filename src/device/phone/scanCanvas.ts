import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Size } from '../../../core/scan/geometry';
import { invertHomography } from '../../../core/scan/homography';
import type { RgbaImage } from '../../../core/scan/planes';
import type { BlendLayer, RenderPlan } from '../../../core/scan/renderPlan';
import { FIXED_COLORS } from '../../constants/theme';
import type { Bytes } from '../fileAccess';

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
const BLEND_MODES: Record<BlendLayer['mode'], BlendMode> = {
  'color-dodge': BlendMode.ColorDodge,
  'color-burn': BlendMode.ColorBurn,
  saturation: BlendMode.Saturation,
};

/** Frees a Skia object after `consume`, and not at the next collection. Skia's factories fail with null. */
function withSkiaObject<Resource extends { dispose(): void }, Result>(
  resource: Resource | null,
  consume: (resource: Resource) => Result,
): Result {
  if (!resource) throw new Error('Skia could not decode an image or allocate a surface');
  try {
    return consume(resource);
  } finally {
    resource.dispose();
  }
}

export async function withImageFile<Result>(
  uri: string,
  consume: (image: SkImage) => Result,
): Promise<Result> {
  return withSkiaObject(await Skia.Data.fromURI(uri), (data) =>
    withSkiaObject(Skia.Image.MakeImageFromEncoded(data), consume),
  );
}

/**
 * Runs `draw` on a white raster surface. A GPU surface would stay blank, with no error, whenever an
 * iOS app is in the background. The caller disposes of the image.
 */
function renderImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  return withSkiaObject(Skia.Surface.Make(width, height), (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(FIXED_COLORS.paper));
    draw(canvas);
    return surface.makeImageSnapshot();
  });
}

function drawScaled(
  canvas: SkCanvas,
  image: SkImage,
  { width, height }: Size,
  blendMode = BlendMode.SrcOver,
): void {
  const paint = Skia.Paint();
  paint.setBlendMode(blendMode);
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const target = Skia.XYWHRect(0, 0, width, height);
  canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.Nearest, paint);
}

function resizeImage(image: SkImage, size: Size): SkImage {
  return renderImage(size, (canvas) => drawScaled(canvas, image, size));
}

export function readPixels(image: SkImage, size: Size): RgbaImage {
  const pixels = withSkiaObject(resizeImage(image, size), (resized) =>
    resized.readPixels(0, 0, { ...size, ...RGBA_FORMAT }),
  );
  if (!pixels) throw new Error(`Skia could not read ${size.width}×${size.height} pixels`);
  return { ...size, data: new Uint8Array(pixels) };
}

export function encodeJpeg(image: SkImage, size: Size, quality: number): Bytes {
  const encodeImage = (source: SkImage) =>
    source.encodeToBytes(ImageFormat.JPEG, Math.round(100 * quality)) as Bytes;
  const hasSize = image.width() === size.width && image.height() === size.height;
  return hasSize ? encodeImage(image) : withSkiaObject(resizeImage(image, size), encodeImage);
}

function drawLayer(canvas: SkCanvas, { mode, fill }: BlendLayer, size: Size): void {
  if (typeof fill === 'string') return canvas.drawColor(Skia.Color(fill), BLEND_MODES[mode]);
  const { width, height } = fill;
  const data = Skia.Data.fromBytes(new Uint8Array(fill.data));
  withSkiaObject(
    Skia.Image.MakeImage({ width, height, ...RGBA_FORMAT }, data, 4 * width),
    (image) => drawScaled(canvas, image, size, BLEND_MODES[mode]),
  );
}

/** The caller disposes of the image. */
export function drawPage(photo: SkImage, { size, pageToPhoto, layers }: RenderPlan): SkImage {
  return renderImage(size, (canvas) => {
    canvas.save();
    canvas.concat(Skia.Matrix(invertHomography(pageToPhoto)));
    canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.None);
    canvas.restore();
    for (const layer of layers) drawLayer(canvas, layer, size);
  });
}
