import { AppError } from '../../../core/errors';
import type { PdfRenderer } from '../pdfRenderer';

const ASSETS_PATH = '/pdfjs/';

let downloadPromise: ReturnType<typeof startDownloads> | undefined;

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
    return createPdfOpener(worker, new URL(ASSETS_PATH, location.href).href);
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
    const openPdf = await downloadPdfjs();
    if (!openPdf) throw new AppError('connection_needed', 'pdf.js could not be downloaded');
    return openPdf(file);
  },
};
