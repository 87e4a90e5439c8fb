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

/** Each of its streams fails its checksum only after 60 MiB of output, which costs time but little memory. */
export function createCpuBomb(): Buffer {
  const deflated = deflateSpaces(60);
  const stream = formatStream(
    '/Filter [/Fl /Fl]',
    deflateSync(deflated.fill(0, deflated.length - 4)),
  );
  return createOnePagePdf(...Array(5000).fill(stream));
}

function repeatAfterHeader(text: string, byteCount: number): Buffer {
  return Buffer.from(`%PDF-1.7\n${text.repeat(byteCount / text.length)}\n%%EOF\n`);
}

/** Files that would exhaust a parser without limits. */
export const HOSTILE_PDFS: Record<string, () => Buffer> = {
  'a page tree that is its own child': () => createPdfWithTree('/Count 1 /Kids [2 0 R]'),
  'a page tree that loops after page 1': () => createPdfWithTree('/Count 2 /Kids [3 0 R 2 0 R]'),
  'streams that each name many filters': () =>
    repeatAfterHeader('/Fl/Fl/Fl/Fl/Fl/Fl stream\nxendstream ', 8192),
  'a million empty streams': () => repeatAfterHeader('stream\nendstream ', 24 * MEBIBYTE),
  'content that inflates hugely': () =>
    createOnePagePdf(formatStream('/Filter /FlateDecode', deflateSpaces(100))),
  'content that inflates hugely in two passes': () =>
    createOnePagePdf(
      formatStream('/Filter [/FlateDecode /FlateDecode]', deflateSync(deflateSpaces(100))),
    ),
  'a thousand small streams that inflate to 4 GiB together': () =>
    createOnePagePdf(...Array(1000).fill(formatStream('/Filter /FlateDecode', deflateSpaces(4)))),
};
