import type { ExtractedPage } from '../extraction/extractPages';
import type { TextLine } from '../extraction/readPageLines';

/** The fraction of a page's height, at its top and at its bottom, in which a line can be a running one. */
const MARGIN_FRACTION = 0.18;
/** Two lines whose `top` differs by less are in one row. */
const ROW_TOLERANCE = 0.004;
/** Odd and even pages can have different headers. */
const NEIGHBOR_DISTANCES = [1, 2];
/** In a longer file one repeat can be chance, as when two pages begin with a paragraph's last word. */
const MAX_PAGES_FOR_SINGLE_REPEAT = 5;
const NUMBER_PLACEHOLDER = '#';
/** The "40" of "3 of 40" or "3/40", in the text that follows the page number. */
const PAGE_TOTAL = /(?<=^\D{1,6})\d+/;
/** Each number of a line adds a pattern, so a long row of a table must not add them all. */
const MAX_NUMBERS_PER_LINE = 12;

/** One reading of a line: as constant text, or with one of its numbers as the page number. */
interface LinePattern {
  /** Equal for lines that differ only by a number that advances with the page. */
  key: string;
  /** The text that is compared between the files. */
  text: string;
}

interface MarginLine {
  line: TextLine;
  patterns: LinePattern[];
}

export interface SeparatedFile {
  /** Without their running lines. A page that has no other line is unreadable. */
  bodyPages: ExtractedPage[];
  /** Each distinct running header or footer, with its first page. */
  runningLines: { pageNumber: number; text: string }[];
}

/**
 * Takes running headers, footers and page numbers out of the text that flows between them. A line
 * that repeats in one file is a running line in both, since the other file may have a single page.
 */
export function separateRunningLines(
  oldPages: ExtractedPage[],
  newPages: ExtractedPage[],
): [SeparatedFile, SeparatedFile] {
  const oldMargins = oldPages.map((page) => listMargins(page, oldPages.length));
  const newMargins = newPages.map((page) => listMargins(page, newPages.length));
  const runningKeys = new Set([...listRepeatedKeys(oldMargins), ...listRepeatedKeys(newMargins)]);
  return [
    separateFile(oldPages, oldMargins, runningKeys),
    separateFile(newPages, newMargins, runningKeys),
  ];
}

/** The lines at the top and at the bottom of a page, each from the edge inwards. */
type Margins = [MarginLine[], MarginLine[]];

function listMargins({ lines, pageNumber }: ExtractedPage, pageCount: number): Margins {
  const listFromEdge = (getDistance: (line: TextLine) => number) =>
    lines
      .filter((line) => getDistance(line) < MARGIN_FRACTION)
      .sort((first, second) => getDistance(first) - getDistance(second))
      .map((line) => ({ line, patterns: listPatterns(line.text, pageNumber, pageCount) }));
  return [listFromEdge(({ top }) => top), listFromEdge(({ top }) => 1 - top)];
}

function listPatterns(text: string, pageNumber: number, pageCount: number): LinePattern[] {
  const numbers = [...text.matchAll(/\d+/g)].slice(-MAX_NUMBERS_PER_LINE);
  const numberedPatterns = numbers.map(({ 0: digits, index }) => {
    const offset = Number(digits) - pageNumber;
    // The printed total leaves out a cover, and pages that were attached later.
    const suffix = text
      .slice(index + digits.length)
      .replace(PAGE_TOTAL, (total) =>
        Number(total) >= Number(digits) && Number(total) <= pageCount ? NUMBER_PLACEHOLDER : total,
      );
    const maskedText = text.slice(0, index) + NUMBER_PLACEHOLDER + suffix;
    // A number that is ahead of its page can be a serial number, whose change must show.
    return { key: `${offset}\n${maskedText}`, text: offset > 0 ? text : maskedText };
  });
  return [{ key: text, text }, ...numberedPatterns];
}

function listRepeatedKeys(marginsByPage: Margins[]): string[] {
  const topsByPage = marginsByPage.map(
    (margins) =>
      new Map(
        margins.flat().flatMap(({ line, patterns }) => patterns.map(({ key }) => [key, line.top])),
      ),
  );
  const repeatedKeys = topsByPage.flatMap((topsByKey, pageIndex) =>
    [...topsByKey]
      .filter(([key, top]) =>
        NEIGHBOR_DISTANCES.some((distance) =>
          isSameRow(top, topsByPage[pageIndex + distance]?.get(key)),
        ),
      )
      .map(([key]) => key),
  );
  if (marginsByPage.length <= MAX_PAGES_FOR_SINGLE_REPEAT) return repeatedKeys;
  const repeatCounts = new Map<string, number>();
  for (const key of repeatedKeys) repeatCounts.set(key, (repeatCounts.get(key) ?? 0) + 1);
  return repeatedKeys.filter((key) => repeatCounts.get(key) !== 1);
}

function isSameRow(top: number, otherTop: number | undefined): boolean {
  return otherTop !== undefined && Math.abs(top - otherTop) < ROW_TOLERANCE;
}

/** Stops after the first row without a running line, because the body has begun there. */
function findRunningLines(margin: MarginLine[], runningKeys: Set<string>) {
  const runningLines: { line: TextLine; pattern: LinePattern }[] = [];
  let bodyTop: number | undefined;
  for (const { line, patterns } of margin) {
    if (bodyTop !== undefined && !isSameRow(line.top, bodyTop)) break;
    const pattern = patterns.find(({ key }) => runningKeys.has(key));
    if (pattern) runningLines.push({ line, pattern });
    bodyTop = isSameRow(line.top, runningLines.at(-1)?.line.top) ? undefined : line.top;
  }
  return runningLines;
}

function separateFile(
  pages: ExtractedPage[],
  marginsByPage: Margins[],
  runningKeys: Set<string>,
): SeparatedFile {
  const firstLinesByKey = new Map<string, SeparatedFile['runningLines'][number]>();
  const bodyPages = pages.map(({ pageNumber, lines, isReadable }, pageIndex) => {
    const bodyLines = new Set(lines);
    for (const margin of marginsByPage[pageIndex] ?? []) {
      for (const { line, pattern } of findRunningLines(margin, runningKeys)) {
        bodyLines.delete(line);
        if (!firstLinesByKey.has(pattern.key))
          firstLinesByKey.set(pattern.key, { pageNumber, text: pattern.text });
      }
    }
    return { pageNumber, lines: [...bodyLines], isReadable: isReadable && bodyLines.size > 0 };
  });
  return { bodyPages, runningLines: [...firstLinesByKey.values()] };
}
