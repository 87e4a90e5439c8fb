import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

import { createSeededBytes } from './pdfs';

const COMMON_WORDS = 'the of and to in shall be any by or a for with not this such as is'.split(
  ' ',
);
const STEMS =
  'deliver pay agree suppl terminat notif invoic warrant assign inspect insur govern amend'.split(
    ' ',
  );
const PREFIXES = ['', '', '', 're', 'non-', 'sub', 'pre', 'co-'];
const SUFFIXES = ['ed', 'ing', 'ation', 'ment', 'able', 'er', 'ers', 'ance'];
const LINE_HEIGHT = 14;

/** The words of a contract-like text that depends only on `seed`. A few words make up half of it. */
export function createContractWords(wordCount: number, seed: string): string[] {
  const bytes = createSeededBytes(wordCount * 4, seed);
  return Array.from({ length: wordCount }, (_, index) => {
    const [kind = 0, first = 0, second = 0, third = 0] = bytes.subarray(index * 4, index * 4 + 4);
    if (kind < 128) return COMMON_WORDS[first % COMMON_WORDS.length] ?? '';
    if (kind < 136) return String(first);
    const parts = [PREFIXES[first % 8], STEMS[second % STEMS.length], SUFFIXES[third % 8]];
    return parts.join('') + (kind > 240 ? '.' : '');
  });
}

export interface TextLayout {
  /** In characters. */
  lineLength?: number;
  linesPerPage?: number;
  /** Divides a word that does not fit at the end of a line. */
  isHyphenated?: boolean;
  header?: string;
}

function breakLines(words: string[], lineLength: number, isHyphenated: boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    if (line.length + word.length <= lineLength) {
      line += `${word} `;
      continue;
    }
    const [, head, tail] = (isHyphenated && /^([a-z]+(?=-)|[a-z]{3})-?([a-z].+)$/.exec(word)) || [];
    lines.push(head ? `${line}${head}-` : line);
    line = `${tail ?? word} `;
  }
  return [...lines, line].map((text) => text.trimEnd());
}

/** Flows `words` over A4 pages that have a running header and the footer "Page 1 of 2". */
export async function createTextPdf(words: string[], layout: TextLayout = {}): Promise<Buffer> {
  const { lineLength = 90, linesPerPage = 48, isHyphenated = false } = layout;
  const lines = breakLines(words, lineLength, isHyphenated);
  const pageCount = Math.ceil(lines.length / linesPerPage);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const style = { x: 60, size: 10, font: await pdf.embedFont(StandardFonts.Helvetica) };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = pdf.addPage();
    const body = lines.slice(pageIndex * linesPerPage, (pageIndex + 1) * linesPerPage).join('\n');
    page.drawText(layout.header ?? 'Supply agreement No. 17', { ...style, y: 805 });
    page.drawText(body, { ...style, y: 770, lineHeight: LINE_HEIGHT });
    page.drawText(`Page ${pageIndex + 1} of ${pageCount}`, { ...style, y: 35 });
  }
  return Buffer.from(await pdf.save({ objectsPerTick: Infinity }));
}

/** Adds a page that is one image to `original`, or to an empty file. `stamp` is real text on it. */
export async function addScannedPage({
  original,
  stamp,
}: { original?: Buffer; stamp?: string } = {}): Promise<Buffer> {
  const pdf = original ? await PDFDocument.load(original) : await PDFDocument.create();
  const image = sharp({ create: { width: 827, height: 1170, channels: 3, background: '#ddd' } });
  const page = pdf.addPage();
  page.drawImage(await pdf.embedJpg(new Uint8Array(await image.jpeg().toBuffer())), page.getSize());
  if (stamp) page.drawText(stamp, { x: 400, y: 20, size: 8 });
  return Buffer.from(await pdf.save());
}
