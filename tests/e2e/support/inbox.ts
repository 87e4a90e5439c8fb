import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

type InboxTabName = 'Needs my action' | 'Sent by me' | 'Watching';

/** The tab's text ends with its count, unless that is 0. */
export function getInboxTab(page: Page, name: InboxTabName): Locator {
  return page.getByRole('tab', { name });
}

/** Starts from any tab of the app. */
export async function openInboxTab(page: Page, name: InboxTabName): Promise<void> {
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await getInboxTab(page, name).click();
}

export async function expectInboxCount(
  page: Page,
  name: InboxTabName,
  count: number,
): Promise<void> {
  await expect(getInboxTab(page, name)).toHaveText(`${name}${count || ''}`);
}

/** A row of the Inbox, of a folder or of the search results. */
export function getDocumentCard(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Selects `titles` in "Needs my action", or all of its documents. */
export async function selectDocuments(page: Page, titles?: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  if (titles) for (const name of titles) await page.getByRole('checkbox', { name }).click();
  else await page.getByRole('button', { name: 'Select all' }).click();
}

export async function openBatch(page: Page, titles?: string[]): Promise<void> {
  await selectDocuments(page, titles);
  await page.getByRole('button', { name: 'Continue' }).click();
}
