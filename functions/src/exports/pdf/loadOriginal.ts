import { PDF, PdfStream } from '@libpdf/core';

import { type AppendBlocker, findAppendBlocker } from './appending';
import { listDicts, listResolvedItems, setEntries } from './objects';
import { assertThat } from '../../../../core/errors';
import { parsePdf } from '../../pdf/parsePdf';
import type { ExportSource } from '../exportSource';

function hasAllPages(pdf: PDF, pageCount: number): boolean {
  const contents = pdf.getPages().flatMap(({ dict }) => listResolvedItems(pdf, dict, 'Contents'));
  return pdf.getPageCount() === pageCount && contents.every((item) => item instanceof PdfStream);
}

async function repairPdf(original: Buffer): Promise<PDF> {
  const pdf = await PDF.load(
    await parsePdf(original, (parsed) => parsed.extractPages([{ document: null }])),
  );
  // The editing library skips a page that lacks its /Type, which pdf.js does not add.
  const nodes = new Set(listDicts(pdf, pdf.getCatalog(), 'Pages'));
  for (const node of nodes) {
    setEntries(node, { Type: node.has('Kids') ? 'Pages' : 'Page' });
    listDicts(pdf, node, 'Kids').forEach((kid) => nodes.add(kid));
  }
  return PDF.load(await pdf.save());
}

/**
 * Opens `original` for editing. pdf.js, which counted its pages at upload, repairs more than the
 * editing library does, so it rewrites a file in which that library misses a page.
 */
export async function loadOriginal({
  original,
  evidence,
}: ExportSource): Promise<{ pdf: PDF; blocker: AppendBlocker | null }> {
  const { pageCount } = evidence.document.file;
  const pdf = await PDF.load(original)
    .then((loaded) => (hasAllPages(loaded, pageCount) ? loaded : null))
    .catch(() => null);
  if (pdf) return { pdf, blocker: findAppendBlocker(pdf, original) };

  const repaired = await repairPdf(original);
  assertThat(
    repaired.getPageCount() === pageCount,
    'pdf_damaged',
    `The repaired file has ${repaired.getPageCount()} pages, not ${pageCount}`,
  );
  return { pdf: repaired, blocker: 'repaired' };
}
