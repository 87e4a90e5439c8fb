import { expect, it } from 'vitest';

import { createPageMatcher, indexPage } from './findMatches';

function listMatchedTexts(text: string, query: string, maxCount = 10): string[] {
  return createPageMatcher(query)(indexPage(text, 1), maxCount)
    .flatMap(({ segments }) => segments)
    .filter(({ type }) => type === 'match')
    .map((segment) => segment.text);
}

it.each([
  ['another case', 'termination', 'TERMINATION'],
  ['accents', 'dvorak', 'Dvořák'],
  ['decomposed accents', 'café', 'cafe\u0301'],
  ['stroked letters', 'lodz', 'Łódź'],
  ['a sharp s', 'strasse', 'Straße'],
  ['a ligature', 'office', 'oﬃce'],
  ['another dash', '2024-117', '2024–117'],
  ['a typographic apostrophe', "o'brien", 'O’Brien'],
  ['other quotation marks', '"Ромашка"', '«Ромашка»'],
  ['other white space', '30\u00A0 days', '30 days'],
  ['grouped digits', '1000000', '1 000 000'],
  ['a hyphen', 'non exclusive', 'non-exclusive'],
  ['letter spacing', 'agreement', 'A G R E E M E N T'],
  ['ё', 'счет', 'Счёт'],
  ['a final sigma', 'ΟΡΟΣ', 'όρος'],
  ['Arabic vowel points', 'عقد', 'عَقْد'],
  ['full-width digits', '45', '４５'],
])('finds text with %s', (_, query, text) => {
  expect(listMatchedTexts(`Æon ﬁ ${text} end`, query)).toEqual([text]);
});

it.each([
  ['a phrase', 'late payment', 'a late\npayment fee', 'late payment'],
  ['a hyphenated word', 'terminat', 'on termi-\nnation', 'termi-nat'],
  ['a script without spaces', '合同', '本合\n同条款', '合同'],
])('finds %s across a line break', (_, query, text, matchedText) => {
  expect(listMatchedTexts(text, query)).toEqual([matchedText]);
});

it.each([
  ['parts of two words', 'term', 'after May'],
  ['parts of two numbers', '30', '13 05'],
  ['й as и', 'мои', 'мой'],
  ['a query of separators', ' - ', 'a - b'],
  ['the query as a pattern', 'a.c', 'abc'],
])('does not match %s', (_, query, text) => {
  expect(listMatchedTexts(text, query)).toEqual([]);
});

it('stops at `maxCount` matches', () => {
  expect(listMatchedTexts('fee fee fee', 'fee', 2)).toHaveLength(2);
});

it('cuts the context of a match at whole words', () => {
  const text = `${'before '.repeat(20)}fee${' after'.repeat(20)}`;
  const [match] = createPageMatcher('fee')(indexPage(text, 1), 1);
  expect(match.segments.map((segment) => segment.text).join('')).toMatch(
    /^…(before )+fee( after)+…$/,
  );
});
