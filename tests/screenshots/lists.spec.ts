import type { Page } from '@playwright/test';

import { captureScreen, captureWithText } from './captureScreen';
import { createDemoSession } from './demoSession';
import { expect, test } from '../e2e/support/fixtures';
import { getFolderRow, openFoldersTab } from '../e2e/support/folders';
import { getDocumentCard, getInboxTab } from '../e2e/support/inbox';
import { getNoticesTab } from '../e2e/support/notices';
import { dropOfflineCopies, reloadWithoutBackend } from '../e2e/support/offline';
import { chooseFilter, openDownloadAllSheet, searchDocuments } from '../e2e/support/search';
import { createUser } from '../support/team';

const DEMO_TITLE = 'Freight services agreement';
const LIST_TAB_LABELS = {
  inbox: 'Inbox',
  folders: 'Folders',
  search: 'Search',
  notices: 'Notifications',
};

/** Works in either language. A resize closes Paper's menu, and only opening it sets its position. */
async function reopenFolderMenu(page: Page, folderName: string): Promise<void> {
  const menu = page.getByRole('menu');
  await page.keyboard.press('Escape');
  await expect(menu).toBeHidden();
  await page.getByRole('button', { name: folderName }).click();
  await expect(page.getByTestId('menu-surface')).toHaveCSS('opacity', '1');
}

test('inbox of a signer', async ({ openApp }) => {
  const page = await openApp(await createDemoSession('managingDirector'));
  await captureWithText(page, 'inbox', DEMO_TITLE);

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: DEMO_TITLE }).click();
  await captureWithText(page, 'inbox-selection', 'Continue (1)');

  await page.route(/google\.firestore\.v1/, (route) => route.abort());
  await page.reload();
  await captureWithText(page, 'inbox-stale', 'may be out of date');

  await reloadWithoutBackend(page);
  await captureWithText(page, 'inbox-offline', DEMO_TITLE);
});

test('inbox of an initiator', async ({ openApp }) => {
  const page = await openApp(await createDemoSession('accountant'));
  await getInboxTab(page, 'Sent by me').click();
  await captureWithText(page, 'inbox-sent', 'Invoice KP-2041');

  await getInboxTab(page, 'Watching').click();
  await captureWithText(page, 'inbox-watching', 'Mutual confidentiality agreement');
});

test('folders', async ({ openApp }) => {
  const page = await openApp({ ...(await createDemoSession('accountant')), path: '/folders' });
  await page.getByRole('button', { name: 'Expand Contracts' }).click();
  await captureWithText(page, 'folders', 'Carriers');

  await getFolderRow(page, 'Contracts').click();
  await captureWithText(page, 'folder', 'Mutual confidentiality agreement');

  await captureScreen(page, 'folder-menu', () => reopenFolderMenu(page, 'Contracts'));
});

test('search', async ({ openApp }) => {
  const page = await openApp({ ...(await createDemoSession('accountant')), path: '/search' });
  await searchDocuments(page, 'nordvik');
  await expect(getDocumentCard(page, DEMO_TITLE)).toBeVisible();
  await captureWithText(page, 'search', 'Found: 3');

  await searchDocuments(page, 'customs');
  await captureWithText(page, 'search-no-results', 'Nothing found');

  await chooseFilter(page, 'Date', 'Choose dates');
  await captureScreen(page, 'search-dates');
});

test('the archive', async ({ openApp }) => {
  const path = '/search?status=under_review,signed,completed';
  const page = await openApp({ ...(await createDemoSession('accountant')), path });
  await page.getByRole('button', { name: 'Status: ' }).click();
  await captureWithText(page, 'search-statuses', 'Choose one or several.');

  await page.getByRole('button', { name: 'Show documents' }).click();
  await openDownloadAllSheet(page);
  await captureWithText(page, 'search-download-all', 'Left out');
});

test('notices', async ({ openApp }) => {
  const page = await openApp({ ...(await createDemoSession('accountant')), path: '/notices' });
  await captureWithText(page, 'notices', DEMO_TITLE);
});

test('empty lists', async ({ openApp }) => {
  const user = await createUser('Dana Ek');
  const { workspaceId } = await user.call('createWorkspace', { name: 'Ek & Partners' });
  const page = await openApp({ user, workspaceId });
  await getInboxTab(page, 'Sent by me').click();
  await captureWithText(page, 'inbox-sent-empty', 'You have not sent anything yet');

  await searchDocuments(page, '');
  await captureWithText(page, 'search-empty', 'No documents to search yet');

  await getNoticesTab(page).click();
  await captureWithText(page, 'notices-empty', 'No notifications yet');

  await openFoldersTab(page);
  await captureWithText(page, 'folders-empty', 'No folders yet');

  await user.call('createFolder', { workspaceId, name: 'Clients' });
  await getFolderRow(page, 'Clients').click();
  await captureWithText(page, 'folder-empty', 'No documents here yet');
});

test('failed lists', async ({ openApp }) => {
  const session = await createDemoSession('managingDirector');
  const page = await openApp(session);
  await expect(getDocumentCard(page, DEMO_TITLE)).toBeVisible();
  await dropOfflineCopies(page, session.workspaceId);
  await reloadWithoutBackend(page);

  for (const [listName, label] of Object.entries(LIST_TAB_LABELS)) {
    await page.getByRole('tab', { name: label }).click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${listName}-failed`);
  }
});
