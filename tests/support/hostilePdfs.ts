import { deflateSync } from 'node:zlib';

import { createOnePagePdf, createPdfWithTree, formatStream } from './pdfKinds';

const MEBIBYTE = 1024 * 1024;

export function deflateSpaces(mebibyteCount: number): Buffer {
  return deflateSync(Buffer.alloc(mebibyteCount * MEBIBYTE, ' '));
}

/** The inflation check does not decode these filters, so the parser meets 200 million entries. */
export function createParserBomb(): Buffer {
  const entries =
    '/Type /XRef /Size 200000000 /W [1 2 1] /Root 2 0 R /Filter [/ASCIIHexDecode /FlateDecode /RunLengthDecode]';
  const gibibyteOfRuns = Buffer.alloc(16 * MEBIBYTE, '8101', 'hex');
  const table = formatStream(entries, deflateSync(gibibyteOfRuns).toString('hex'));
  return Buffer.from(`%PDF-1.7\n1 0 obj\n${table}\nendobj\nstartxref\n9\n%%EOF\n`);
}

/** Small files that would exhaust a parser without limits. */
export const HOSTILE_PDFS: Record<string, () => Buffer> = {
  'a page tree that is its own child': () => createPdfWithTree('/Count 1 /Kids [2 0 R]'),
  'a page tree that loops after page 1': () => createPdfWithTree('/Count 2 /Kids [3 0 R 2 0 R]'),
  'content that inflates hugely': () =>
    createOnePagePdf(formatStream('/Filter /FlateDecode', deflateSpaces(100))),
  'content that inflates hugely in two passes': () =>
    createOnePagePdf(
      formatStream('/Filter [/FlateDecode /FlateDecode]', deflateSync(deflateSpaces(100))),
    ),
  'a thousand small streams that inflate to 4 GiB together': () =>
    createOnePagePdf(...Array(1000).fill(formatStream('/Filter /FlateDecode', deflateSpaces(4)))),
};
