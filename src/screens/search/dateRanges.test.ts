import { expect, it } from 'vitest';

import { getPresetRange } from './dateRanges';

const NOW = new Date('2027-01-08T10:30').getTime();

it.each([
  ['last30Days', '2026-12-10', '2027-01-08'],
  ['thisQuarter', '2027-01-01', '2027-01-08'],
  ['lastQuarter', '2026-10-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-01-08'],
  ['lastYear', '2026-01-01', '2026-12-31'],
] as const)('%s covers the whole local days from %s to %s', (name, firstDay, lastDay) => {
  expect(getPresetRange(name, NOW)).toEqual({
    name,
    from: new Date(`${firstDay}T00:00`).getTime(),
    to: new Date(`${lastDay}T23:59:59.999`).getTime(),
  });
});
