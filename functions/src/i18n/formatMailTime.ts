import { resolveTimeZone } from './resolveTimeZone';
import type { Language } from '../../../core/schemas/fields';
import type { User } from '../../../core/schemas/user';

const LOCALES: Record<Language, string> = { en: 'en-GB', ru: 'ru-RU' };

/** In the reader's time zone, which it names, because they may have travelled since it was stored. */
export function formatMailTime(time: number, reader: Pick<User, 'language' | 'timeZone'>): string {
  const timeZone = resolveTimeZone(reader.timeZone ?? null);
  return new Date(time).toLocaleString(LOCALES[reader.language], {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: timeZone === 'UTC' ? 'short' : 'shortOffset',
  });
}
