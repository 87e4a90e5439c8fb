import { File, Paths } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { drawPage, encodeJpeg, readPixels, withImageFile } from './scanCanvas';
import { takePhoto } from './takePhoto';
import { deleteIfExists, writeTemporaryFile } from './temporaryFiles';
import { TiltTracker } from './TiltTracker';
import { withScreenAwake } from './withScreenAwake';
import { encodePage } from '../../../core/scan/encodePage';
import { limitSize, type Size } from '../../../core/scan/geometry';
import type { RenderPlan } from '../../../core/scan/renderPlan';
import { yieldToEvents } from '../../utils/yieldToEvents';
import {
  MAX_PHOTO_SIDE,
  type PageImage,
  PHOTO_QUALITY,
  PREVIEW_SIDE,
  type ScanPhoto,
  type ScanTools,
} from '../scanTools';

/** Android subsamples only by powers of two. This is half the side of a 48-megapixel photo. */
const MAX_DECODED_SIDE = 4000;
const PREVIEW_QUALITY = 0.8;

/**
 * The system's decoder reads HEIC, which Skia does not, and runs off the JS thread. expo-image has
 * it subsample, where ImageManipulator would first hold every pixel: 800 MB for 200 megapixels.
 */
function decodePhoto(uri: string): Promise<ImageRef> {
  return Image.loadAsync(uri, { maxWidth: MAX_DECODED_SIDE, maxHeight: MAX_DECODED_SIDE });
}

async function saveCopy(
  context: ImageManipulatorContext,
  size: Size,
  quality: number,
): Promise<string> {
  const image = await context.resize(size).renderAsync();
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return uri;
}

async function importPhoto(sourceUri: string, sampleSide: number): Promise<ScanPhoto> {
  const decoded = await decodePhoto(sourceUri);
  const context = ImageManipulator.manipulate(decoded);
  try {
    // This image's size is in pixels, and that of `decoded` in points.
    const upright = await context.renderAsync();
    const size = limitSize(upright, MAX_PHOTO_SIDE);
    upright.release();
    const uri = await saveCopy(context, size, PHOTO_QUALITY);
    const previewUri = await saveCopy(context, limitSize(size, PREVIEW_SIDE), PREVIEW_QUALITY);
    const sample = await withImageFile(previewUri, (preview) =>
      readPixels(preview, limitSize(size, sampleSide)),
    );
    return { ...size, uri, previewUri, sample };
  } finally {
    context.release();
    decoded.release();
    // `loadAsync` has no cache policy, and a photo of a document must not outlive its scan.
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  }
}

async function renderPage(photo: ScanPhoto, plan: RenderPlan): Promise<PageImage> {
  const page = await withImageFile(photo.uri, (image) => drawPage(image, plan));
  const { jpeg, thumbnail } = await encodePage(plan.size, async (size, quality) => {
    await yieldToEvents();
    return encodeJpeg(page, size, quality);
  }).finally(() => page.dispose());
  return {
    uri: writeTemporaryFile('page.jpg', jpeg).uri,
    thumbnailUri: writeTemporaryFile('thumbnail.jpg', thumbnail).uri,
  };
}

export const phoneScanTools: ScanTools = {
  takePhoto,
  TiltTracker: Platform.OS === 'android' ? TiltTracker : undefined,
  importPhoto: (sourceUri, sampleSide) => withScreenAwake(() => importPhoto(sourceUri, sampleSide)),
  renderPage: (photo, plan) => withScreenAwake(() => renderPage(photo, plan)),
  readImage: (uri) => new File(uri).bytes(),
  deleteImage(uri) {
    // A picker can return the library's own file in place of a copy in the cache.
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
  // A phone reports a missing camera when the camera view mounts.
  hasCamera: () => Promise.resolve(true),
  prepareCamera: () => Promise.resolve({ hasTorch: true }),
  openSettings,
};
