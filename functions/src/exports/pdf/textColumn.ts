import type { Canvas, Paragraph, TextStyle } from './Canvas';
import type { Point, Size } from './geometry';

const SHRINK_FACTOR = 0.92;
/** In points. Text that does not fit even at this size is clipped by its form XObject. */
const MIN_FONT_SIZE = 1;

export interface StyledText {
  text: string;
  style: TextStyle;
}

/** Paragraphs, one below the other. */
export interface TextColumn {
  paragraphs: Paragraph[];
  height: number;
}

export function layOutColumn(canvas: Canvas, texts: StyledText[], width: number): TextColumn {
  const paragraphs = texts.map(({ text, style }) => canvas.layOutParagraph(text, style, width));
  return { paragraphs, height: paragraphs.reduce((sum, { height }) => sum + height, 0) };
}

export function scaleStyle(style: TextStyle, factor: number): TextStyle {
  return { ...style, size: style.size * factor, lineHeight: style.lineHeight * factor };
}

/** Shrinks all of `texts` alike until they fit in `size`. */
export function fitColumn(canvas: Canvas, texts: StyledText[], size: Size): TextColumn {
  const column = layOutColumn(canvas, texts, size.width);
  const canShrink = texts.every(({ style }) => style.size > MIN_FONT_SIZE);
  if (column.height <= size.height || !canShrink) return column;
  // The area of wrapped text falls with the square of its size.
  const factor = Math.min(SHRINK_FACTOR, Math.max(0.5, Math.sqrt(size.height / column.height)));
  const smallerTexts = texts.map(({ text, style }) => ({ text, style: scaleStyle(style, factor) }));
  return fitColumn(canvas, smallerTexts, size);
}

export function drawColumn(canvas: Canvas, { paragraphs }: TextColumn, origin: Point): void {
  let top = origin.top;
  for (const paragraph of paragraphs) {
    canvas.drawParagraph(paragraph, { left: origin.left, top });
    top += paragraph.height;
  }
}
