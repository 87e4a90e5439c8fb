import { chooseMenuAction, getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import {
  chooseFolderOperation,
  createFolder,
  getFolderRow,
  openFoldersTab,
  pickFolder,
  submitFolderName,
} from './support/folders';
import { getDocumentCard } from './support/inbox';
import { createTeam } from '../support/team';

test('the tree follows creating, nesting, renaming and deleting', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/folders' });
  await expect(page.getByText('No folders yet')).toBeVisible();

  await createFolder(page, 'Clients');
  await chooseFolderOperation(page, 'Clients', 'New subfolder');
  await submitFolderName(page, 'Acme');
  await chooseFolderOperation(page, 'Acme', 'Rename folder');
  await submitFolderName(page, 'Acme Ltd');
  await expect(getFolderRow(page, 'Clients')).toContainText('1 subfolder');

  await getFolderRow(page, 'Acme Ltd').click();
  await expect(page.getByText('No documents here yet')).toBeVisible();
  await chooseFolderOperation(page, 'Acme Ltd', 'Delete folder');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getFolderRow(page, 'Clients')).not.toContainText('subfolder');
});

test('a colleague’s draft is not listed in a folder, and still blocks its deletion', async ({
  openApp,
}) => {
  const team = await createTeam(['Ada Byron']);
  const { owner, workspaceId, members } = team;
  const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Clients' });
  await members[0].call('createDraft', { workspaceId, folderId, title: 'Merger', kind: 'other' });
  const page = await openApp({ user: owner, workspaceId, path: `/folders/${folderId}` });
  await expect(page.getByText('No documents here yet')).toBeVisible();

  await chooseFolderOperation(page, 'Clients', 'Delete folder');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText('documents that you cannot see');
});

test('a moved document leaves "Unfiled" and is listed in its new folder', async ({ openApp }) => {
  const { owner, workspaceId, createDraft } = await createTeam();
  await owner.call('createFolder', { workspaceId, name: 'Clients' });
  await createDraft({ title: 'Lease' });
  const page = await openApp({ user: owner, workspaceId });
  await openFoldersTab(page);
  await getFolderRow(page, 'Unfiled').click();
  await getDocumentCard(page, 'Lease').click();

  await chooseMenuAction(page, 'Move to folder');
  await pickFolder(page, 'Clients');
  await getButton(page, 'Back').click();
  await expect(page.getByText('No documents here yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await getFolderRow(page, 'Clients').click();
  await expect(getDocumentCard(page, 'Lease')).toBeVisible();
});
