import { limitSize, type Size } from './geometry';
import { LIMITS } from '../limits';

const PDF_OVERHEAD_BYTES_PER_PAGE = 4096;
/** A full scan stays under the upload limit, whatever its pages show. */
const MAX_PAGE_BYTES = LIMITS.fileBytes / LIMITS.scanPages - PDF_OVERHEAD_BYTES_PER_PAGE;
/** Small type survives compression better than the loss of pixels, so quality drops first. */
const QUALITIES = [0.75, 0.55, 0.35];
const SHRINK_FACTOR = 0.85;
const THUMBNAIL = { side: 200, quality: 0.8 };

/** Encodes a rendered page within its share of the file limit, and as a thumbnail. `quality` is 0..1. */
export async function encodePage<Jpeg extends { byteLength: number }>(
  size: Size,
  encodeJpeg: (size: Size, quality: number) => Promise<Jpeg>,
): Promise<{ jpeg: Jpeg; thumbnail: Jpeg }> {
  for (const quality of QUALITIES) {
    const jpeg = await encodeJpeg(size, quality);
    if (jpeg.byteLength > MAX_PAGE_BYTES) continue;
    return {
      jpeg,
      thumbnail: await encodeJpeg(limitSize(size, THUMBNAIL.side), THUMBNAIL.quality),
    };
  }
  return encodePage(limitSize(size, SHRINK_FACTOR * Math.max(size.width, size.height)), encodeJpeg);
}
