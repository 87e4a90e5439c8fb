import { BRAND } from '../../../../core/brand';
import type { Evidence } from '../evidence/evidenceSchema';
import type { ExportText } from '../exportText';
import type { Canvas, TextStyle } from '../pdf/Canvas';

/** A4, in points. */
export const PAGE_SIZE = { width: 595.28, height: 841.89 };
export const MARGIN = 44;
export const CONTENT_WIDTH = PAGE_SIZE.width - 2 * MARGIN;
export const PANEL_PADDING = 12;
export const PANEL_RADIUS = 8;
/** The left edge of every hash, so that all of them line up. */
export const VALUE_LEFT = MARGIN + 154;

export const COLORS = {
  ...BRAND,
  onDark: '#FFFFFF',
  onDarkSecondary: '#CFE0EA',
  ornament: '#4673A6',
  success: '#047857',
};

export const TEXT_STYLES = {
  display: { family: 'bold', size: 23, lineHeight: 28, color: COLORS.onDark },
  wordmark: { family: 'bold', size: 13, lineHeight: 24, color: COLORS.onDark },
  title: { family: 'bold', size: 15, lineHeight: 20, color: COLORS.text },
  heading: { family: 'bold', size: 8, lineHeight: 12, color: COLORS.primary },
  strong: { family: 'bold', size: 10, lineHeight: 14, color: COLORS.text },
  body: { family: 'regular', size: 9, lineHeight: 14, color: COLORS.text },
  secondary: { family: 'regular', size: 8.5, lineHeight: 12, color: COLORS.textSecondary },
  caption: { family: 'regular', size: 7.5, lineHeight: 11, color: COLORS.textSecondary },
  hash: { family: 'monospace', size: 8, lineHeight: 12, color: COLORS.text },
} satisfies Record<string, TextStyle>;

export interface CertificateContext extends ExportText {
  canvas: Canvas;
  evidence: Evidence;
  checkUrl: string;
}

/** A part of the certificate that is never split between pages. */
export interface Block {
  height: number;
  draw: (top: number) => void;
}

export function drawDivider(canvas: Canvas, top: number): void {
  canvas.fillBox({ left: MARGIN, top, width: CONTENT_WIDTH, height: 0.6 }, COLORS.outline);
}

export function createHeadingBlock(canvas: Canvas, text: string): Block {
  return {
    height: 31,
    draw: (top) =>
      canvas.drawText(text.toUpperCase(), TEXT_STYLES.heading, { left: MARGIN, top: top + 15 }),
  };
}
