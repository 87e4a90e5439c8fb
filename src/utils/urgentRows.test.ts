import { expect, it, vi } from 'vitest';

import { mergeUrgentRows } from './urgentRows';
import { DAY_MS, HOUR_MS } from '../../core/durations';

const NOW = 100 * DAY_MS;

/** `hoursById` gives each row's hours until its deadline. */
function createList(hoursById: Record<string, number>, { hasMore = false } = {}) {
  const data = Object.entries(hoursById).map(([id, hours]) => {
    const deadline = NOW + hours * HOUR_MS;
    return { id, deadline, pendingSince: 0, urgencyKey: deadline };
  });
  return { data, hasMore, error: null, isRefetching: false, loadMore: vi.fn(), refetch: vi.fn() };
}

it('orders the overdue rows of all lists by deadline', () => {
  const lists = [createList({ lease: -1, invoice: 5 }), createList({ waybill: -3 })];
  expect(mergeUrgentRows(lists, 'overdue', NOW).data).toMatchObject([
    { id: 'waybill' },
    { id: 'lease' },
  ]);
});

it('holds a row once when two lists have it', () => {
  const lists = [createList({ lease: 5 }), createList({ lease: 5, waybill: 30 })];
  expect(mergeUrgentRows(lists, 'dueSoon', NOW).data).toMatchObject([{ id: 'lease' }]);
});

it.each([
  ['overdue', -1, true],
  ['overdue', 5, false],
  ['dueSoon', -1, true],
  ['dueSoon', 5, true],
  ['dueSoon', 30, false],
] as const)(
  'for %s rows and a page that ends %i h from now, hasMore is %s',
  (urgency, hours, hasMore) => {
    const list = createList({ lease: hours }, { hasMore: true });
    expect(mergeUrgentRows([list], urgency, NOW).hasMore).toBe(hasMore);
  },
);

it('loads more only from the lists that can still match', () => {
  const overdueList = createList({ lease: -1 }, { hasMore: true });
  const laterList = createList({ waybill: 30 }, { hasMore: true });
  mergeUrgentRows([overdueList, laterList], 'overdue', NOW).loadMore();
  expect(overdueList.loadMore).toHaveBeenCalledOnce();
  expect(laterList.loadMore).not.toHaveBeenCalled();
});
