import { ops, type PDF, type PDFPage } from '@libpdf/core';

import { COLORS, TEXT_STYLES } from './layout';
import type { ExportSource } from '../exportSource';
import { createExportTranslator } from '../exportText';
import { Canvas } from '../pdf/Canvas';

const MARK_HEIGHT = 12;
const MARK_PADDING = 5;
const LOGO_SIZE = 9;
const EDGE_DISTANCE = 10;
/** The mark has its natural size on a page whose shorter side is that of A4, and scales with that side. */
const REFERENCE_PAGE_SIDE = 595;

type Matrix = [number, number, number, number, number, number];

function createMark({ evidence, locale }: ExportSource): PDF {
  const t = createExportTranslator(locale.language);
  const text = `${t('marginMark')} · ${evidence.document.id}`;
  const style = {
    ...TEXT_STYLES.caption,
    size: 6.5,
    lineHeight: MARK_HEIGHT,
    color: COLORS.primary,
  };
  const textLeft = MARK_PADDING + LOGO_SIZE + 3;

  const canvas = new Canvas();
  const size = {
    width: textLeft + canvas.measureWidth(text, style) + MARK_PADDING,
    height: MARK_HEIGHT,
  };
  canvas.addPage(size);
  // The mark has no background, so it hides nothing on a page that is printed to its edge.
  canvas.drawLogo(
    { left: MARK_PADDING, top: (MARK_HEIGHT - LOGO_SIZE) / 2 },
    LOGO_SIZE,
    COLORS.primary,
  );
  canvas.drawText(text, style, { left: textLeft, top: 0 });
  return canvas.finishPdf();
}

/** Maps points from the bottom left corner of the page, as a reader displays it, to user space. */
function getDisplayMatrix(page: PDFPage): Matrix {
  const { x, y, width, height } = page.getCropBox();
  const matrices: Record<PDFPage['rotation'], Matrix> = {
    0: [1, 0, 0, 1, x, y],
    90: [0, 1, -1, 0, x + width, y],
    180: [-1, 0, 0, -1, x + width, y + height],
    270: [0, -1, 1, 0, x, y + height],
  };
  return matrices[page.rotation];
}

/** Draws the mark upright in the bottom left margin of each page. All pages share one form XObject. */
export async function drawMarginMarks(pdf: PDF, source: ExportSource): Promise<void> {
  const mark = await pdf.embedPage(createMark(source), 0);
  for (const page of pdf.getPages()) {
    const scale = Math.min(page.width, page.height) / REFERENCE_PAGE_SIDE;
    const offset = EDGE_DISTANCE * scale;
    page.drawOperators([
      ops.pushGraphicsState(),
      ops.concatMatrix(...getDisplayMatrix(page)),
      ops.concatMatrix(scale, 0, 0, scale, offset, offset),
      ops.paintXObject(page.registerXObject(mark)),
      ops.popGraphicsState(),
    ]);
  }
}
