import { foldForSearch } from '../text';

/** Latin letters that Unicode does not decompose into a base letter and a mark. */
export const LATIN_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};

function pairLetters(letters: string, replacements: string): [string, string][] {
  return [...letters].map((letter, index) => [letter, replacements.charAt(index)]);
}

const REPLACEMENTS = new Map([
  ...Object.entries(LATIN_SPELLINGS),
  // The Cyrillic and Greek letters whose capitals are homoglyphs of Latin ones.
  ...pairLetters('авекмнорстухі', 'abekmhopctyxi'),
  ...pairLetters('αβεζηικμνορτυχ', 'abezhikmnoptyx'),
  ['ς', 'σ'],
  // Unicode classes these apostrophes as letters.
  ...pairLetters('ʻʼ', "''"),
]);
const REPLACED_LETTER = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

/** Drops the differences that a reader cannot see or a keyboard may not offer. "й" stays a letter. */
export function foldLetters(text: string): string {
  // Upper case turns "ß" into "SS", and "ı" into "I".
  return foldForSearch(text.replace(/\p{Cf}/gu, '').toUpperCase())
    .normalize('NFD')
    .replace(/([a-zæøα-ω])\p{M}+/gu, '$1')
    .normalize('NFC')
    .replace(REPLACED_LETTER, (letter) => REPLACEMENTS.get(letter) ?? letter);
}

function foldAndJoinWords(text: string): string {
  return foldLetters(text).replace(/[\s\p{P}]/gu, '');
}

/** For lists that are filtered on the device. Spaces and punctuation do not count. */
export function containsSearchText(text: string, searchText: string): boolean {
  return searchText === '' || foldAndJoinWords(text).includes(foldAndJoinWords(searchText));
}
