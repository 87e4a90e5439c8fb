import type { PDF, PdfDict, PDFPage } from '@libpdf/core';

import { drawFieldAppearance } from './fieldAppearance';
import { readField } from './fieldTree';
import { readDisplayedText } from './fieldValue';
import type { Canvas } from '../pdf/Canvas';
import { type Box, getDisplayMatrix } from '../pdf/geometry';
import { listDicts, listNumbers } from '../pdf/objects';

function doRangesOverlap(first: number[], second: number[]): boolean {
  return Math.min(...first) < Math.max(...second) && Math.min(...second) < Math.max(...first);
}

function isOverBox(pdf: PDF, page: PDFPage, widget: PdfDict, box: Box): boolean {
  const matrix = getDisplayMatrix(page.getCropBox(), page.rotation);
  const start = matrix.transformPoint(box.left, page.height - box.top);
  const end = matrix.transformPoint(box.left + box.width, page.height - box.top - box.height);
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = listNumbers(pdf, widget, 'Rect');
  return doRangesOverlap([x1, x2], [start.x, end.x]) && doRangesOverlap([y1, y2], [start.y, end.y]);
}

function isEmptyField(pdf: PDF, annotation: PdfDict): boolean {
  const type = readField(pdf, annotation).getName('FT')?.value;
  return (type === 'Tx' || type === 'Sig') && readDisplayedText(pdf, annotation) === '';
}

/** Readers draw fields above the page, so an empty one with a background would hide a signature in `box`. */
export function clearFieldBackgrounds(canvas: Canvas, page: PDFPage, box: Box): void {
  const { pdf } = canvas;
  for (const annotation of listDicts(pdf, page.dict, 'Annots')) {
    // Several widgets can share this dictionary.
    const characteristics = listDicts(pdf, annotation, 'MK')[0]?.clone();
    if (!characteristics?.has('BG') || !isEmptyField(pdf, annotation)) continue;
    if (!isOverBox(pdf, page, annotation, box)) continue;
    characteristics.delete('BG');
    annotation.set('MK', characteristics);
    drawFieldAppearance(canvas, annotation);
  }
}
