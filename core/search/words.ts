import { foldLetters } from './folding';
import { UNSPACED_CHARACTER } from '../characterClasses';

const MAX_TERM_LENGTH = 24;
/** A shorter term matches only the start of a word, so that "act" does not find "contract". */
const MIN_INFIX_LENGTH = 4;
/** A shorter number must not span a separator, so that "42" does not find "4/2026". */
const MIN_JOINED_NUMBER_LENGTH = 5;
const MAX_PADDED_NUMBER_LENGTH = 6;
/** Firestore allows 100 filters in a query, and the three audiences triple each of ours. */
const MAX_QUERY_TERM_COUNT = 24;
/** Firestore allows a record 40,000 index entries, of 8 MiB in all. A term takes two, of under 400 bytes each. */
const MAX_INDEXED_TERM_COUNT = 4000;

const UNSPACED_RUN = new RegExp(`(?:(?=[\\p{L}\\p{M}])${UNSPACED_CHARACTER})+`, 'gu');
/** Digits form words of their own, so that "2041" finds "INV2041". */
const WORD = /[\p{L}\p{M}]+|\p{N}+/gu;
const NUMBER_ABBREVIATION = /(?<![\p{L}\p{M}])n[or°]\.?\s*(?=\p{N})/gu;
const DOTTED_INITIALS = /(?<![\p{L}\p{M}])(?:\p{Ll}\.)+\p{Ll}(?![\p{L}\p{M}])/gu;

function isNumber(word: string): boolean {
  return /^\p{N}/u.test(word);
}

function splitWords(foldedText: string): string[] {
  return foldedText.replace(UNSPACED_RUN, ' ').match(WORD) ?? [];
}

/** In a script without spaces a word can begin at any character, so each starts a bigram. */
function listBigrams(foldedText: string): string[] {
  return (foldedText.match(UNSPACED_RUN) ?? []).flatMap((run) =>
    [...run].map((_, index, characters) => characters.slice(index, index + 2).join('')),
  );
}

function truncateTerm(term: string): string {
  return [...term].slice(0, MAX_TERM_LENGTH).join('');
}

function listPrefixes(word: string, minLength = 1): string[] {
  return [...truncateTerm(word)]
    .map((_, index, characters) => characters.slice(0, index + 1).join(''))
    .slice(minLength - 1);
}

/** "krupp" for "thyssenkrupp". */
function listInfixes(word: string): string[] {
  return [...word].flatMap((_, index, characters) =>
    listPrefixes(characters.slice(index, index + MAX_TERM_LENGTH).join(''), MIN_INFIX_LENGTH),
  );
}

/** "42" for "0042", and "0042" for "42". */
function listNumberForms(number: string): string[] {
  const unpadded = number.replace(/^0+(?=.)/, '');
  const paddedForms = Array.from({ length: MAX_PADDED_NUMBER_LENGTH }, (_, index) =>
    unpadded.padStart(index + 1, '0'),
  );
  return [...listPrefixes(unpadded), ...paddedForms.map(truncateTerm)];
}

/** "cocacola" for "coca" and "cola". Letters join only letters, and digits only digits. */
function listJoinedPrefixes(word: string, nextWords: string[]): string[] {
  let joinedWords = word;
  for (const nextWord of nextWords) {
    if (isNumber(nextWord) !== isNumber(word)) break;
    joinedWords += nextWord;
  }
  return listPrefixes(joinedWords, isNumber(word) ? MIN_JOINED_NUMBER_LENGTH : 1);
}

/** Every term that finds `text`. The starts of words come first, because the list has a limit. */
export function listIndexedTerms(text: string): string[] {
  // Normalization spells "№" as "No", which would merge with a letter beside it.
  const foldedText = foldLetters(text.replaceAll('№', ' № '));
  const words = splitWords(foldedText);
  const terms = new Set([
    ...[...words, ...listBigrams(foldedText)].flatMap((word) => listPrefixes(word)),
    ...words.filter(isNumber).flatMap(listNumberForms),
    ...words.flatMap((word, index) =>
      listJoinedPrefixes(word, words.slice(index + 1, index + MAX_TERM_LENGTH)),
    ),
    ...words.flatMap(listInfixes),
  ]);
  return [...terms].slice(0, MAX_INDEXED_TERM_COUNT);
}

/** The terms that an entry must have to match the query `text`. */
export function listSearchTerms(text: string): string[] {
  const foldedText = foldLetters(text.replaceAll('№', ' '))
    .replace(NUMBER_ABBREVIATION, ' ')
    .replace(DOTTED_INITIALS, (initials) => initials.replaceAll('.', ''));
  const terms = new Set([...splitWords(foldedText).map(truncateTerm), ...listBigrams(foldedText)]);
  return [...terms].slice(0, MAX_QUERY_TERM_COUNT);
}
