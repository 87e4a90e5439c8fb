import { expect, it } from 'vitest';

import { createDateRange, getPresetRange } from './dateRanges';
import { NO_FILTERS, searchParamsSchema, toSearchFilters, toSearchParams } from './searchParams';
import { DAY_MS } from '../../../core/durations';

const NOW = Date.parse('2026-06-15T12:00:00Z');

it('reads a custom range from the strings of a URL', () => {
  const date = { field: 'created', ...createDateRange('custom', NOW - 9 * DAY_MS, NOW) };
  const params = searchParamsSchema.parse({ from: `${date.from}`, to: `${date.to}` });
  expect(toSearchFilters(params, NOW)).toEqual({ ...NO_FILTERS, date });
});

it.each([
  ['start', null, NOW],
  ['end', NOW, null],
])('keeps a range of dates signed with an open %s', (_, firstDay, lastDay) => {
  const date = { field: 'signed' as const, ...createDateRange('custom', firstDay, lastDay) };
  expect(toSearchFilters(toSearchParams({ ...NO_FILTERS, date }), NOW).date).toEqual(date);
});

it('reads a range with two open ends as no filter', () => {
  const date = { field: 'signed' as const, ...createDateRange('custom', null, null) };
  expect(toSearchFilters(toSearchParams({ ...NO_FILTERS, date }), NOW)).toEqual(NO_FILTERS);
});

it('keeps the known statuses of a list', () => {
  const { statuses } = toSearchFilters({ status: 'completed,poem,signed' }, NOW);
  expect(statuses).toEqual(['signed', 'completed']);
});

it('moves a preset range with the current day', () => {
  const date = { field: 'created' as const, ...getPresetRange('last30Days', NOW) };
  const params = toSearchParams({ ...NO_FILTERS, date });
  expect(toSearchFilters(params, NOW + DAY_MS).date?.to).toBeGreaterThan(NOW + DAY_MS);
});

it('ignores invalid parameters and keeps the valid ones', () => {
  const params = { kind: 'poem', status: 'signed', from: 'May', to: '-1', text: 'x'.repeat(201) };
  expect(searchParamsSchema.parse(params)).toEqual({ status: 'signed' });
});
