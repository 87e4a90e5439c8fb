import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getFolderRow, openFoldersTab } from './support/folders';
import { getDocumentCard, openInboxTab } from './support/inbox';
import { getStackAddresses } from '../../dev/stack/environment';
import { getPendingFields, seedDocuments } from '../support/seedDocuments';
import { createTeam } from '../support/team';

/** The app's own files stay reachable, as they are on a phone. */
function isBackendUrl(url: URL): boolean {
  return url.origin !== getStackAddresses().appUrl;
}

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('lists are read-only after a cold start without the server, and go live on reconnect', async ({
  openApp,
}) => {
  const team = await createTeam();
  const { owner, workspaceId } = team;
  await owner.call('createFolder', { workspaceId, name: 'Clients' });
  await seedDocuments(team, [{ ...getPendingFields(owner), title: 'Lease' }, { title: 'Waybill' }]);
  const page = await openApp({ user: owner, workspaceId });
  await expect(getDocumentCard(page, 'Lease')).toBeVisible();
  await openFoldersTab(page);
  await expect(getFolderRow(page, 'Clients')).toBeVisible();

  await page.route(isBackendUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(getFolderRow(page, 'Clients')).toBeVisible();
  await openInboxTab(page, 'Sent by me');
  await expect(getDocumentCard(page, 'Waybill')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New document' })).toBeDisabled();

  await seedDocuments(team, [{ title: 'Invoice' }]);
  await page.unroute(isBackendUrl);
  await expect(getDocumentCard(page, 'Invoice')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New document' })).toBeEnabled();
});

test('signing out wipes the saved lists', async ({ openApp }) => {
  const team = await createTeam();
  await seedDocuments(team, [{ title: 'Waybill' }]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await expect.poll(() => readDeviceStorage(page)).toContain('Waybill');

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/Waybill|Olivia/);
});
