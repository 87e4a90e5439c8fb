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
import { type EvidenceParticipant, findSignature } from '../evidence/evidenceSchema';
import { drawSignature } from '../marks/drawSignature';
import { drawColumn, layOutColumn } from '../pdf/textColumn';

const ROW_PADDING = 7;
const IDENTITY_WIDTH = 240;
const ACTION_COLUMN = { left: MARGIN + 250, width: 152 };
const SIGNATURE_BOX = { left: MARGIN + 407, width: 100, height: 34 };
const FINGERPRINT_GAP = 4;
const FINGERPRINT_HEIGHT = 17;

const ACTION_COLORS = {
  sent: COLORS.text,
  approved: COLORS.primary,
  signed: COLORS.success,
  none: COLORS.textSecondary,
};

function drawFingerprint(
  { canvas }: CertificateContext,
  label: string,
  publicKey: string,
  top: number,
): void {
  const lineHeight = FINGERPRINT_HEIGHT;
  canvas.fillBox(
    { left: MARGIN, top, width: CONTENT_WIDTH, height: FINGERPRINT_HEIGHT, radius: 5 },
    COLORS.tint,
  );
  canvas.drawText(
    label,
    { ...TEXT_STYLES.caption, lineHeight },
    { left: MARGIN + PANEL_PADDING, top },
  );
  canvas.drawText(
    formatHash(getKeyFingerprint(publicKey)),
    { ...TEXT_STYLES.hash, lineHeight },
    { left: VALUE_LEFT, top },
  );
}

function layOutIdentity(
  { canvas, t, formatName }: CertificateContext,
  participant: EvidenceParticipant,
) {
  const { position, email } = participant;
  const texts = [
    { text: formatName(participant), style: TEXT_STYLES.strong },
    { text: position ?? '', style: TEXT_STYLES.secondary },
    { text: email ? t('confirmedEmail', { email }) : '', style: TEXT_STYLES.secondary },
  ];
  return layOutColumn(canvas, texts, IDENTITY_WIDTH);
}

function layOutAction(
  { canvas, t, formatTime }: CertificateContext,
  participant: EvidenceParticipant,
) {
  const { role, at } = participant;
  const action = participant.action ?? 'none';
  const texts = [
    {
      text: `${t(`role_${role}`)} · ${t(`action_${action}`)}`,
      style: { ...TEXT_STYLES.strong, size: TEXT_STYLES.body.size, color: ACTION_COLORS[action] },
    },
    { text: at === null ? '' : formatTime(at), style: TEXT_STYLES.secondary },
  ];
  return layOutColumn(canvas, texts, ACTION_COLUMN.width);
}

/** One row: who, what they did and when, and a signer's signature and key fingerprint. */
export function createParticipantBlock(
  context: CertificateContext,
  participant: EvidenceParticipant,
): Block {
  const { canvas, evidence, t } = context;
  const identity = layOutIdentity(context, participant);
  const action = layOutAction(context, participant);
  const signature = findSignature(evidence, participant);
  const columnsHeight = Math.max(
    identity.height,
    action.height,
    signature ? SIGNATURE_BOX.height : 0,
  );
  const fingerprintHeight = signature ? FINGERPRINT_GAP + FINGERPRINT_HEIGHT : 0;

  return {
    height: columnsHeight + fingerprintHeight + 2 * ROW_PADDING,
    draw(blockTop) {
      const top = blockTop + ROW_PADDING;
      drawDivider(canvas, blockTop);
      drawColumn(canvas, identity, { left: MARGIN, top });
      drawColumn(canvas, action, { left: ACTION_COLUMN.left, top });
      if (!signature) return;
      drawSignature(canvas, signature, { ...SIGNATURE_BOX, top });
      const label = t('keyFingerprint', {
        signatureNumber: evidence.signatures.indexOf(signature) + 1,
      });
      drawFingerprint(context, label, signature.publicKey, top + columnsHeight + FINGERPRINT_GAP);
    },
  };
}
