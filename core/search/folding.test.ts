import { expect, it } from 'vitest';

import { containsSearchText } from './folding';

it.each([
  ['Łódź office', 'lodz'],
  ['Sean O’Brien', 'obrien'],
  ['J.P. Morgan', ' JP Morgan '],
  ['ООО «Берёзка»', 'ооо березка'],
])('"%s" contains "%s"', (text, searchText) => {
  expect(containsSearchText(text, searchText)).toBe(true);
});

it('does not match other letters', () => {
  expect(containsSearchText('Łódź office', 'lods')).toBe(false);
});
