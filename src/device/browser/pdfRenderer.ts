import { AppError } from '../../../core/errors';
import type { PdfRenderer } from '../pdfRenderer';

const ASSETS_PATH = '/pdfjs/';

let downloadPromise: ReturnType<typeof startDownloads> | undefined;
let openPdf: PdfRenderer['openPdf'] | undefined;

/** Loads pdf.js and its worker in parallel. Resolves to null if a download fails. */
async function startDownloads() {
  const worker = new Worker(`${ASSETS_PATH}pdf.worker.min.mjs`, { type: 'module' });
  const workerStarted = new Promise((resolve, reject) => {
    worker.addEventListener('message', resolve, { once: true });
    worker.addEventListener('error', reject, { once: true });
  });
  try {
    const [{ createPdfOpener }] = await Promise.all([
      import('./pdf/createPdfOpener'),
      workerStarted,
    ]);
    return { createPdfOpener, worker };
  } catch {
    worker.terminate();
    downloadPromise = undefined;
    return null;
  }
}

/** One worker serves every document, because starting it takes longer than drawing a page. */
export function downloadPdfjs() {
  downloadPromise ??= startDownloads();
  return downloadPromise;
}

export const browserPdfRenderer: PdfRenderer = {
  hasZoomControl: true,
  async openPdf(file) {
    const pdfjs = await downloadPdfjs();
    if (!pdfjs) throw new AppError('connection_needed', 'pdf.js could not be downloaded');
    openPdf ??= pdfjs.createPdfOpener(pdfjs.worker, new URL(ASSETS_PATH, location.href).href);
    return openPdf(file);
  },
};
