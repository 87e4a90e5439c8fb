import { setImmediate } from 'node:timers/promises';

import { expect, it, vi } from 'vitest';

import { createPageQueue } from './pageQueue';

it('a paused queue runs its task only after it is resumed', async () => {
  const queue = createPageQueue({ getPage: vi.fn() });
  const run = vi.fn();
  const resumeQueue = queue.pause();

  queue.addTask({ pageNumber: 1, run });
  await setImmediate();
  expect(run).not.toHaveBeenCalled();

  resumeQueue();
  await setImmediate();
  expect(run).toHaveBeenCalledOnce();
});
