import { exportStrings } from './exportStrings';
import { isolateText } from './text/Typesetter';
import type { Language } from '../../../core/schemas/fields';
import type { Actor } from '../../../core/schemas/user';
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

/** The translator and the formats of a certificate. Every time names its zone. */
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
  const t = createExportTranslator(locale.language);
  return {
    language: locale.language,
    t,
    formatName({ fullName, isGuest, onBehalfOf }: Actor): string {
      const name = isolateText(fullName);
      if (onBehalfOf)
        return t('delegateName', { name, delegator: isolateText(onBehalfOf.fullName) });
      return isGuest ? t('guestName', { name }) : name;
    },
    formatTime: (time: number) => timeFormat.format(time),
  };
}

export type ExportText = ReturnType<typeof createExportText>;
