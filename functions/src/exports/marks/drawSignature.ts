import type { Signature } from '../../../../core/schemas/signature';
import { DRAWING, getDrawingBounds } from '../../../../core/schemas/signatureMark';
import { COLORS } from '../certificate/layout';
import type { Canvas } from '../pdf/Canvas';
import type { Box } from '../pdf/geometry';

/** The handwriting font has only these scripts. */
const HANDWRITING_PATTERN = /^[\p{sc=Latin}\p{sc=Cyrillic}\P{L}]+$/u;
/** Font sizes as fractions of the box's height, which leave room for accents and descenders. */
const NAME_SIZES = { handwriting: 0.85, regular: 0.55 };
/** In ems. The last letter of slanted handwriting reaches past its advance width. */
const OVERHANG = 0.2;

function strokeDrawing(canvas: Canvas, drawing: string, box: Box): void {
  const bounds = getDrawingBounds(drawing);
  // A few small strokes must not grow into thick bars.
  const maxScale = (2 * box.height) / DRAWING.height;
  const scale = Math.min(box.width / bounds.width, box.height / bounds.height, maxScale);
  canvas.strokePath(
    drawing,
    { color: COLORS.navy, width: DRAWING.strokeWidth },
    {
      left: box.left - bounds.x * scale,
      top: box.top + (box.height - bounds.height * scale) / 2 - bounds.y * scale,
      scale,
    },
  );
}

function drawName(canvas: Canvas, fullName: string, box: Box): void {
  const isHandwritten =
    HANDWRITING_PATTERN.test(fullName) && canvas.typesetter.hasGlyphs(fullName, 'handwriting');
  const family = isHandwritten ? 'handwriting' : 'regular';
  const emWidth = canvas.measureWidth(fullName, { family, size: 1 }) + OVERHANG;
  const size = Math.min(box.height * NAME_SIZES[family], box.width / emWidth);
  canvas.drawText(fullName, { family, size, lineHeight: box.height, color: COLORS.navy }, box);
}

/** Draws what the signer drew, or else their name, as large as fits in `box`. */
export function drawSignature(
  canvas: Canvas,
  { drawing, fullName }: Pick<Signature, 'drawing' | 'fullName'>,
  box: Box,
): void {
  if (drawing) strokeDrawing(canvas, drawing, box);
  else drawName(canvas, fullName, box);
}
