import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The calendar date of `time` in the device's time zone, such as "2027-01-08". */
export function formatIsoDate(time: number): string {
  return format(time, 'yyyy-MM-dd');
}

/** The start of that date in the device's time zone. */
export function parseIsoDate(date: string): number {
  return parseISO(date).getTime();
}
