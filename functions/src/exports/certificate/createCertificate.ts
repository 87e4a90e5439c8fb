import type { PDF } from '@libpdf/core';

import { createBannerBlock } from './bannerBlock';
import { createAttachmentBlock, createFactsBlock, createTitleBlock } from './documentBlocks';
import {
  type Block,
  type CertificateContext,
  COLORS,
  createHeadingBlock,
  MARGIN,
  PAGE_SIZE,
  TEXT_STYLES,
} from './layout';
import { createNotesBlock } from './notesBlock';
import { createParticipantBlock } from './participantBlock';
import { BRAND } from '../../../../core/brand';
import type { ExportSource } from '../exportSource';
import { createExportText } from '../exportText';
import type { AppendBlocker } from '../pdf/appending';
import { Canvas } from '../pdf/Canvas';

const FOOTER_TOP = PAGE_SIZE.height - 40;
const CONTENT_BOTTOM = FOOTER_TOP - 12;

interface CertificateOptions {
  /** Set if the original is attached to this certificate. */
  appendBlocker?: AppendBlocker;
  /** Set if this certificate accompanies evidence.json. */
  evidenceSha256?: string;
}

/** The certificate as a PDF of its own, not yet sealed. */
export function createCertificate(
  { evidence, locale }: ExportSource,
  { appendBlocker, evidenceSha256 }: CertificateOptions = {},
): PDF {
  const canvas = new Canvas();
  const context = { canvas, evidence, ...createExportText(locale) };
  const { t } = context;
  drawBlocks(canvas, [
    createBannerBlock(context),
    ...(appendBlocker ? [createAttachmentBlock(context, appendBlocker)] : []),
    createHeadingBlock(canvas, t('documentHeading')),
    createTitleBlock(context),
    createFactsBlock(context, evidenceSha256),
    createHeadingBlock(canvas, t('participantsHeading')),
    ...evidence.participants.map((participant) => createParticipantBlock(context, participant)),
    createNotesBlock(context),
  ]);
  drawFooters(context);

  const pdf = canvas.finishPdf();
  pdf.setMetadata({
    title: evidence.document.title,
    subject: t('certificateTitle'),
    author: BRAND.name,
    creator: BRAND.name,
    creationDate: new Date(evidence.exportedAt),
    modificationDate: new Date(evidence.exportedAt),
    language: locale.language,
  });
  return pdf;
}

function drawBlocks(canvas: Canvas, blocks: Block[]): void {
  canvas.addPage(PAGE_SIZE);
  let top = MARGIN;
  for (const block of blocks) {
    if (top + block.height > CONTENT_BOTTOM) {
      canvas.addPage(PAGE_SIZE);
      top = MARGIN;
    }
    block.draw(top);
    top += block.height;
  }
}

function drawFooters({ canvas, evidence, t }: CertificateContext): void {
  const style = TEXT_STYLES.caption;
  const top = FOOTER_TOP;
  canvas.drawOnEachPage((pageNumber, pageCount) => {
    const pageLabel = t('pageNumber', { pageNumber, pageCount });
    const pageLabelLeft = PAGE_SIZE.width - MARGIN - canvas.measureWidth(pageLabel, style);
    canvas.drawLogo({ left: MARGIN - 1, top }, style.lineHeight, COLORS.primary);
    canvas.drawText(`${BRAND.name} · ${evidence.document.id}`, style, { left: MARGIN + 14, top });
    canvas.drawText(pageLabel, style, { left: pageLabelLeft, top });
  });
}
