import {
  type Block,
  type CertificateContext,
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  TEXT_STYLES,
} from './layout';
import { BRAND } from '../../../../core/brand';

const BANNER_HEIGHT = 104;
const CHECK_MARK_PATH = 'M-9 0.5L-3 6.5L9.5 -6.5';
const ROSETTE = { radius: 32, amplitude: 9, lobeCount: 9, strandCount: 6, pointCount: 216 };

/** A guilloche rosette about the origin: sine waves around a circle, each shifted in phase. */
function createRosettePath(): string {
  const { radius, amplitude, lobeCount, strandCount, pointCount } = ROSETTE;
  const strands = Array.from({ length: strandCount }, (_, strandIndex) => {
    const phase = (2 * Math.PI * strandIndex) / strandCount;
    const points = Array.from({ length: pointCount }, (_, pointIndex) => {
      const angle = (2 * Math.PI * pointIndex) / pointCount;
      const distance = radius + amplitude * Math.sin(lobeCount * angle + phase);
      return `${(distance * Math.cos(angle)).toFixed(2)} ${(distance * Math.sin(angle)).toFixed(2)}`;
    });
    return `M${points.join('L')}Z`;
  });
  return strands.join('');
}

export function createBannerBlock({ canvas, evidence, t, formatTime }: CertificateContext): Block {
  return {
    height: BANNER_HEIGHT,
    draw(top) {
      const left = MARGIN + 24;
      canvas.fillGradientBox({
        left: MARGIN,
        top,
        width: CONTENT_WIDTH,
        height: BANNER_HEIGHT,
        radius: 16,
      });
      canvas.drawLogo({ left: left - 3, top: top + 13 }, 24, COLORS.onDark);
      canvas.drawText(BRAND.name, TEXT_STYLES.wordmark, { left: left + 25, top: top + 14 });
      canvas.drawText(t('certificateTitle'), TEXT_STYLES.display, { left, top: top + 44 });
      canvas.drawText(
        t('issuedAt', { time: formatTime(evidence.exportedAt) }),
        { ...TEXT_STYLES.body, color: COLORS.onDarkSecondary },
        { left, top: top + 74 },
      );

      const center = { left: MARGIN + CONTENT_WIDTH - 70, top: top + BANNER_HEIGHT / 2 };
      canvas.strokePath(createRosettePath(), { color: COLORS.ornament, width: 0.5 }, center);
      canvas.strokePath(CHECK_MARK_PATH, { color: COLORS.accent, width: 3.5 }, center);
    },
  };
}
