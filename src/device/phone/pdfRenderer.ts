import type { PdfRenderer } from '../pdfRenderer';

export const phonePdfRenderer: PdfRenderer = {};
