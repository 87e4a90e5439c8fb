import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import { TIMESTAMP_BOUND } from '../../../core/schemas/fields';

export const DATE_PRESETS = ['last30Days', 'thisYear', 'lastYear'] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

/** Whole days in the device's time zone. Both ends are inclusive. */
export interface DateRange {
  name: DatePreset | 'custom';
  from: number;
  to: number;
}

function toTimestamp(date: Date): number {
  return Math.min(Math.max(date.getTime(), 0), TIMESTAMP_BOUND - 1);
}

export function createDateRange(
  name: DateRange['name'],
  firstDay: Date | number,
  lastDay: Date | number,
): DateRange {
  return { name, from: toTimestamp(startOfDay(firstDay)), to: toTimestamp(endOfDay(lastDay)) };
}

export function getPresetRange(preset: DatePreset, now: number): DateRange {
  if (preset === 'last30Days') return createDateRange(preset, subDays(now, 29), now);
  const lastDay = preset === 'thisYear' ? now : subDays(startOfYear(now), 1);
  return createDateRange(preset, startOfYear(lastDay), lastDay);
}
