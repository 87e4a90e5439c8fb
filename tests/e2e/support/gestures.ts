import type { Locator } from '@playwright/test';

async function findCenter(target: Locator): Promise<{ x: number; y: number }> {
  // A trial click waits until the target is stable and receives events.
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps one position twice, so that the second tap lands on whatever the first has revealed. */
export async function doubleTap(target: Locator, intervalMs = 150): Promise<void> {
  const { x, y } = await findCenter(target);
  // `delay` applies between every two mouse events. One command keeps the test's own latency out.
  await target.page().mouse.click(x, y, { clickCount: 2, delay: intervalMs / 2 });
}

export async function dragDown(target: Locator, distance: number): Promise<void> {
  const { x, y } = await findCenter(target);
  const { mouse } = target.page();
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y + distance, { steps: 10 });
  await mouse.up();
}
