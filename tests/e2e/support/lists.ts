import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';
import { DAY_MS } from '../../../core/durations';
import { getPendingFields, seedDocuments } from '../../support/seedDocuments';
import type { Team } from '../../support/team';

export const DESK_VIEWPORT = { width: 1280, height: 800 };

/** Documents that the owner sent and must sign. "Invoice 1" is the most urgent. */
export function seedInvoices(team: Team, count: number): Promise<void> {
  const invoices = Array.from({ length: count }, (_, index) => ({
    ...getPendingFields(team.owner),
    title: `Invoice ${index + 1}`,
    counterparty: 'Nordvik Logistics',
    deadline: Date.now() + (index + 2) * DAY_MS,
  }));
  return seedDocuments(team, invoices);
}

/** Turns the mouse wheel over the middle of the window until `target` is wholly in view. */
export async function scrollToRow(page: Page, target: Locator): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, height / 2);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
}
