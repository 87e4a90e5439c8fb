import { Matrix, type PDF, type PdfDict, type PDFPage } from '@libpdf/core';

import { drawFieldAppearance } from './fieldAppearance';
import { readField } from './fieldTree';
import { readDisplayedText } from './fieldValue';
import type { Canvas } from '../pdf/Canvas';
import { type Box, getDisplayMatrix } from '../pdf/geometry';
import {
  createDict,
  formatNumbers,
  listDicts,
  listNumbers,
  registerStream,
  setEntries,
} from '../pdf/objects';

type Rectangle = ReturnType<PDFPage['getCropBox']>;

/** `corners` are two opposite ones, and `matrix` rotates by a multiple of 90 degrees. */
function toRectangle(
  [x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[],
  matrix = Matrix.identity(),
): Rectangle {
  const start = matrix.transformPoint(x1, y1);
  const end = matrix.transformPoint(x2, y2);
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  const startsBeforeEnd = (a: Rectangle, b: Rectangle) =>
    a.x < b.x + b.width && a.y < b.y + b.height;
  return startsBeforeEnd(first, second) && startsBeforeEnd(second, first);
}

function formatRectangle({ x, y, width, height }: Rectangle): string {
  return `${formatNumbers(x, y, width, height)} re`;
}

function isEmptyField(pdf: PDF, annotation: PdfDict): boolean {
  const type = readField(pdf, annotation).getName('FT')?.value;
  return (type === 'Tx' || type === 'Sig') && readDisplayedText(pdf, annotation) === '';
}

/** Wraps the appearance of `widget`, which fills `area`, in one that leaves out `hole`. */
function clipAppearance(pdf: PDF, widget: PdfDict, area: Rectangle, hole: Rectangle): void {
  const [appearances] = listDicts(pdf, widget, 'AP');
  const [appearance] = listDicts(pdf, appearances, 'N');
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = listNumbers(pdf, appearance, 'Matrix');
  const bounds = toRectangle(listNumbers(pdf, appearance, 'BBox'), new Matrix(a, b, c, d, e, f));
  const reference = appearances?.getRef('N');
  if (!reference || bounds.width === 0 || bounds.height === 0) return;

  // ISO 32000-1, section 12.5.5.
  const scaleX = area.width / bounds.width;
  const scaleY = area.height / bounds.height;
  const content = [
    `${formatRectangle(area)} ${formatRectangle(hole)} W* n`,
    `${formatNumbers(scaleX, 0, 0, scaleY, area.x - bounds.x * scaleX, area.y - bounds.y * scaleY)} cm`,
    '/Original Do',
  ];
  const clipped = registerStream(pdf, content.join('\n'), {
    Subtype: 'Form',
    BBox: [area.x, area.y, area.x + area.width, area.y + area.height],
    Resources: createDict({ XObject: createDict({ Original: reference }) }),
  });
  setEntries(widget, { AP: createDict({ N: clipped }) });
}

/** Readers draw fields above the page, so the background of an empty one would hide a signature in `box`. */
export function clipEmptyFields(canvas: Canvas, page: PDFPage, box: Box): void {
  const { pdf } = canvas;
  const top = page.height - box.top;
  const hole = toRectangle(
    [box.left, top, box.left + box.width, top - box.height],
    getDisplayMatrix(page.getCropBox(), page.rotation),
  );
  for (const widget of listDicts(pdf, page.dict, 'Annots')) {
    const area = toRectangle(listNumbers(pdf, widget, 'Rect'));
    // Several widgets can share this dictionary.
    const characteristics = listDicts(pdf, widget, 'MK')[0]?.clone();
    if (
      !characteristics?.has('BG') ||
      !doRectanglesOverlap(area, hole) ||
      !isEmptyField(pdf, widget)
    )
      continue;
    if (!widget.has('AP')) drawFieldAppearance(canvas, widget);
    clipAppearance(pdf, widget, area, hole);
    characteristics.delete('BG');
    widget.set('MK', characteristics);
  }
}
