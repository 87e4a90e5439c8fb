import { abortUploads } from './support/connection';
import { getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import { addPhotos, waitForSavedScan } from './support/scanner';
import { createMarkedPhoto } from '../support/pageImages';
import { createTeam, listDocumentRows, type Team } from '../support/team';

async function scanOnePage(openApp, { owner, workspaceId }: Team, options = {}) {
  const page = await openApp({ user: owner, workspaceId, path: '/scan', ...options });
  await addPhotos(page, [await createMarkedPhoto()]);
  await expect(page.getByRole('button', { name: 'Edit page 1' })).toBeVisible();
  return page;
}

test('a scan that is discarded after an interrupted upload leaves no draft', async ({
  openApp,
}) => {
  const team = await createTeam();
  const page = await scanOnePage(openApp, team);
  await abortUploads(page);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect.poll(() => listDocumentRows(team)).toEqual([]);
});

test('a scan whose folder was deleted can be saved in another one', async ({ openApp }) => {
  const team = await createTeam();
  const createFolder = (name: string) =>
    team.owner.call('createFolder', { workspaceId: team.workspaceId, name });
  const [deleted, remaining] = [await createFolder('Leases'), await createFolder('Suppliers')];
  const page = await scanOnePage(openApp, team, { path: `/scan?folderId=${deleted.folderId}` });
  await team.owner.call('deleteFolder', deleted);

  await getButton(page, 'Done').click();
  await getButton(page, 'Choose a folder').click();
  await page.getByRole('dialog').getByText('Suppliers').click();

  expect(await team.readState(await waitForSavedScan(page))).toMatchObject(remaining);
});

test('a scan stays in its workspace when a switch is answered with "Keep editing"', async ({
  openApp,
}) => {
  const team = await createTeam();
  await team.owner.call('createWorkspace', { name: 'Second company' });
  const page = await scanOnePage(openApp, team, { viewport: { width: 1280, height: 800 } });

  await page.getByRole('button', { name: 'Switch workspace' }).click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Done').click();

  expect((await team.readState(await waitForSavedScan(page))).workspaceId).toBe(team.workspaceId);
});
