import { holdCall } from './support/connection';
import { chooseMenuAction } from './support/documents';
import { expect, test } from './support/fixtures';
import { chooseFolderOperation } from './support/folders';
import { createTeam } from '../support/team';

test('an untouched Rename sheet follows a rename from another device', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Clients' });
  const page = await openApp({ user: owner, workspaceId, path: '/folders' });
  await chooseFolderOperation(page, 'Clients', 'Rename folder');
  const field = page.getByRole('textbox', { name: 'Folder name' });
  await expect(field).toHaveValue('Clients');

  await owner.call('renameFolder', { folderId, name: 'Customers' });
  await expect(field).toHaveValue('Customers');
});

test('no other folder can be picked while a move is in progress', async ({ openApp }) => {
  const { owner, workspaceId, createDraft } = await createTeam();
  await owner.call('createFolder', { workspaceId, name: 'Clients' });
  const page = await openApp({
    user: owner,
    workspaceId,
    path: `/documents/${await createDraft()}`,
  });
  const move = await holdCall(page, 'moveDocument');
  await chooseMenuAction(page, 'Move to folder');
  await page.getByRole('radio', { name: 'Clients' }).click();
  await move.started;

  await expect(page.getByRole('radio', { name: 'Unfiled' })).toBeDisabled();
  move.release();
  await expect(page.getByText('Document moved')).toBeVisible();
});

test('a long folder path is shown whole', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const names = [
    'Contracts with carriers',
    'Nordvik Logistics and Shipping',
    'Framework agreements',
    '2026',
    'Annexes',
  ];
  let folderId: string | undefined;
  for (const name of names)
    ({ folderId } = await owner.call('createFolder', { workspaceId, parentId: folderId, name }));
  const page = await openApp({ user: owner, workspaceId, path: `/folders/${folderId}` });
  const pathText = page.getByText(names.join(' / ')).filter({ visible: true });
  const isTruncated = (text: Element) =>
    text.scrollHeight > text.clientHeight || text.scrollWidth > text.clientWidth;
  expect(await pathText.evaluate(isTruncated)).toBe(false);

  await page.getByRole('button', { name: 'New document' }).click();
  await expect(page.getByRole('button', { name: 'Folder: Contracts' })).toBeVisible();
  expect(await pathText.evaluate(isTruncated)).toBe(false);
});
