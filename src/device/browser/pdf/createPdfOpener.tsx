import { getDocument, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { getAspectRatio } from './drawPage';
import { createPageQueue } from './pageQueue';
import { PdfPages } from './PdfPages';
import { PdfThumbnail } from './PdfThumbnail';
import type { PdfRenderer } from '../../pdfRenderer';

/** `assetsUrl` is the directory that serves pdf.js's character maps, fonts and decoders. */
export function createPdfOpener(port: Worker, assetsUrl: string): PdfRenderer['openPdf'] {
  const verbosity = VerbosityLevel.ERRORS;
  const worker = PDFWorker.create({ port, verbosity });

  return async function openPdf({ bytes }) {
    // A PDF's scripts run only in pdf.js's sandbox, which the app does not ship.
    const loadingTask = getDocument({
      // pdf.js transfers `data` to its worker, which would detach the caller's buffer.
      data: bytes.slice(),
      worker,
      verbosity,
      isEvalSupported: false,
      // pdf.js 5 avoids Chromium's decoder for two bugs that have since been fixed (its PR 20961).
      isImageDecoderSupported: true,
      cMapUrl: `${assetsUrl}cmaps/`,
      iccUrl: `${assetsUrl}iccs/`,
      standardFontDataUrl: `${assetsUrl}standard_fonts/`,
      wasmUrl: `${assetsUrl}wasm/`,
    });
    const close = () => void loadingTask.destroy();

    try {
      const pdf = await loadingTask.promise;
      const source = {
        pdf,
        queue: createPageQueue(pdf),
        defaultAspectRatio: getAspectRatio(await pdf.getPage(1)),
      };
      const thumbnailQueue = createPageQueue(pdf);
      return {
        Pages: (props) => <PdfPages {...props} {...source} />,
        Thumbnail: (props) => <PdfThumbnail {...props} queue={thumbnailQueue} />,
        async getPageSize(pageNumber) {
          const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
          return { width, height };
        },
        close,
      };
    } catch (error) {
      close();
      throw error;
    }
  };
}
