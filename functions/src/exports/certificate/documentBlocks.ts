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
import type { TextStyle } from '../pdf/Canvas';

const PANEL_GAP = 8;
const FACT_GAP = 3;
const PANEL_BOX = { left: MARGIN, width: CONTENT_WIDTH, radius: PANEL_RADIUS };
const PANEL_TEXT_LEFT = MARGIN + PANEL_PADDING;
const VALUE_WIDTH = MARGIN + CONTENT_WIDTH - PANEL_PADDING - VALUE_LEFT;

export interface Reproduction {
  blocker: AppendBlocker;
  isOriginalAttached: boolean;
}

export function createTitleBlock({ canvas, evidence }: CertificateContext): Block {
  const title = canvas.layOutParagraph(evidence.document.title, TEXT_STYLES.title, CONTENT_WIDTH);
  return {
    height: title.height,
    draw: (top) => canvas.drawParagraph(title, { left: MARGIN, top }),
  };
}

function listFacts({ evidence, t }: CertificateContext, evidenceSha256: string | undefined) {
  const { document, audit } = evidence;
  const style: TextStyle = TEXT_STYLES.hash;
  const facts = [
    { label: t('documentId'), value: document.id, style },
    { label: t('pageCount'), value: String(document.file.pageCount), style },
    { label: t('fileHash'), value: formatHash(document.file.sha256), style },
  ];
  if (document.workspaceName) {
    const nameStyle = { ...TEXT_STYLES.strong, size: 9, lineHeight: style.lineHeight };
    facts.unshift({ label: t('workspace'), value: document.workspaceName, style: nameStyle });
  }
  if (audit) {
    const { sequence, hash } = audit.head;
    facts.push({ label: t('auditHash', { sequence }), value: formatHash(hash), style });
  }
  if (evidenceSha256)
    facts.push({ label: t('evidenceHash'), value: formatHash(evidenceSha256), style });
  return facts;
}

export function createFactsBlock(
  context: CertificateContext,
  evidenceSha256: string | undefined,
): Block {
  const { canvas } = context;
  const rows = listFacts(context, evidenceSha256).map(({ label, value, style }) => ({
    label,
    value: canvas.layOutParagraph(value, style, VALUE_WIDTH),
  }));
  const rowsHeight = rows.reduce((sum, { value }) => sum + value.height + FACT_GAP, -FACT_GAP);
  const height = rowsHeight + 2 * PANEL_PADDING;
  return {
    height: PANEL_GAP + height,
    draw(blockTop) {
      canvas.fillBox({ ...PANEL_BOX, top: blockTop + PANEL_GAP, height }, COLORS.tint);
      let top = blockTop + PANEL_GAP + PANEL_PADDING;
      for (const { label, value } of rows) {
        canvas.drawText(label, TEXT_STYLES.secondary, { left: PANEL_TEXT_LEFT, top });
        canvas.drawParagraph(value, { left: VALUE_LEFT, top });
        top += value.height + FACT_GAP;
      }
    },
  };
}

/** Says why the pages are reproduced, and where the original is. */
export function createReproductionBlock(
  { canvas, t }: CertificateContext,
  { blocker, isOriginalAttached }: Reproduction,
): Block {
  const location = isOriginalAttached
    ? t('originalAttached', { fileName: ORIGINAL_FILE_NAME })
    : t('originalInPack');
  const note = canvas.layOutParagraph(
    `${t(`blocker_${blocker}`)} ${location}`,
    TEXT_STYLES.secondary,
    CONTENT_WIDTH,
  );
  return {
    height: PANEL_GAP + note.height,
    draw: (top) => canvas.drawParagraph(note, { left: MARGIN, top: top + PANEL_GAP }),
  };
}
