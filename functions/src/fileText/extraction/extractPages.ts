import { readPageLines, type TextLine } from './readPageLines';
import { assertThat } from '../../../../core/errors';
import type { FileText } from '../../../../core/fileText/types';
import { LIMITS } from '../../../../core/limits';
import { type ParsedPdf, parsePdf } from '../../pdf/parsePdf';

/** A scan can carry this much real text: a scanner's stamp, or a page number. */
const MAX_STAMP_LENGTH = 300;
/** What a glyph becomes when its font does not map it to Unicode. */
const UNMAPPED_CHARACTERS = /[\p{Co}\uFFFD]/gu;
const LETTERS_AND_DIGITS = /[\p{L}\p{N}]/gu;

export interface ExtractedPage {
  pageNumber: number;
  lines: TextLine[];
  /** False if `lines` are not what a person reads on the page. */
  isReadable: boolean;
}

export async function extractPages(bytes: Buffer): Promise<ExtractedPage[]> {
  const pages = await parsePdf(bytes, readPages);
  const sparsePageNumbers = pages
    .filter(({ lines, isReadable }) => isReadable && joinPageText(lines).length <= MAX_STAMP_LENGTH)
    .map(({ pageNumber }) => pageNumber);
  if (sparsePageNumbers.length === 0) return pages;

  const { findScannedPages } = await import('./findScannedPages');
  const scannedPageNumbers = new Set(await findScannedPages(bytes, sparsePageNumbers));
  return pages.map((page) =>
    scannedPageNumbers.has(page.pageNumber) ? { ...page, isReadable: false } : page,
  );
}

export async function extractFileText(bytes: Buffer): Promise<FileText> {
  const pages = await extractPages(bytes);
  return {
    pageTexts: pages.map(({ lines }) => joinPageText(lines)),
    unreadPageNumbers: listUnreadPageNumbers(pages),
  };
}

export function listUnreadPageNumbers(pages: ExtractedPage[]): number[] {
  return pages.filter(({ isReadable }) => !isReadable).map(({ pageNumber }) => pageNumber);
}

export function joinPageText(lines: TextLine[]): string {
  return lines.map(({ text }) => text).join('\n');
}

async function readPages(pdf: ParsedPdf): Promise<ExtractedPage[]> {
  const pages: ExtractedPage[] = [];
  let totalLength = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    // A damaged page is reported as unread, and the others are still extracted.
    const lines = await pdf
      .getPage(pageNumber)
      .then(readPageLines)
      .catch(() => []);
    const text = joinPageText(lines);
    totalLength += text.length;
    assertThat(
      text.length <= LIMITS.pageTextLength && totalLength <= LIMITS.fileTextLength,
      'text_too_large',
      `Page ${pageNumber} has ${text.length} characters, which makes ${totalLength} in all`,
    );
    pages.push({ pageNumber, lines, isReadable: isLegibleText(text) });
  }
  return pages;
}

function isLegibleText(text: string): boolean {
  const countMatches = (pattern: RegExp) => text.length - text.replace(pattern, '').length;
  return countMatches(LETTERS_AND_DIGITS) > countMatches(UNMAPPED_CHARACTERS);
}
