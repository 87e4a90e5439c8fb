import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';

import { writeTemporaryFile } from './fileAccess';
import { drawPage, encodeJpeg, readPixels, withImageFile } from './scanCanvas';
import { encodePage } from '../../../core/scan/encodePage';
import { limitSize, type Size } from '../../../core/scan/geometry';
import { yieldToEvents } from '../../utils/yieldToEvents';
import { MAX_PHOTO_SIDE, PREVIEW_QUALITY, PREVIEW_SIDE, type ScanTools } from '../scanTools';

const PHOTO_QUALITY = 0.92;

function deleteImage(uri: string): void {
  // A picker can return the library's own file in place of a copy in the cache.
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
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

export const phoneScanTools: ScanTools = {
  // The system's decoder goes first: it reads HEIC, which Skia does not, and runs off the JS thread.
  async importPhoto(sourceUri, sampleSide) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const original = await context.renderAsync();
      const size = limitSize(original, MAX_PHOTO_SIDE);
      original.release();
      const uri = await saveCopy(context, size, PHOTO_QUALITY);
      const previewUri = await saveCopy(context, limitSize(size, PREVIEW_SIDE), PREVIEW_QUALITY);
      const sample = await withImageFile(previewUri, (preview) =>
        readPixels(preview, limitSize(size, sampleSide)),
      );
      deleteImage(sourceUri);
      return { ...size, uri, previewUri, sample };
    } finally {
      context.release();
    }
  },

  async renderPage(photo, plan) {
    const page = await withImageFile(photo.uri, (image) => drawPage(image, plan));
    const { jpeg, thumbnail } = await encodePage(plan.size, async (size, quality) => {
      await yieldToEvents();
      return encodeJpeg(page, size, quality);
    }).finally(() => page.dispose());
    return {
      uri: writeTemporaryFile('page.jpg', jpeg).uri,
      thumbnailUri: writeTemporaryFile('thumbnail.jpg', thumbnail).uri,
    };
  },

  readImage: (uri) => new File(uri).bytes(),
  deleteImage,
  // A phone reports a missing camera when the camera view mounts.
  hasCamera: () => Promise.resolve(true),
  prepareCamera: () => Promise.resolve({ hasTorch: true }),
  openSettings,
};
