import pLimit from 'p-limit';
import type { PDFDocumentProxy } from 'unpdf/pdfjs';

import { type ParserThread, startParserThread } from './parserThread';
import { SECOND_MS } from '../../../core/durations';
import { AppError } from '../../../core/errors';

export type ParsedPdf = PDFDocumentProxy;

const TIMEOUT_MS = 10 * SECOND_MS;
/** Of the whole process, since a thread's `resourceLimits` do not count buffers. It allows for other requests. */
const MAX_MEMORY_GROWTH_BYTES = 384 * 1024 * 1024;
const POLL_INTERVAL_MS = 20;
/** An idle thread collects no garbage, so it would keep its copy of a file of this size. */
const LARGE_FILE_BYTES = 16 * 1024 * 1024;

const runExclusively = pLimit(1);
let warmParser: ParserThread | undefined;

async function getParser(): Promise<ParserThread> {
  if (!warmParser?.isRunning()) warmParser = await startParserThread();
  return warmParser;
}

/**
 * Opens `bytes` with pdf.js in a thread that stays warm between files, and passes the result to
 * `readPdf`. A file that exceeds the time or memory limit is refused, and its thread is terminated.
 */
export function parsePdf<Result>(
  bytes: Buffer,
  readPdf: (pdf: ParsedPdf) => Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    const parser = await getParser();
    const loadingTask = parser.loadDocument(bytes);
    const reading = loadingTask.promise.then(readPdf).finally(() => loadingTask.destroy());

    if (!(await settlesWithinLimits(reading))) {
      await parser.terminate();
      throw new AppError('pdf_damaged', 'Parsing exceeded TIMEOUT_MS or MAX_MEMORY_GROWTH_BYTES');
    }
    if (bytes.length >= LARGE_FILE_BYTES) {
      await parser.terminate();
      // The replacement starts now. If that fails, the next file starts one and gets the error.
      void Promise.allSettled([runExclusively(getParser)]);
    }
    return reading.catch((error: Error) => Promise.reject(toUploadError(error)));
  });
}

function settlesWithinLimits(work: Promise<unknown>): Promise<boolean> {
  const deadline = performance.now() + TIMEOUT_MS;
  const maxResidentBytes = process.memoryUsage.rss() + MAX_MEMORY_GROWTH_BYTES;
  let timer: ReturnType<typeof setInterval>;
  return new Promise<boolean>((resolve) => {
    timer = setInterval(() => {
      if (performance.now() > deadline || process.memoryUsage.rss() > maxResidentBytes)
        resolve(false);
    }, POLL_INTERVAL_MS);
    void Promise.allSettled([work]).then(() => resolve(true));
  }).finally(() => clearInterval(timer));
}

function toUploadError(error: Error): AppError {
  if (error instanceof AppError) return error;
  // A file that is encrypted for a certificate or a rights server fails with this message.
  const isEncrypted =
    error.name === 'PasswordException' || error.message.includes('unknown encryption');
  return new AppError(isEncrypted ? 'pdf_password' : 'pdf_damaged');
}
