import { foldText, listSourceRanges, type TextRange } from './foldText';
import type { TextSegment } from './types';
import { UNSPACED_CHARACTER, WORD_CHARACTER } from '../characterClasses';

const CONTEXT_LENGTH = { before: 24, after: 70 };
/** A hyphen at the end of a line is no break, because it can divide one word. */
const WORD_BREAK = new RegExp(`${WORD_CHARACTER}(?!-\\n)[\\s\\p{Pd}]+(?=${WORD_CHARACTER})`, 'gu');
const ADJACENT_WORD_CHARACTERS = new RegExp(`${WORD_CHARACTER}{2}`, 'u');
const UNSPACED_LINE_BREAK = new RegExp(`(${UNSPACED_CHARACTER}|\\S-)\\n`, 'gu');

export interface IndexedPage {
  pageNumber: number;
  text: string;
  foldedText: string;
}

export interface TextMatch {
  pageNumber: number;
  segments: TextSegment[];
}

export function indexPage(text: string, pageNumber: number): IndexedPage {
  return { pageNumber, text, foldedText: foldText(text) };
}

/** Puts extracted text on one line. */
export function joinLines(text: string): string {
  return text.replace(UNSPACED_LINE_BREAK, '$1').replace(/\s+/g, ' ');
}

/** Returns the function that lists up to `maxCount` matches of `query` on a page. */
export function createPageMatcher(query: string) {
  const foldedQuery = foldText(query);
  const queryBreakCount = countWordBreaks(query);

  return function findMatches(page: IndexedPage, maxCount: number): TextMatch[] {
    const { pageNumber, text, foldedText } = page;
    const matches: TextMatch[] = [];
    let sourceRanges: TextRange[] | undefined;
    let index = foldedQuery === '' ? -1 : foldedText.indexOf(foldedQuery);
    while (index >= 0 && matches.length < maxCount) {
      sourceRanges ??= listSourceRanges(text);
      const range = {
        start: sourceRanges[index]?.start ?? 0,
        end: sourceRanges[index + foldedQuery.length - 1]?.end ?? text.length,
      };
      // "1000000" finds "1 000 000", but "term" must not find "after May".
      const isMatch =
        countWordBreaks(text.slice(range.start, range.end)) <= queryBreakCount ||
        !(isInsideWord(text, range.start) || isInsideWord(text, range.end));
      if (isMatch) matches.push({ pageNumber, segments: createExcerpt(text, range) });
      index = foldedText.indexOf(foldedQuery, index + (isMatch ? foldedQuery.length : 1));
    }
    return matches;
  };
}

function countWordBreaks(text: string): number {
  return text.match(WORD_BREAK)?.length ?? 0;
}

function isInsideWord(text: string, offset: number): boolean {
  return offset > 0 && ADJACENT_WORD_CHARACTERS.test(text.slice(offset - 1, offset + 1));
}

function createExcerpt(text: string, { start, end }: TextRange): TextSegment[] {
  const contextStart = Math.max(0, start - CONTEXT_LENGTH.before);
  const contextEnd = end + CONTEXT_LENGTH.after;
  const before = joinLines(text.slice(contextStart, start));
  const after = joinLines(text.slice(end, contextEnd));
  // An ellipsis replaces the word that the limit may have cut.
  return [
    { type: 'context', text: contextStart > 0 ? before.replace(/^(\S* )?/, '…') : before },
    { type: 'match', text: joinLines(text.slice(start, end)) },
    { type: 'context', text: contextEnd < text.length ? after.replace(/( \S*)?$/, '…') : after },
  ];
}
