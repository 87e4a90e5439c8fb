import { encode } from 'uqr';

import {
  type Block,
  type CertificateContext,
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  PANEL_PADDING,
  PANEL_RADIUS,
  TEXT_STYLES,
} from './layout';
import type { Canvas } from '../pdf/Canvas';
import { type Box, createBoxPath } from '../pdf/geometry';
import { drawColumn, layOutColumn } from '../pdf/textColumn';

const QR_CODE_SIZE = 76;
const QR_CODE_MARGIN = 6;
/** In modules, as ISO/IEC 18004 requires. */
const QUIET_ZONE = 4;
const TEXT_OFFSET = QR_CODE_MARGIN + QR_CODE_SIZE + PANEL_PADDING;

function drawQrCode(canvas: Canvas, text: string, box: Box): void {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const modules = data.flatMap((row, top) =>
    row.flatMap((isDark, left) =>
      isDark ? createBoxPath({ left, top, width: 1, height: 1 }) : [],
    ),
  );
  canvas.fillBox({ ...box, radius: PANEL_RADIUS / 2 }, COLORS.onDark);
  canvas.fillPath(modules.join(''), COLORS.text, { ...box, scale: box.width / size });
}

/** The address of the public check, as text and as a QR code. */
export function createCheckBlock({ canvas, checkUrl, t }: CertificateContext): Block {
  const texts = [
    { text: t('checkTitle'), style: TEXT_STYLES.strong },
    { text: t('checkNote'), style: TEXT_STYLES.secondary },
    { text: checkUrl, style: { ...TEXT_STYLES.strong, lineHeight: 18, color: COLORS.primary } },
  ];
  const column = layOutColumn(canvas, texts, CONTENT_WIDTH - TEXT_OFFSET - PANEL_PADDING);
  const height = Math.max(QR_CODE_SIZE, column.height) + 2 * QR_CODE_MARGIN;
  return {
    height,
    draw(top) {
      canvas.fillBox(
        { left: MARGIN, top, width: CONTENT_WIDTH, height, radius: PANEL_RADIUS },
        COLORS.tint,
      );
      drawQrCode(canvas, checkUrl, {
        left: MARGIN + QR_CODE_MARGIN,
        top: top + QR_CODE_MARGIN,
        width: QR_CODE_SIZE,
        height: QR_CODE_SIZE,
      });
      drawColumn(canvas, column, {
        left: MARGIN + TEXT_OFFSET,
        top: top + (height - column.height) / 2,
      });
    },
  };
}
