import { drawSignature } from './drawSignature';
import { type CertificateContext, COLORS, TEXT_STYLES } from '../certificate/layout';
import { type EvidenceParticipant, findSignature } from '../evidence/evidenceSchema';
import { clipEmptyFields } from '../forms/clipEmptyFields';
import { type Box, insetBox, type Size } from '../pdf/geometry';
import { paintOverContent } from '../pdf/pageContent';
import { drawColumn, fitColumn, scaleStyle, type StyledText } from '../pdf/textColumn';

/** A box of this area, in square points, has its text at the certificate's size. */
const REFERENCE_AREA = 240 * 80;
/** In a box that is this many times wider than high, the details stand beside the signature. */
const SIDE_BY_SIDE_RATIO = 4.5;
/** The largest share of the box's width or height that the details take. */
const DETAILS_SHARE = 0.52;

function listDetails(
  { t, formatName, formatTime }: CertificateContext,
  signer: EvidenceParticipant,
  signedAt: number,
): StyledText[] {
  const style = { ...TEXT_STYLES.secondary, lineHeight: 10.5, color: COLORS.text };
  return [
    { text: formatName(signer), style: { ...TEXT_STYLES.strong, lineHeight: 12.5 } },
    { text: signer.position ?? '', style },
    { text: t('signedAt', { time: formatTime(signedAt) }), style },
  ];
}

/** Draws `details`, and returns the part of `area` that is left for the signature. */
function drawDetails(
  { canvas }: CertificateContext,
  details: StyledText[],
  area: Box,
  gap: number,
): Box {
  const { left, top, width, height } = area;
  if (width / height < SIDE_BY_SIDE_RATIO) {
    const column = fitColumn(canvas, details, { width, height: height * DETAILS_SHARE });
    drawColumn(canvas, column, { left, top: top + height - column.height });
    return { ...area, height: Math.max(height - column.height, height * (1 - DETAILS_SHARE)) };
  }
  const signatureWidth = width * (1 - DETAILS_SHARE);
  const column = fitColumn(canvas, details, { width: width - signatureWidth, height });
  drawColumn(canvas, column, {
    left: left + signatureWidth,
    top: top + (height - column.height) / 2,
  });
  return { ...area, width: Math.max(0, signatureWidth - 2 * gap) };
}

/** The box has no background, so the signature line of the original stays visible. */
function drawBox(context: CertificateContext, signer: EvidenceParticipant, size: Size): void {
  const { canvas, evidence } = context;
  const signature = findSignature(evidence, signer);
  if (!signature) return;

  const scale = Math.sqrt((size.width * size.height) / REFERENCE_AREA);
  const barWidth = Math.min(size.width, size.height) / 50;
  const gap = 3 * barWidth;
  const area = insetBox(
    { left: gap, top: 0, width: size.width - gap, height: size.height },
    barWidth,
  );
  const details = listDetails(context, signer, signature.signedAt).map(({ text, style }) => ({
    text,
    style: scaleStyle(style, scale),
  }));
  canvas.fillBox({ left: 0, top: 0, width: barWidth, height: size.height }, COLORS.primary);
  drawSignature(canvas, signature, drawDetails(context, details, area, gap));
}

/** Draws each signer's signature, name, position and time in the box that the route gives them. */
export function drawSignatureBoxes(context: CertificateContext): void {
  const { canvas, evidence } = context;
  for (const page of canvas.pdf.getPages()) {
    const forms = evidence.participants.flatMap((signer) => {
      if (signer.placement?.page !== page.index + 1) return [];
      const { x, y, width, height } = signer.placement;
      const box = {
        left: x * page.width,
        top: y * page.height,
        width: width * page.width,
        height: height * page.height,
      };
      clipEmptyFields(canvas, page, box);
      return { ...box, reference: canvas.createForm(box, () => drawBox(context, signer, box)) };
    });
    if (forms.length > 0) paintOverContent(canvas.pdf, page, forms);
  }
}
