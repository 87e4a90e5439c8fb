import { expect, it } from 'vitest';

import { countUrgentRows, formatRowCount } from './rowCounts';
import { DAY_MS } from '../../core/durations';

const NOW = 100 * DAY_MS;

function createRow(deadlineOffsetMs: number, pendingSince: number | null = 0) {
  return { id: String(deadlineOffsetMs), deadline: NOW + deadlineOffsetMs, pendingSince };
}

function formatCounts(...lists: Parameters<typeof countUrgentRows>[0]) {
  const { overdue, dueSoon } = countUrgentRows(lists, NOW);
  return { overdue: formatRowCount(overdue), dueSoon: formatRowCount(dueSoon) };
}

it('counts a row as due soon for the 24 hours before its deadline, and as overdue from then', () => {
  const data = [0, 1, DAY_MS, DAY_MS + 1].map((offsetMs) => createRow(offsetMs));
  expect(formatCounts({ data, hasMore: false })).toEqual({ overdue: '1', dueSoon: '2' });
});

it('ignores the deadline of a document that waits on nobody', () => {
  const data = [createRow(-1, null), createRow(1, null)];
  expect(formatCounts({ data, hasMore: false })).toEqual({ overdue: '0', dueSoon: '0' });
});

it('counts a row that is in two lists once', () => {
  const list = { data: [createRow(-1)], hasMore: false };
  expect(formatCounts(list, list).overdue).toBe('1');
});

it('gives a lower bound only for a count that can continue on the next page', () => {
  const data = [createRow(-1), createRow(1)];
  expect(formatCounts({ data, hasMore: true })).toEqual({ overdue: '1', dueSoon: '1+' });
});
