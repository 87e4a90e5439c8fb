import { foldForSearch } from '../text';

const MAX_PREFIX_LENGTH = 24;
/** Firestore allows 100 filters in a query, and the three audiences triple each of ours. */
const MAX_TERM_COUNT = 24;

const UNSPACED_RUN =
  /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;

/** Also drops the differences that a keyboard may not offer, such as "ř", "ß" and "ı". "й" stays a letter. */
function foldLetters(text: string): string {
  return foldForSearch(text.replace(/\p{Cf}/gu, '').toUpperCase())
    .replaceAll('ς', 'σ')
    .normalize('NFD')
    .replace(/([a-zα-ω])\p{M}+/gu, '$1')
    .normalize('NFC');
}

/** In a script without spaces a word can begin at any character, so each starts a bigram. */
function splitUnspacedRun(run: string): string[] {
  const characters = [...run];
  return characters.map((_, index) => characters.slice(index, index + 2).join(''));
}

/** Digits form words of their own, so that "7" finds "№7" and "2041" finds "INV2041". */
function splitWords(text: string): string[] {
  const runs = foldLetters(text).match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
  return runs
    .flatMap((run) => run.split(UNSPACED_RUN))
    .flatMap((run) => (UNSPACED_RUN.test(run) ? splitUnspacedRun(run) : run))
    .filter((word) => word !== '')
    .map((word) => [...word].slice(0, MAX_PREFIX_LENGTH).join(''));
}

/** What the index stores for `text`: every beginning of every word. */
export function listPrefixes(text: string): string[] {
  return splitWords(text).flatMap((word) =>
    [...word].map((_, index, characters) => characters.slice(0, index + 1).join('')),
  );
}

/** The prefixes that an entry must have to match the query `text`. */
export function listSearchTerms(text: string): string[] {
  return [...new Set(splitWords(text))].slice(0, MAX_TERM_COUNT);
}
