import { afterEach, expect, it, vi } from 'vitest';

import { mapInTimeSlices } from './mapInTimeSlices';

/** Doubles `value`, and takes a second of the mocked clock. */
function doubleSlowly(value: number): number {
  vi.setSystemTime(Date.now() + 1000);
  return value * 2;
}

afterEach(() => vi.useRealTimers());

it('reports progress between slow items', async () => {
  const onProgress = vi.fn();
  const { signal } = new AbortController();
  expect(await mapInTimeSlices([1, 2, 3], doubleSlowly, { signal, onProgress })).toEqual([2, 4, 6]);
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

it('lets another task run and abort it', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort());
  const options = { signal: controller.signal, onProgress: vi.fn() };
  await expect(mapInTimeSlices([1, 2], doubleSlowly, options)).rejects.toThrow('aborted');
});
