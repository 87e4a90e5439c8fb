import type { PDFDocumentLoadingTask } from 'pdfjs-dist';

import { drawPage } from './drawPage';
import type { Bytes } from '../../fileAccess';

/** One word on one page. pdf.js rebuilds the missing cross-reference table. */
const SAMPLE_PDF = `%PDF-1.7
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Count 1 /Kids [3 0 R] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 40 10] /Contents 4 0 R
  /Resources << /Font << /F << /Subtype /Type1 /BaseFont /Times-Roman >> >> >> >> endobj
4 0 obj << /Length 25 >> stream
BT /F 9 Tf (Sample) Tj ET
endstream endobj
trailer << /Root 1 0 R >>
%%EOF`;

/** pdf.js compiles its code and builds its glyph tables at first use. This moves that into idle time. */
export async function warmUpPdfjs(
  loadDocument: (bytes: Bytes) => PDFDocumentLoadingTask,
): Promise<void> {
  const loadingTask = loadDocument(new TextEncoder().encode(SAMPLE_PDF));
  const page = await (await loadingTask.promise).getPage(1);
  const { signal } = new AbortController();
  await drawPage(page, { container: document.createElement('div'), pageWidth: 40, signal });
  await loadingTask.destroy();
}
