import type { Language } from '../../../core/schemas/fields';

const LOCALES: Record<Language, string> = { en: 'en-GB', ru: 'ru-RU' };

/** The server does not know the reader's time zone, so it writes UTC and says so. */
export function formatUtcTime(time: number, language: Language): string {
  const options = { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' } as const;
  return `${new Date(time).toLocaleString(LOCALES[language], options)} UTC`;
}
