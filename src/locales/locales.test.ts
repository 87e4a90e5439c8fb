import { describe, expect, it } from 'vitest';

import { en } from './en';
import { ru } from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenStrings(strings: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

/** Each key without its plural suffix, with the placeholders that its forms use. */
function listPlaceholders(strings: object) {
  const placeholders: Record<string, Set<string>> = {};
  for (const [key, text] of flattenStrings(strings)) {
    const names = (placeholders[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    for (const name of text.match(/{{.+?}}/g) ?? []) names.add(name);
  }
  return placeholders;
}

it('Russian has the keys and placeholders of English', () => {
  expect(listPlaceholders(ru)).toEqual(listPlaceholders(en));
});

describe.each([
  ['en', en],
  ['ru', ru],
])('%s', (language, strings) => {
  it('has every plural form of the language', () => {
    const keys = flattenStrings(strings).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});
