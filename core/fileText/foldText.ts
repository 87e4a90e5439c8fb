import { LATIN_SPELLINGS } from '../search/folding';

/** Accents, the vowel points of Hebrew and Arabic, and the Arabic tatweel. */
const OPTIONAL_MARKS = /[\u0640\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u0670]/g;
/** Spaces, dashes, apostrophes and invisible characters, which a layout or a keyboard changes. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212'`‘’ʼ]/gu;
const QUOTATION_MARKS = /[“”„«»]/g;
const RESPELLED_LETTER = new RegExp(`[${Object.keys(LATIN_SPELLINGS).join('')}]`, 'g');
const CLUSTER = /\P{M}\p{M}*|\p{M}+/gu;

/**
 * The form in which Find compares text. Unlike in `foldLetters`, a character folds independently of
 * its neighbours, and homoglyphs stay distinct, so that "не" does not find "the" in a bilingual contract.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('и\u0306', 'й')
    .replace(OPTIONAL_MARKS, '')
    .replace(SEPARATORS, '')
    .replace(QUOTATION_MARKS, '"')
    .replace(RESPELLED_LETTER, (letter) => LATIN_SPELLINGS[letter] ?? letter);
}

export interface TextRange {
  start: number;
  end: number;
}

/** For each code unit of `foldText(text)`, the range of `text` that it came from. */
export function listSourceRanges(text: string): TextRange[] {
  const foldedLengths = new Map<string, number>();
  const ranges: TextRange[] = [];
  let start = 0;
  for (const cluster of text.match(CLUSTER) ?? []) {
    const foldedLength = foldedLengths.get(cluster) ?? foldText(cluster).length;
    foldedLengths.set(cluster, foldedLength);
    const end = start + cluster.length;
    for (let index = 0; index < foldedLength; index++) ranges.push({ start, end });
    start = end;
  }
  return ranges;
}
