import type { PDFPage } from '@libpdf/core';

import { type CertificateContext, COLORS, TEXT_STYLES } from '../certificate/layout';
import { addBottomStrip, type Form } from '../pdf/pageContent';
import { drawColumn, layOutColumn, scaleStyle } from '../pdf/textColumn';

const SIDE_PADDING = 20;
const VERTICAL_PADDING = 6;
const LOGO_SIZE = 20;
const TEXT_LEFT = SIDE_PADDING + LOGO_SIZE + 6;
/** On a page whose shorter side is longer than this, the strip grows with that side. */
const LARGE_PAGE_SIDE = 612;
/** A strip is laid out at one of a few widths and then scaled, so that similar pages share it. */
const LAYOUT_WIDTH = { min: 250, max: 1200, step: 50 };

function getLayoutWidth({ width, height }: PDFPage): number {
  const { min, max, step } = LAYOUT_WIDTH;
  const scale = Math.max(1, Math.min(width, height) / LARGE_PAGE_SIDE);
  return Math.min(max, Math.max(min, Math.round(width / scale / step) * step));
}

function createStrip(context: CertificateContext, width: number): Form {
  const { canvas, evidence, checkUrl, t, formatName } = context;
  const signers = evidence.participants.filter(({ action }) => action === 'signed');
  const names = [...new Set(signers.map(formatName))].join(', ');
  const texts = [
    {
      text: t('stripSigners', { names }),
      style: { ...scaleStyle(TEXT_STYLES.strong, 0.75), color: COLORS.primary },
    },
    {
      text: t('stripReference', { documentId: evidence.document.id, checkUrl }),
      style: scaleStyle(TEXT_STYLES.caption, 0.87),
    },
  ];
  const column = layOutColumn(canvas, texts, width - TEXT_LEFT - SIDE_PADDING);
  const size = { width, height: Math.round(column.height + 2 * VERTICAL_PADDING) };

  const reference = canvas.createForm(size, () => {
    canvas.fillBox({ left: 0, top: 0, ...size }, COLORS.tint);
    canvas.drawLogo({ left: SIDE_PADDING, top: VERTICAL_PADDING }, LOGO_SIZE, COLORS.primary);
    drawColumn(canvas, column, { left: TEXT_LEFT, top: VERTICAL_PADDING });
  });
  return { reference, ...size };
}

/** Adds a strip that names the signers below each page, where it can cover nothing. */
export function addPageStrips(context: CertificateContext): void {
  const { pdf } = context.canvas;
  const stripsByWidth = new Map<number, Form>();
  for (const page of pdf.getPages()) {
    const width = getLayoutWidth(page);
    const strip = stripsByWidth.get(width) ?? createStrip(context, width);
    stripsByWidth.set(width, strip);
    addBottomStrip(pdf, page, strip);
  }
}
