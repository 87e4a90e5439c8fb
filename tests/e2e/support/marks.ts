import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../../core/scan/geometry';

/** The window position of a point that is given in fractions of `target`. */
export async function locatePoint(target: Locator, { x, y }: Point): Promise<[number, number]> {
  const box = await target.boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

/** Drags the mouse through `points`, in fractions of `target`. */
export async function dragThrough(target: Locator, [start, ...points]: Point[]): Promise<void> {
  const { mouse } = target.page();
  await mouse.move(...(await locatePoint(target, start)));
  await mouse.down();
  for (const point of points) await mouse.move(...(await locatePoint(target, point)), { steps: 4 });
  await mouse.up();
}

/** On the Place signatures screen. */
export async function waitForPlacementPage(page: Page, pageNumber: number): Promise<Locator> {
  const image = page.getByRole('img', { name: `Page ${pageNumber} with its signature boxes` });
  await image.locator('canvas').waitFor();
  return image;
}

/** Draws a zigzag that begins downwards, which is also the direction that dismisses a sheet. */
export async function drawSignature(sheet: Locator): Promise<void> {
  const pad = sheet.getByRole('img', { name: 'Drawing area' });
  await pad.hover();
  const points = [0.1, 0.3, 0.5, 0.7, 0.9].map((x, index) => ({ x, y: index % 2 ? 0.9 : 0.1 }));
  await dragThrough(pad, points);
}
