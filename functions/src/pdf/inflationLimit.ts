import { constants, inflateSync } from 'node:zlib';

/** Text, fonts and drawings deflate about 5 to 1. */
const MAX_FILE_RATIO = 20;
const BASE_LIMIT_BYTES = 64 * 1024 * 1024;
/** An A3 page at 600 dpi has 70 million pixels. */
const MAX_IMAGE_PIXELS = 150e6;

/**
 * Whether the file's streams, other than images of a usual size, inflate out of all proportion. This
 * protects the readers' viewers, which decode what the server never draws.
 */
export function exceedsInflationLimit(bytes: Buffer): boolean {
  let remainingBytes = BASE_LIMIT_BYTES + MAX_FILE_RATIO * bytes.length;
  for (const section of bytes.toString('latin1').split('endstream')) {
    const keyword = /stream *(\r\n|\r|\n)/.exec(section);
    if (!keyword) continue;
    const dictionary = section.slice(
      section.lastIndexOf('endobj', keyword.index) + 1,
      keyword.index,
    );
    if (!/\/Fl(ateDecode)?\b/.test(dictionary) || isOrdinaryImage(dictionary)) continue;

    const data = Buffer.from(section.slice(keyword.index + keyword[0].length), 'latin1');
    remainingBytes -= countInflatedBytes(data, remainingBytes);
    if (remainingBytes <= 0) return true;
  }
  return false;
}

/** A blank scanned page inflates a thousandfold and is harmless, so an image is limited by its pixels. */
function isOrdinaryImage(dictionary: string): boolean {
  const width = Number(/\/Width\s+(\d+)/.exec(dictionary)?.[1]);
  const height = Number(/\/Height\s+(\d+)/.exec(dictionary)?.[1]);
  return /\/Subtype\s*\/Image\b/.test(dictionary) && width * height <= MAX_IMAGE_PIXELS;
}

/** The output of every pass; Infinity past `limitBytes`, and 0 if `data` is corrupt or encrypted. */
function countInflatedBytes(data: Buffer, limitBytes: number): number {
  try {
    const output = inflateSync(data, {
      maxOutputLength: limitBytes,
      finishFlush: constants.Z_SYNC_FLUSH,
    });
    return output.length && output.length + countInflatedBytes(output, limitBytes);
  } catch (error) {
    return error instanceof RangeError ? Infinity : 0;
  }
}
