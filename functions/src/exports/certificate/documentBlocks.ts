import {
  type Block,
  type CertificateContext,
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  PANEL_PADDING,
  PANEL_RADIUS,
  TEXT_STYLES,
  VALUE_LEFT,
} from './layout';
import { formatHash } from '../../../../core/hashing';
import { ORIGINAL_FILE_NAME } from '../exportSource';
import type { AppendBlocker } from '../pdf/appending';

const PANEL_GAP = 10;
const FACT_GAP = 5;
const PANEL_BOX = { left: MARGIN, width: CONTENT_WIDTH, radius: PANEL_RADIUS };
const PANEL_TEXT_LEFT = MARGIN + PANEL_PADDING;

export function createTitleBlock({ canvas, evidence }: CertificateContext): Block {
  const title = canvas.layOutParagraph(evidence.document.title, TEXT_STYLES.title, CONTENT_WIDTH);
  return {
    height: title.height,
    draw: (top) => canvas.drawParagraph(title, { left: MARGIN, top }),
  };
}

export function createFactsBlock(
  { canvas, evidence, t }: CertificateContext,
  evidenceSha256: string | undefined,
): Block {
  const { document, audit } = evidence;
  const facts = [
    { label: t('documentId'), value: document.id },
    { label: t('pageCount'), value: String(document.file.pageCount) },
    { label: t('fileHash'), value: formatHash(document.file.sha256) },
  ];
  if (audit) {
    const { sequence, hash } = audit.head;
    facts.push({ label: t('auditHash', { sequence }), value: formatHash(hash) });
  }
  if (evidenceSha256) facts.push({ label: t('evidenceHash'), value: formatHash(evidenceSha256) });

  const rowHeight = TEXT_STYLES.hash.lineHeight + FACT_GAP;
  const height = facts.length * rowHeight - FACT_GAP + 2 * PANEL_PADDING;
  return {
    height: PANEL_GAP + height,
    draw(blockTop) {
      canvas.fillBox({ ...PANEL_BOX, top: blockTop + PANEL_GAP, height }, COLORS.tint);
      for (const [index, { label, value }] of facts.entries()) {
        const top = blockTop + PANEL_GAP + PANEL_PADDING + index * rowHeight;
        canvas.drawText(label, TEXT_STYLES.secondary, { left: PANEL_TEXT_LEFT, top });
        canvas.drawText(value, TEXT_STYLES.hash, { left: VALUE_LEFT, top });
      }
    },
  };
}

/** Says that the original is an attachment, and why. */
export function createAttachmentBlock(
  { canvas, t }: CertificateContext,
  blocker: AppendBlocker,
): Block {
  const titleStyle = { ...TEXT_STYLES.strong, color: COLORS.warning };
  const message = canvas.layOutParagraph(
    `${t(`blocker_${blocker}`)} ${t('attachedHelp', { fileName: ORIGINAL_FILE_NAME })}`,
    { ...TEXT_STYLES.body, color: COLORS.warning },
    CONTENT_WIDTH - 2 * PANEL_PADDING,
  );
  const height = titleStyle.lineHeight + message.height + 2 * PANEL_PADDING;
  return {
    height: PANEL_GAP + height,
    draw(blockTop) {
      const top = blockTop + PANEL_GAP + PANEL_PADDING;
      canvas.fillBox({ ...PANEL_BOX, top: blockTop + PANEL_GAP, height }, COLORS.warningFill);
      canvas.drawText(t('attachedTitle'), titleStyle, { left: PANEL_TEXT_LEFT, top });
      canvas.drawParagraph(message, { left: PANEL_TEXT_LEFT, top: top + titleStyle.lineHeight });
    },
  };
}
