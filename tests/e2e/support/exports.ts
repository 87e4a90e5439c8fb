import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { chooseMenuAction } from './documents';

/** From the screen of a signed document. The export of the signed copy starts with it. */
export async function openExportSheet(page: Page): Promise<Locator> {
  await chooseMenuAction(page, 'Signed copy');
  return page.getByRole('dialog', { name: 'Export' });
}

export async function saveExport(button: Locator) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download', { timeout: 60_000 }),
    button.click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** From the Check a file screen. */
export async function pickFileToCheck(
  page: Page,
  buffer: Buffer,
  name = 'received.pdf',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /Choose a PDF|Check another file/ }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/pdf', buffer });
}
