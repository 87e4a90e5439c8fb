import { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createInflate } from 'node:zlib';

const MEBIBYTE = 1024 * 1024;
/** Text, fonts and drawings deflate about 5 to 1. */
const MAX_FILE_RATIO = 20;
const BASE_LIMIT_BYTES = 64 * MEBIBYTE;
/** The most that the deflate format can reach in one pass. */
const MAX_DEFLATE_RATIO = 1032;
/** An A3 page at 600 dpi has 70 million pixels. */
const MAX_IMAGE_PIXELS = 150e6;
const MAX_DICTIONARY_BYTES = 4096;

interface PdfStream {
  dictionary: string;
  data: Buffer;
}

/** Whether the file's streams, other than pictures of a usual size, inflate out of all proportion. */
export async function exceedsInflationLimit(bytes: Buffer): Promise<boolean> {
  let remainingBytes = BASE_LIMIT_BYTES + MAX_FILE_RATIO * bytes.length;
  // Streams are not worth measuring while even their worst cases fit into this allowance together.
  let allowanceBytes = remainingBytes;
  for (const { dictionary, data } of listStreams(bytes)) {
    const passCount = dictionary.match(/\/Fl(ateDecode)?\b/g)?.length ?? 0;
    if (passCount === 0 || isOrdinaryImage(dictionary)) continue;
    const worstCaseBytes = data.length * MAX_DEFLATE_RATIO ** passCount;
    if (worstCaseBytes <= allowanceBytes) allowanceBytes -= worstCaseBytes;
    else remainingBytes -= await countInflatedBytes(data, passCount, remainingBytes);
    if (remainingBytes < 0) return true;
  }
  return false;
}

/** Finds streams by their keywords, so that it can run before a parser inflates any of them. */
function* listStreams(bytes: Buffer): Generator<PdfStream> {
  let offset = bytes.indexOf('stream');
  while (offset >= 0) {
    const keyword = /^stream *(\r\n|\r|\n)/.exec(
      bytes.toString('latin1', offset, offset + 16),
    )?.[0];
    if (!keyword) {
      offset = bytes.indexOf('stream', offset + 1);
      continue;
    }
    const endOffset = bytes.indexOf('endstream', offset);
    if (endOffset < 0) return;
    const precedingText = bytes.toString(
      'latin1',
      Math.max(0, offset - MAX_DICTIONARY_BYTES),
      offset,
    );
    yield {
      dictionary: precedingText.slice(precedingText.lastIndexOf('endobj') + 1),
      data: bytes.subarray(offset + keyword.length, endOffset),
    };
    offset = bytes.indexOf('stream', endOffset + 'endstream'.length);
  }
}

/** A blank scanned page inflates a thousandfold and is harmless, so a picture is judged by its size. */
function isOrdinaryImage(dictionary: string): boolean {
  const width = Number(/\/Width\s+(\d+)/.exec(dictionary)?.[1]);
  const height = Number(/\/Height\s+(\d+)/.exec(dictionary)?.[1]);
  return /\/Subtype\s*\/Image\b/.test(dictionary) && width * height <= MAX_IMAGE_PIXELS;
}

/** Keeps none of the output. It stops past `limitBytes`, or where `data` is corrupt or encrypted. */
function countInflatedBytes(data: Buffer, passCount: number, limitBytes: number): Promise<number> {
  let byteCount = 0;
  const inflaters = Array.from({ length: passCount }, () =>
    createInflate({ chunkSize: MEBIBYTE / 4 }),
  );
  const counter = new Writable({
    write(chunk: Buffer, _encoding, callback) {
      byteCount += chunk.length;
      callback(byteCount > limitBytes ? new Error(`Inflated past limitBytes ${limitBytes}`) : null);
    },
  });
  const getByteCount = () => byteCount;
  return pipeline([Readable.from([data]), ...inflaters, counter]).then(getByteCount, getByteCount);
}
