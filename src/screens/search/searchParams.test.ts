import { expect, it } from 'vitest';

import { createDateRange, getPresetRange } from './dateRanges';
import { NO_FILTERS, searchParamsSchema, toSearchFilters, toSearchParams } from './searchParams';
import { DAY_MS } from '../../../core/durations';

const NOW = Date.parse('2026-06-15T12:00:00Z');

it('reads a custom range from the strings of a URL', () => {
  const dateRange = createDateRange('custom', NOW - 9 * DAY_MS, NOW);
  const params = searchParamsSchema.parse({ from: `${dateRange.from}`, to: `${dateRange.to}` });
  expect(toSearchFilters(params, NOW)).toEqual({ ...NO_FILTERS, dateRange });
});

it('moves a preset range with the current day', () => {
  const params = toSearchParams({ ...NO_FILTERS, dateRange: getPresetRange('last30Days', NOW) });
  expect(toSearchFilters(params, NOW + DAY_MS).dateRange?.to).toBeGreaterThan(NOW + DAY_MS);
});

it('ignores invalid parameters and keeps the valid ones', () => {
  const params = { kind: 'poem', status: 'signed', from: 'May', to: '-1', text: 'x'.repeat(201) };
  expect(searchParamsSchema.parse(params)).toEqual({ status: 'signed' });
});
