import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

export async function openFoldersTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Folders' }).click();
}

export function getFolderRow(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

/** Fills in and confirms the open sheet that creates or renames a folder. */
export async function submitFolderName(page: Page, name: string): Promise<void> {
  const field = page.getByRole('textbox', { name: 'Folder name' });
  await field.fill(name);
  await field.press('Enter');
}

/** Starts from the Folders tab. */
export async function createFolder(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'New folder' }).click();
  await submitFolderName(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseFolderOperation(
  page: Page,
  folderName: string,
  operation: 'New subfolder' | 'Rename folder' | 'Delete folder',
): Promise<void> {
  await page.getByRole('button', { name: `Options for ${folderName}`, exact: true }).click();
  await page.getByRole('menuitem', { name: operation }).click();
}

/** Picks a folder in the open picker of the Folder field or of Move. */
export async function pickFolder(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
