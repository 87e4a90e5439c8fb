import type { PDF, PdfDict } from '@libpdf/core';

import { FIELD_FLAGS, getFieldFlags, readField } from './fieldTree';
import { readDisplayedText } from './fieldValue';
import type { Canvas, TextStyle } from '../pdf/Canvas';
import { type Box, createBoxPath, getDisplayMatrix, insetBox } from '../pdf/geometry';
import { createDict, listDicts, listNumbers, setEntries } from '../pdf/objects';
import { fitColumn } from '../pdf/textColumn';

const PADDING = 2;
const LINE_SPACING = 1.15;
/** The largest size of text whose font size is 0, which means "fit the field". */
const AUTOMATIC_FONT_SIZE = 12;
const CENTERED = 0.5;

/** From 1 gray, 3 RGB or 4 CMYK components. Any other number means "transparent". */
function toHexColor(components: number[]): string | null {
  const [gray = 0, , , black = 0] = components;
  const rgb = {
    1: [gray, gray, gray],
    3: components,
    4: components.slice(0, 3).map((ink) => (1 - ink) * (1 - black)),
  }[components.length];
  return rgb
    ? `#${Buffer.from(rgb.map((level) => Math.round(level * 255))).toString('hex')}`
    : null;
}

/** The size and colour in the field's default appearance, such as "/Helv 10 Tf 0 g". */
function readTextStyle(field: PdfDict): TextStyle {
  const tokens =
    field
      .getString('DA')
      ?.asString()
      .split(/\s+|(?=\/)/) ?? [];
  const readOperands = (operator: string, count: number) => {
    const index = tokens.lastIndexOf(operator);
    return index < count ? [] : tokens.slice(index - count, index).map(Number);
  };
  const size = Math.abs(readOperands('Tf', 1)[0] || AUTOMATIC_FONT_SIZE);
  const color = [readOperands('rg', 3), readOperands('k', 4), readOperands('g', 1)]
    .map(toHexColor)
    .find(Boolean);
  return { family: 'regular', size, lineHeight: size * LINE_SPACING, color: color ?? '#000000' };
}

/** The widget's box as it reads, and the matrix that rotates that box into its rectangle. */
function readGeometry(pdf: PDF, widget: PdfDict) {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = listNumbers(pdf, widget, 'Rect');
  const [rotation = 0] = listNumbers(pdf, listDicts(pdf, widget, 'MK')[0], 'R');
  const area = { x: 0, y: 0, width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
  const { width, height } = rotation % 180 ? { width: area.height, height: area.width } : area;
  return {
    box: { left: 0, top: 0, width, height },
    matrix: getDisplayMatrix(area, (rotation + 360) % 360),
  };
}

function drawFrame(canvas: Canvas, widget: PdfDict, box: Box): void {
  const { pdf } = canvas;
  const [characteristics] = listDicts(pdf, widget, 'MK');
  const background = toHexColor(listNumbers(pdf, characteristics, 'BG'));
  const color = toHexColor(listNumbers(pdf, characteristics, 'BC'));
  const [width = 1] = listNumbers(pdf, listDicts(pdf, widget, 'BS')[0], 'W');
  if (background) canvas.fillBox(box, background);
  if (color && width > 0)
    canvas.strokePath(createBoxPath(insetBox(box, width / 2)), { color, width });
}

interface FieldText {
  text: string;
  style: TextStyle;
  /** The share of a line's free width that lies to its left. */
  alignment: number;
}

function drawSingleLine(canvas: Canvas, { text, style, alignment }: FieldText, box: Box): void {
  const maxWidth = Math.max(box.width - 2 * PADDING, box.width / 2);
  const emWidth = canvas.measureWidth(text, { ...style, size: 1 });
  const size = Math.min(style.size, box.height / LINE_SPACING, maxWidth / emWidth);
  const left = box.left + (box.width - maxWidth) / 2 + (maxWidth - emWidth * size) * alignment;
  canvas.drawText(text, { ...style, size, lineHeight: box.height }, { left, top: box.top });
}

function drawMultiline(canvas: Canvas, { text, style, alignment }: FieldText, box: Box): void {
  const area = insetBox(box, PADDING);
  // A space gives an empty line its height.
  const texts = text.split(/\r\n?|\n/).map((line) => ({ text: line || ' ', style }));
  let top = area.top;
  for (const paragraph of fitColumn(canvas, texts, area).paragraphs) {
    for (const line of paragraph.lines) {
      const left = area.left + (area.width - line.width * paragraph.style.size) * alignment;
      canvas.drawParagraph({ ...paragraph, lines: [line] }, { left, top });
      top += paragraph.style.lineHeight;
    }
  }
}

function drawComb(
  canvas: Canvas,
  { text, style, alignment }: FieldText,
  box: Box,
  maxLength: number,
): void {
  const characters = [...text];
  const cellCount = Math.max(maxLength, characters.length);
  const firstCellIndex = Math.floor((cellCount - characters.length) * alignment);
  const width = box.width / cellCount;
  for (const [index, character] of characters.entries()) {
    const cell = { ...box, left: (firstCellIndex + index) * width, width };
    drawSingleLine(canvas, { text: character, style, alignment: CENTERED }, cell);
  }
}

function drawValue(canvas: Canvas, widget: PdfDict, box: Box): void {
  const field = readField(canvas.pdf, widget);
  const flags = getFieldFlags(field);
  const isMultiline = Boolean(flags & FIELD_FLAGS.multiline);
  const controlCharacters = isMultiline ? /[^\P{Cc}\r\n]/gu : /\p{Cc}/gu;
  const text = readDisplayedText(canvas.pdf, widget).replace(controlCharacters, ' ');
  if (!text.trim()) return;

  // Q is 0 for left, 1 for centred and 2 for right.
  const isButton = field.getName('FT')?.value === 'Btn';
  const alignment = isButton ? CENTERED : (field.getNumber('Q')?.value ?? 0) / 2;
  const fieldText = { text, style: readTextStyle(field), alignment };
  const maxLength = field.getNumber('MaxLen')?.value;
  if (isMultiline) drawMultiline(canvas, fieldText, box);
  else if (flags & FIELD_FLAGS.comb && maxLength) drawComb(canvas, fieldText, box, maxLength);
  else drawSingleLine(canvas, fieldText, box);
}

/** Stores the appearance of `widget`. The form's own fonts may lack the value's script, or not be embedded. */
export function drawFieldAppearance(canvas: Canvas, widget: PdfDict): void {
  const { box, matrix } = readGeometry(canvas.pdf, widget);
  if (box.width === 0 || box.height === 0) return;
  const drawWidget = () => {
    drawFrame(canvas, widget, box);
    drawValue(canvas, widget, box);
  };
  const appearance = canvas.createForm(box, drawWidget, { Matrix: matrix.toArray() });

  // A check box or radio button selects its appearance by its state.
  const state = widget.getName('AS') ?? widget.getName('V');
  if (state) widget.set('AS', state);
  const normalAppearance = state ? createDict({ [state.value]: appearance }) : appearance;
  setEntries(widget, { AP: createDict({ N: normalAppearance }) });
}
