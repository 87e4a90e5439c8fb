import { PDF, PdfStream } from '@libpdf/core';

import { type AppendBlocker, findAppendBlocker } from './appending';
import { listDicts, listResolvedItems, setEntries } from './objects';
import { assertThat } from '../../../../core/errors';
import { parsePdf } from '../../pdf/parsePdf';
import type { ExportSource } from '../exportSource';

/** An invalid offset, which makes a parser rebuild the cross-reference table from the objects. */
const INVALID_TRAILER = Buffer.from('\nstartxref\n1\n%%EOF\n');

/** Null unless the editing library finds `pageCount` pages and all of their content streams. */
async function loadAllPages(bytes: Uint8Array, pageCount: number): Promise<PDF | null> {
  try {
    const pdf = await PDF.load(bytes);
    const contents = pdf.getPages().flatMap(({ dict }) => listResolvedItems(pdf, dict, 'Contents'));
    const hasAllContents = contents.every((item) => item instanceof PdfStream);
    return hasAllContents && pdf.getPageCount() === pageCount ? pdf : null;
  } catch {
    return null;
  }
}

/** pdf.js accepted the file at upload, and tolerates more than the editing library. */
async function rewriteWithPdfjs(bytes: Buffer): Promise<PDF> {
  const rewritten = await parsePdf(bytes, (parsed) => parsed.extractPages([{ document: null }]));
  assertThat(rewritten, 'pdf_damaged', 'pdf.js could not rewrite the file');
  const pdf = await PDF.load(rewritten);
  // The editing library skips a page that lacks its /Type, which pdf.js does not add.
  const nodes = new Set(listDicts(pdf, pdf.getCatalog(), 'Pages'));
  for (const node of nodes) {
    setEntries(node, { Type: node.has('Kids') ? 'Pages' : 'Page' });
    listDicts(pdf, node, 'Kids').forEach((kid) => nodes.add(kid));
  }
  return PDF.load(await pdf.save());
}

/** Opens the original for editing, and repairs it if it has to. */
export async function loadOriginal({
  original,
  evidence,
}: ExportSource): Promise<{ pdf: PDF; blocker: AppendBlocker | null }> {
  const { pageCount } = evidence.document.file;
  const pdf = await loadAllPages(original, pageCount);
  if (pdf) return { pdf, blocker: findAppendBlocker(pdf, original) };

  const bytes = Buffer.concat([original, INVALID_TRAILER]);
  const repaired = (await loadAllPages(bytes, pageCount)) ?? (await rewriteWithPdfjs(bytes));
  assertThat(
    repaired.getPageCount() === pageCount,
    'pdf_damaged',
    `The repaired file has ${repaired.getPageCount()} pages, not ${pageCount}`,
  );
  return { pdf: repaired, blocker: 'repaired' };
}
