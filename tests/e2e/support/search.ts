import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { parseRegister } from '../../support/register';

export async function searchDocuments(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('textbox', { name: 'Title or counterparty' }).fill(text);
}

export async function chooseFilter(
  page: Page,
  filter: 'Kind' | 'Date',
  option: string,
): Promise<void> {
  await page.getByRole('button', { name: `${filter}: ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option, exact: true }).click();
}

export async function chooseStatuses(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Status: ' }).click();
  for (const name of names)
    await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Show documents' }).click();
}

/** Both dates are inclusive, in the form "2026-03-01". An empty one leaves that end open. */
export async function chooseDateRange(
  page: Page,
  firstDay: string,
  lastDay: string,
): Promise<void> {
  await chooseFilter(page, 'Date', 'Choose dates');
  await page.getByLabel('From', { exact: true }).fill(firstDay);
  await page.getByLabel('To', { exact: true }).fill(lastDay);
  await page.getByRole('button', { name: 'Show documents' }).click();
}

export async function openDownloadAllSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Download all' }).click();
  return page.getByRole('dialog', { name: 'Download all' });
}

export async function exportRegister(page: Page): Promise<Record<string, unknown>[]> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export the register to Excel' }).click();
  return parseRegister(await readFile(await (await download).path()));
}
