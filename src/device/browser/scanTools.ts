import { drawPage, encodeJpeg, readPixels, withCanvas } from './scanCanvas';
import { encodePage } from '../../../core/scan/encodePage';
import { limitSize } from '../../../core/scan/geometry';
import { DeviceError } from '../DeviceError';
import type { Bytes } from '../fileAccess';
import { MAX_PHOTO_SIDE, PHOTO_QUALITY, type ScanTools } from '../scanTools';

/** Bytes 4 to 12 of a HEIC file: the name of its first box, and its brand (ISO/IEC 23008-12). */
const HEIC_SIGNATURE_PATTERN = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)$/;

/** A photo is rendered right after its import. Keeping its pixels until then saves a second decoding. */
let lastImport: { uri: string; bitmap: ImageBitmap } | undefined;

/** Decodes off the main thread, upright by the EXIF orientation. */
async function decodePhoto(uri: string): Promise<ImageBitmap> {
  const file = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(file).catch(async (cause: unknown) => {
    const isHeic = HEIC_SIGNATURE_PATTERN.test(await file.slice(4, 12).text());
    throw isHeic ? new DeviceError('scanner.unreadable.heic', { cause }) : cause;
  });
  const { width, height } = limitSize(bitmap, MAX_PHOTO_SIDE);
  if (width === bitmap.width && height === bitmap.height) return bitmap;
  return createImageBitmap(bitmap, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  }).finally(() => bitmap.close());
}

/** The caller closes the bitmap. */
async function acquireBitmap(uri: string): Promise<ImageBitmap> {
  if (lastImport?.uri !== uri) return decodePhoto(uri);
  const { bitmap } = lastImport;
  lastImport = undefined;
  return bitmap;
}

function storeJpeg(bytes: Bytes): string {
  return URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}

function waitForEvent(video: HTMLVideoElement, type: 'playing' | 'timeupdate'): Promise<unknown> {
  return new Promise((resolve) => video.addEventListener(type, resolve, { once: true }));
}

export const browserScanTools: ScanTools = {
  async takePhoto(camera) {
    // Without `imageType`, a browser captures PNG.
    const { uri } = await camera.takePictureAsync({ quality: PHOTO_QUALITY, imageType: 'jpg' });
    return { uri, quarterTurns: 0 };
  },

  async importPhoto(uri, sampleSide) {
    const bitmap = await decodePhoto(uri);
    lastImport?.bitmap.close();
    lastImport = { uri, bitmap };
    const { width, height } = bitmap;
    const sample = await readPixels(bitmap, limitSize(bitmap, sampleSide));
    // A browser scales an image as it shows it, so it needs no smaller copy.
    return { uri, width, height, previewUri: uri, sample };
  },

  renderPage: (photo, plan) =>
    withCanvas(plan.size, async (context) => {
      const bitmap = await acquireBitmap(photo.uri);
      await drawPage(context, bitmap, plan).finally(() => bitmap.close());
      const { jpeg, thumbnail } = await encodePage(plan.size, (size, quality) =>
        encodeJpeg(context.canvas, size, quality),
      );
      return { uri: storeJpeg(jpeg), thumbnailUri: storeJpeg(thumbnail) };
    }),

  readImage: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteImage: (uri) => URL.revokeObjectURL(uri),

  async hasCamera() {
    if (!('mediaDevices' in navigator)) return false;
    return (await navigator.mediaDevices.enumerateDevices()).some(
      ({ kind }) => kind === 'videoinput',
    );
  },

  // In a browser, expo-camera reports ready before the first frame, streams 640×480, and mirrors
  // a desk camera, which reverses the text. It has no prop for any of the three.
  async prepareCamera(viewfinder) {
    const video = (viewfinder as unknown as HTMLElement).querySelector('video');
    if (!video) throw new Error('The viewfinder holds no video element');
    if (video.readyState < video.HAVE_ENOUGH_DATA) await waitForEvent(video, 'playing');
    const [track] = (video.srcObject as MediaStream).getVideoTracks();
    if (!track) throw new Error('The camera stream has no video track');
    await track.applyConstraints({
      width: { ideal: MAX_PHOTO_SIDE },
      height: { ideal: MAX_PHOTO_SIDE },
    });
    await waitForEvent(video, 'timeupdate');
    video.style.transform = 'none';
    const { width = video.videoWidth, height = video.videoHeight } = track.getSettings();
    return { hasTorch: 'torch' in track.getSettings(), frameSize: { width, height } };
  },
};
