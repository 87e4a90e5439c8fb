import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ru } from './ru';
import { LIMITS } from '../../core/limits';
import { type Language, languageSchema } from '../../core/schemas/fields';

function getDeviceLanguage(): Language {
  return languageSchema.catch('en').parse(getLocales()[0].languageCode);
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, ru: { translation: ru } },
  // React renders strings as text, so escaping would show entities. Any message can name a limit.
  interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
});

export function applyLanguage(language: Language | null): void {
  void i18next.changeLanguage(language ?? getDeviceLanguage());
}

export function getLanguage(): Language {
  return languageSchema.parse(i18next.language);
}
