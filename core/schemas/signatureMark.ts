import { z } from 'zod';

const fractionSchema = z.number().min(0).max(1);

/** A signer's box: a 1-based page, and fractions of that page as it is displayed, from its top left. */
export const placementSchema = z.object({
  page: z.int().positive(),
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema.positive(),
  height: fractionSchema.positive(),
});
export type Placement = z.infer<typeof placementSchema>;

/** The coordinate space of a drawing, and the width of its strokes in that space. */
export const DRAWING = { width: 600, height: 300, strokeWidth: 5, maxLength: 8000 } as const;

function listDrawingPoints(drawing: string) {
  const matches = [...drawing.matchAll(/(\d+)[ ,](\d+)/g)];
  return matches.map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** A hand-drawn signature: an SVG path of `M` and `L` commands with integer coordinates. */
export const drawingSchema = z
  .string()
  .max(DRAWING.maxLength, { abort: true })
  .regex(/^M ?\d{1,3}[ ,]\d{1,3}( ?[ML] ?\d{1,3}[ ,]\d{1,3})+$/, { abort: true })
  .refine((drawing) =>
    listDrawingPoints(drawing).every(({ x, y }) => x <= DRAWING.width && y <= DRAWING.height),
  );

/** The smallest box around the strokes of `drawing`, for use as its view box. */
export function getDrawingBounds(drawing: string) {
  const points = listDrawingPoints(drawing);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues) - DRAWING.strokeWidth;
  const y = Math.min(...yValues) - DRAWING.strokeWidth;
  return {
    x,
    y,
    width: Math.max(...xValues) + DRAWING.strokeWidth - x,
    height: Math.max(...yValues) + DRAWING.strokeWidth - y,
  };
}
