import type { Locator } from '@playwright/test';

async function findCenter(target: Locator): Promise<{ x: number; y: number }> {
  // A trial click waits until the target is stable and receives events.
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps one position twice, so that the second tap lands on whatever the first has revealed. */
export async function doubleTap(target: Locator, intervalMs = 150): Promise<void> {
  // The page times the second tap, so the test's own latency cannot stretch the interval.
  const secondTap = await target.page().evaluateHandle(scheduleSecondTap, intervalMs);
  await target.click();
  await secondTap.evaluate(({ finished }) => finished);
}

/** Runs in the page. */
function scheduleSecondTap(intervalMs: number) {
  async function repeatNextTap(): Promise<void> {
    const { clientX, clientY } = await new Promise<MouseEvent>((resolve) =>
      document.addEventListener('click', resolve, { capture: true, once: true }),
    );
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    const element = document.elementFromPoint(clientX, clientY);
    for (const type of ['mousedown', 'mouseup', 'click'])
      element.dispatchEvent(
        new MouseEvent(type, { clientX, clientY, view: window, bubbles: true, cancelable: true }),
      );
  }
  return { finished: repeatNextTap() };
}

export async function dragDown(target: Locator, distance: number): Promise<void> {
  const { x, y } = await findCenter(target);
  const { mouse } = target.page();
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y + distance, { steps: 10 });
  await mouse.up();
}
