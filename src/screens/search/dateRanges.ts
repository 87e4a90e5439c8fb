import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import { TIMESTAMP_BOUND } from '../../../core/schemas/fields';

export const DATE_PRESETS = [
  'last30Days',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

const CALENDAR_PERIODS = {
  thisQuarter: { getStart: startOfQuarter, isCurrent: true },
  lastQuarter: { getStart: startOfQuarter, isCurrent: false },
  thisYear: { getStart: startOfYear, isCurrent: true },
  lastYear: { getStart: startOfYear, isCurrent: false },
};

/** Whole days in the device's time zone. Both ends are inclusive, and a null end is open. */
export interface DateRange {
  name: DatePreset | 'custom';
  from: number | null;
  to: number | null;
}

function toTimestamp(date: Date): number {
  return Math.min(Math.max(date.getTime(), 0), TIMESTAMP_BOUND - 1);
}

export function createDateRange(
  name: DateRange['name'],
  firstDay: Date | number | null,
  lastDay: Date | number | null,
): DateRange {
  return {
    name,
    from: firstDay === null ? null : toTimestamp(startOfDay(firstDay)),
    to: lastDay === null ? null : toTimestamp(endOfDay(lastDay)),
  };
}

export function getPresetRange(preset: DatePreset, now: number): DateRange {
  if (preset === 'last30Days') return createDateRange(preset, subDays(now, 29), now);
  const { getStart, isCurrent } = CALENDAR_PERIODS[preset];
  const lastDay = isCurrent ? now : subDays(getStart(now), 1);
  return createDateRange(preset, getStart(lastDay), lastDay);
}

export function isRangeReversed({ from, to }: DateRange): boolean {
  return from !== null && to !== null && from > to;
}
