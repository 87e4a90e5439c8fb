import type { Locator, Page } from '@playwright/test';

/** Matches each page of the open PDF whose drawing is complete, in any language. */
export const DRAWN_PAGE_SELECTOR =
  '[role="document"] [role="group"][aria-busy="false"]:has(canvas)';

export function getDrawnPage(page: Page, pageNumber: number): Locator {
  return page.locator(`${DRAWN_PAGE_SELECTOR}[aria-label$=" ${pageNumber}"]:visible`);
}

export async function waitForDrawnPage(page: Page, pageNumber = 1): Promise<Locator> {
  const drawnPage = getDrawnPage(page, pageNumber);
  await drawnPage.waitFor();
  return drawnPage;
}

export async function goToPage(page: Page, pageNumber: number): Promise<Locator> {
  await page.getByRole('button', { name: 'Go to a page' }).click();
  await page.getByLabel('Page number').fill(String(pageNumber));
  await page.keyboard.press('Enter');
  return waitForDrawnPage(page, pageNumber);
}

/** The whole page as the viewer drew it, as a PNG. */
export async function readPageImage(drawnPage: Locator): Promise<Buffer> {
  const dataUrl = await drawnPage
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

export function getPageScroller(page: Page): Locator {
  return page.getByRole('document', { name: 'Document pages' });
}

/** Spreads two fingers about `center` by `factor`, in `stepCount` moves. The context needs `hasTouch`. */
export async function pinchViewer(
  page: Page,
  {
    center,
    factor,
    stepCount = 8,
  }: { center: { x: number; y: number }; factor: number; stepCount?: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startRadius = 30 / Math.min(1, factor);
  for (let step = 0; step <= stepCount; step++) {
    const radius = startRadius * factor ** (step / stepCount);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({
        id,
        x: center.x + offset,
        y: center.y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
