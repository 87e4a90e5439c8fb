import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../core/durations';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** Formatters for the current language, in the device's time zone. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === 'ru' ? ru : enGB;

  function formatFileSize(byteCount: number): string {
    if (byteCount < MEGABYTE)
      return t('common.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) });
    const unit = byteCount < GIGABYTE ? MEGABYTE : GIGABYTE;
    const size = (byteCount / unit).toLocaleString(i18n.language, { maximumFractionDigits: 1 });
    return t(unit === MEGABYTE ? 'common.megabytes' : 'storage.gigabytes', { size });
  }

  return {
    formatDate: (time: number) => format(time, 'd MMM yyyy', { locale }),
    formatShortDate: (time: number, now: number) =>
      format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy', { locale }),
    formatDateTime: (time: number) => format(time, 'd MMM yyyy, HH:mm', { locale }),
    /** For evidence, whose reader and signer may be in different time zones. */
    formatZonedDateTime: (time: number) => format(time, 'd MMM yyyy, HH:mm O', { locale }),
    formatRelativeTime: (time: number, now: number) =>
      Math.abs(time - now) < MINUTE_MS
        ? t('common.justNow')
        : formatDistanceStrict(time, now, { locale, addSuffix: true }),
    formatDuration: (durationMs: number) =>
      formatDistanceStrict(0, Math.max(durationMs, MINUTE_MS), { locale }),
    formatFileSize,
  };
}
