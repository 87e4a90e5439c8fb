import { createInstance } from 'i18next';

import type { Language } from '../../../core/schemas/fields';

type PluralSuffix = `_${Intl.LDMLPluralRule}`;
type WithoutPluralSuffix<Key> = Key extends `${infer Base}${PluralSuffix}` ? Base : Key;

export type Translate<Strings> = (
  key: WithoutPluralSuffix<keyof Strings & string>,
  values?: Record<string, string | number>,
) => string;

/** A typed translator over one feature's flat string tables. Its output is plain text, to be escaped by the renderer. */
export function createTranslator<Strings extends Record<string, string>>(
  strings: { en: Strings; ru: Record<keyof Strings, string> },
  language: Language,
): Translate<Strings> {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: strings[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The app's typed keys are a global declaration, which does not describe these tables.
  return i18n.t as unknown as Translate<Strings>;
}
