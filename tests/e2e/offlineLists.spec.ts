import { expect, test } from './support/fixtures';
import { getFolderRow, openFoldersTab } from './support/folders';
import { getDocumentCard, openInboxTab } from './support/inbox';
import { readDeviceStorage, reconnectBackend, reloadWithoutBackend } from './support/offline';
import { getPendingFields, seedDocuments } from '../support/seedDocuments';
import { createTeam } from '../support/team';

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

  await reloadWithoutBackend(page);
  await expect(getFolderRow(page, 'Clients')).toBeVisible();
  await openInboxTab(page, 'Sent by me');
  await expect(getDocumentCard(page, 'Waybill')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New document' })).toBeDisabled();

  await seedDocuments(team, [{ title: 'Invoice' }]);
  await reconnectBackend(page);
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
