import { LIMITS } from '../../core/limits';
import { createMarkedPhoto, measureInks } from '../support/pageImages';
import { createPhoto } from '../support/photos';
import { createTeam, type Team } from '../support/team';
import { abortUploads } from './support/connection';
import { getButton } from './support/documents';
import type { OpenOptions } from './support/fixtures';
import {
  addPhotos,
  expect,
  listPageJpegs,
  saveScan,
  scanPages,
  test,
  waitForSavedScan,
} from './support/scanner';

function getOptions({ owner, workspaceId }: Team, path = '/scan'): OpenOptions {
  return { user: owner, workspaceId, path, permissions: ['camera'] };
}

test('a shadowed photo becomes a white page that keeps blue ink and a red stamp', async ({
  openApp,
}) => {
  const team = await createTeam();
  const page = await openApp(getOptions(team));
  await addPhotos(page, [(await createPhoto('shadow', 1, { width: 1200, height: 1600 })).jpeg]);

  const inks = await measureInks(listPageJpegs(await saveScan(page, team))[0]);

  expect(inks.whiteShare).toBeGreaterThan(0.8);
  expect(inks.bluePixelCount).toBeGreaterThan(200);
  expect(inks.redPixelCount).toBeGreaterThan(200);
});

test('a 51st page is refused and the 50 stay', async ({ openApp }) => {
  const page = await openApp(getOptions(await createTeam()));
  await addPhotos(page, Array(LIMITS.scanPages).fill(await createMarkedPhoto()));
  await expect(page.getByText('50 pages', { exact: true })).toBeVisible();

  await getButton(page, 'Take photo').click();

  await expect(page.getByText('A scan holds at most 50 pages.')).toBeVisible();
  await expect(page.getByText('50 pages', { exact: true })).toBeVisible();
});

test('pages survive a failed upload, and Retry leaves one draft with the typed title', async ({
  openApp,
}) => {
  const page = await openApp(getOptions(await createTeam(), '/new'));
  await page.getByRole('textbox', { name: 'Title' }).fill('Lease');
  await page.getByRole('button', { name: /^Scan/ }).click();
  await scanPages(page, 2);
  await abortUploads(page);

  await getButton(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('Connection needed');
  await expect(page.getByRole('heading', { name: 'Page 1 of 2' })).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await waitForSavedScan(page);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Sent by me' }).click();
  await expect(page.getByText('Lease', { exact: true })).toHaveCount(1);
});

test('leaving with scanned pages asks first', async ({ openApp }) => {
  const page = await openApp(getOptions(await createTeam()));
  await scanPages(page, 1);

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getButton(page, 'Edit page 1')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('tab', { name: 'Sent by me' })).toBeVisible();
});
