import type { PDF } from '@libpdf/core';

import { createBannerBlock } from './bannerBlock';
import { createCheckBlock } from './checkBlock';
import {
  createFactsBlock,
  createReproductionBlock,
  createTitleBlock,
  type Reproduction,
} from './documentBlocks';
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
import { Canvas } from '../pdf/Canvas';
import { tagPages } from '../pdf/tagging';
import { Typesetter } from '../text/Typesetter';

const FOOTER_TOP = PAGE_SIZE.height - 40;
const CONTENT_HEIGHT = FOOTER_TOP - 8 - MARGIN;

interface CertificateOptions {
  /** Set if the pages before the certificate are not the original's own bytes. */
  reproduction?: Reproduction;
  /** Set if this certificate accompanies evidence.json. */
  evidenceSha256?: string;
}

export async function createCertificateContext(
  pdf: PDF,
  { evidence, locale, checkUrl }: ExportSource,
): Promise<CertificateContext> {
  const canvas = new Canvas(pdf, await Typesetter.create());
  return { canvas, evidence, checkUrl, ...createExportText(locale) };
}

/** Adds the certificate's pages at the end of the canvas's PDF. */
export function appendCertificate(
  context: CertificateContext,
  { reproduction, evidenceSha256 }: CertificateOptions,
): void {
  const { canvas, evidence, language, t } = context;
  const blocksByPage = paginateBlocks([
    createBannerBlock(context),
    createHeadingBlock(canvas, t('documentHeading')),
    createTitleBlock(context),
    createFactsBlock(context, evidenceSha256),
    ...(reproduction ? [createReproductionBlock(context, reproduction)] : []),
    createHeadingBlock(canvas, t('participantsHeading')),
    ...evidence.participants.map((participant) => createParticipantBlock(context, participant)),
    createCheckBlock(context),
    createNotesBlock(context),
  ]);

  const pages = blocksByPage.map((blocks, index) =>
    canvas.appendPage(PAGE_SIZE, () => {
      drawBlocks(blocks);
      drawFooter(context, index + 1, blocksByPage.length);
    }),
  );
  tagPages(canvas.pdf, pages, language);
}

function paginateBlocks(blocks: Block[]): Block[][] {
  const pages: Block[][] = [];
  let freeHeight = 0;
  for (const block of blocks) {
    if (block.height > freeHeight) {
      pages.push([]);
      freeHeight = CONTENT_HEIGHT;
    }
    pages.at(-1)?.push(block);
    freeHeight -= block.height;
  }
  return pages;
}

function drawBlocks(blocks: Block[]): void {
  let top = MARGIN;
  for (const block of blocks) {
    block.draw(top);
    top += block.height;
  }
}

function drawFooter(
  { canvas, evidence, t }: CertificateContext,
  pageNumber: number,
  pageCount: number,
): void {
  const style = TEXT_STYLES.caption;
  const top = FOOTER_TOP;
  const pageLabel = t('pageNumber', { pageNumber, pageCount });
  const pageLabelLeft = PAGE_SIZE.width - MARGIN - canvas.measureWidth(pageLabel, style);
  canvas.drawLogo({ left: MARGIN - 1, top }, style.lineHeight, COLORS.primary);
  canvas.drawText(`${BRAND.name} · ${evidence.document.id}`, style, { left: MARGIN + 14, top });
  canvas.drawText(pageLabel, style, { left: pageLabelLeft, top });
}
