import type { PdfRenderer } from '../pdfRenderer';

export const browserPdfRenderer: PdfRenderer = {};
