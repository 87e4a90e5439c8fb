import type { Page } from '@playwright/test';

import { createMarkedPhoto } from '../support/pageImages';
import { createTeam } from '../support/team';
import { getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/scanner';

async function dropFile(page: Page, name: string): Promise<void> {
  const dataTransfer = await page.evaluateHandle((fileName) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['%PDF-1.7'], fileName, { type: 'application/pdf' }));
    return transfer;
  }, name);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('a dropped file starts a document in the folder that is open beside the tree', async ({
  openApp,
}) => {
  const { owner, workspaceId } = await createTeam();
  await owner.call('createFolder', { workspaceId, name: 'Clients' });
  const viewport = { width: 1280, height: 800 };
  const page = await openApp({ user: owner, workspaceId, path: '/folders', viewport });
  await expect(page.getByText('No documents here yet')).toBeVisible();

  await dropFile(page, 'Invoice 42.pdf');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Invoice 42');
  await expect(getButton(page, 'Folder: Clients')).toBeVisible();
});

test('a file that is dropped on the scanner starts its own document, and the scan stays', async ({
  openApp,
}) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/new' });
  await page.getByRole('button', { name: /^Scan/ }).click();
  await addPhotos(page, [await createMarkedPhoto()]);
  const scannedPage = page.getByRole('button', { name: 'Edit page 1' });
  await expect(scannedPage).toBeVisible();

  await dropFile(page, 'Invoice 42.pdf');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Invoice 42');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(scannedPage).toBeVisible();
});
