import {
  type Block,
  type CertificateContext,
  COLORS,
  CONTENT_WIDTH,
  drawDivider,
  MARGIN,
  PANEL_PADDING,
  TEXT_STYLES,
  VALUE_LEFT,
} from './layout';
import { formatHash } from '../../../../core/hashing';
import { getKeyFingerprint } from '../../../../core/signing/ed25519';
import type { EvidenceParticipant } from '../evidence/evidenceSchema';

const ROW_PADDING = 8;
const NAME_WIDTH = 240;
const ROLE_LEFT = MARGIN + 256;
const ACTION_LEFT = MARGIN + 346;
const FINGERPRINT_GAP = 6;
const FINGERPRINT_HEIGHT = 20;

const ACTION_COLORS = {
  sent: COLORS.text,
  approved: COLORS.primary,
  signed: COLORS.success,
  none: COLORS.textSecondary,
};

function createFingerprintBlock(
  { canvas, evidence, t }: CertificateContext,
  signatureNumber: number,
): Block {
  const signature = evidence.signatures[signatureNumber - 1];
  if (!signature) throw new Error(`No signature has signatureNumber ${signatureNumber}`);
  return {
    height: FINGERPRINT_GAP + FINGERPRINT_HEIGHT,
    draw(blockTop) {
      const top = blockTop + FINGERPRINT_GAP;
      const lineHeight = FINGERPRINT_HEIGHT;
      canvas.fillBox(
        { left: MARGIN, top, width: CONTENT_WIDTH, height: FINGERPRINT_HEIGHT, radius: 5 },
        COLORS.tint,
      );
      canvas.drawText(
        t('keyFingerprint', { signatureNumber }),
        { ...TEXT_STYLES.caption, lineHeight },
        { left: MARGIN + PANEL_PADDING, top },
      );
      canvas.drawText(
        formatHash(getKeyFingerprint(signature.publicKey)),
        { ...TEXT_STYLES.hash, lineHeight },
        { left: VALUE_LEFT, top },
      );
    },
  };
}

/** One row: name and position, role, action and time, and a signer's key fingerprint. */
export function createParticipantBlock(
  context: CertificateContext,
  participant: EvidenceParticipant,
): Block {
  const { canvas, t, formatTime } = context;
  const { role, at, signatureNumber } = participant;
  const action = participant.action ?? 'none';
  const name = canvas.layOutParagraph(participant.fullName, TEXT_STYLES.strong, NAME_WIDTH);
  const position = canvas.layOutParagraph(
    participant.position ?? '',
    TEXT_STYLES.secondary,
    NAME_WIDTH,
  );
  const actionStyle = {
    ...TEXT_STYLES.strong,
    size: TEXT_STYLES.body.size,
    color: ACTION_COLORS[action],
  };
  const columnsHeight = Math.max(
    name.height + position.height,
    actionStyle.lineHeight + TEXT_STYLES.secondary.lineHeight,
  );
  const fingerprint =
    signatureNumber === null ? null : createFingerprintBlock(context, signatureNumber);

  return {
    height: columnsHeight + (fingerprint?.height ?? 0) + 2 * ROW_PADDING,
    draw(blockTop) {
      const top = blockTop + ROW_PADDING;
      drawDivider(canvas, blockTop);
      canvas.drawParagraph(name, { left: MARGIN, top });
      canvas.drawParagraph(position, { left: MARGIN, top: top + name.height });
      canvas.drawText(t(`role_${role}`), TEXT_STYLES.body, { left: ROLE_LEFT, top });
      canvas.drawText(t(`action_${action}`), actionStyle, { left: ACTION_LEFT, top });
      if (at !== null) {
        canvas.drawText(formatTime(at), TEXT_STYLES.secondary, {
          left: ACTION_LEFT,
          top: top + actionStyle.lineHeight,
        });
      }
      fingerprint?.draw(top + columnsHeight);
    },
  };
}
