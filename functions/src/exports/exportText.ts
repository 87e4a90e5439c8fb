import { exportStrings } from './exportStrings';
import type { Language } from '../../../core/schemas/fields';
import { createTranslator } from '../i18n/createTranslator';
import { resolveTimeZone } from '../i18n/resolveTimeZone';

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', ru: 'ru' };

export interface ExportLocale {
  language: Language;
  timeZone: string | null;
}

export function createExportTranslator(language: Language) {
  return createTranslator(exportStrings, language);
}

/** The translator and the time format of a certificate. Every time names its zone. */
export function createExportText(locale: ExportLocale) {
  const timeZone = resolveTimeZone(locale.timeZone);
  const timeFormat = new Intl.DateTimeFormat(DATE_LOCALES[locale.language], {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    timeZone,
    timeZoneName: timeZone === 'UTC' ? 'short' : 'shortOffset',
  });
  return {
    t: createExportTranslator(locale.language),
    formatTime: (time: number) => timeFormat.format(time),
  };
}

export type ExportText = ReturnType<typeof createExportText>;
