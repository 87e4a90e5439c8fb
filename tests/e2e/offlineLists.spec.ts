import { disconnectPage, setPageOffline } from './support/connection';
import { expectStatus } from './support/documents';
import { expect, test } from './support/fixtures';
import { getFolderRow, openFoldersTab } from './support/folders';
import { getDocumentCard, openInboxTab } from './support/inbox';
import { DESK_VIEWPORT, scrollToRow, seedInvoices } from './support/lists';
import { readDeviceStorage, reconnectBackend, reloadWithoutBackend } from './support/offline';
import { getPendingFields, seedDocuments } from '../support/seedDocuments';
import { createTeam } from '../support/team';

const FIRESTORE_URL_PATTERN = /google\.firestore\.v1/;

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

test('a saved list is marked as out of date until Firestore answers', async ({ openApp }) => {
  const team = await createTeam();
  await seedInvoices(team, 1);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await expect(getDocumentCard(page, 'Invoice 1')).toBeVisible();

  await page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('may be out of date')).toBeVisible();

  await page.unroute(FIRESTORE_URL_PATTERN);
  await expect(page.getByText('may be out of date')).toBeHidden();
});

test('an open document is marked as out of date while Firestore is unreachable', async ({
  openApp,
}) => {
  const { owner, workspaceId, createDraft } = await createTeam();
  const page = await openApp({
    user: owner,
    workspaceId,
    path: `/documents/${await createDraft()}`,
  });
  await expectStatus(page, 'Draft');

  // A reconnection replaces the open channel, which a route would not interrupt.
  await disconnectPage(page);
  await page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
  await setPageOffline(page, false);

  await expect(page.getByText('this status may be out of date')).toBeVisible();
});

test('an offline list says that it ends at its saved rows', async ({ openApp }) => {
  const team = await createTeam();
  await seedInvoices(team, 25);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await expect(getDocumentCard(page, 'Invoice 1')).toBeVisible();

  await reloadWithoutBackend(page);
  await scrollToRow(page, getDocumentCard(page, 'Invoice 20'));
  await expect(page.getByText('Only the first 20 are on this device')).toBeVisible();
});

test('a removal wipes that workspace’s saved lists while another is open', async ({ openApp }) => {
  const team = await createTeam(['Ada Byron']);
  const { owner, workspaceId, members } = team;
  const [ada] = members;
  await seedDocuments(team, [{ ...getPendingFields(ada), title: 'Waybill' }]);
  const ownWorkspace = await ada.call('createWorkspace', { name: 'Byron Ltd' });
  await ada.call('createDraft', { ...ownWorkspace, title: 'Lease', kind: 'other' });
  const page = await openApp({ user: ada, workspaceId, viewport: DESK_VIEWPORT });
  await expect(getDocumentCard(page, 'Waybill')).toBeVisible();
  await page.getByRole('button', { name: 'Switch workspace' }).click();
  await page.getByRole('button', { name: 'Byron Ltd' }).click();
  await expect.poll(() => readDeviceStorage(page)).toContain('Lease');
  expect(await readDeviceStorage(page)).toContain('Waybill');

  await owner.call('removeMember', { workspaceId, userId: ada.userId });
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Waybill');
  expect(await readDeviceStorage(page)).toContain('Lease');
});
