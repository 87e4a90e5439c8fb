import type { Page } from '@playwright/test';

import { createMarkedPhoto, locateMark } from '../support/pageImages';
import { createTeam, type Team } from '../support/team';
import { getButton } from './support/documents';
import { expect, type OpenOptions, test } from './support/fixtures';
import { addPhotos, listPageJpegs, saveScan, waitForSavedScan } from './support/scanner';

// These scans are made of imported photos, so they need no camera.

function getOptions({ owner, workspaceId }: Team, path = '/scan'): OpenOptions {
  return { user: owner, workspaceId, path };
}

async function openCropEditor(page: Page): Promise<void> {
  await addPhotos(page, [await createMarkedPhoto()]);
  await getButton(page, 'Edit page 1, not cropped').click();
  await expect(page.getByText('the whole photo is kept')).toBeVisible();
  await getButton(page, 'Crop').click();
}

test('a photo with EXIF orientation 6 gives an upright page', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(getOptions(team));
  await addPhotos(page, [await createMarkedPhoto({ orientation: 6 })]);

  expect(await locateMark(listPageJpegs(await saveScan(page, team))[0])).toBe(
    'portrait, top right',
  );
});

test('a HEIC photo that the browser cannot decode is named, with the way out', async ({
  openApp,
}) => {
  const page = await openApp(getOptions(await createTeam()));
  await addPhotos(page, [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')]);
  await getButton(page, 'Page 1 could not be read').click();

  await expect(page.getByText(/HEIC photo.*Export it as JPEG/)).toBeVisible();
});

test('the PDF follows the rotation, order, deletion and retake of pages', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(getOptions(team));
  await addPhotos(page, Array(4).fill(await createMarkedPhoto()));

  await getButton(page, 'Edit page 1, not cropped').click();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Move page later').click();
  await getButton(page, 'Edit page 3, not cropped').click();
  await getButton(page, 'Delete page').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Retake').click();
  await addPhotos(page, [await createMarkedPhoto({ orientation: 3 })]);

  expect(await Promise.all(listPageJpegs(await saveScan(page, team)).map(locateMark))).toEqual([
    'landscape, top left',
    'portrait, top right',
    'landscape, bottom right',
  ]);
});

test('dragged corners crop the page', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(getOptions(team));
  await openCropEditor(page);

  for (const name of ['Top right corner', 'Bottom right corner']) {
    const handle = page.getByRole('radio', { name });
    await handle.hover();
    const { y, height } = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(200, y + height / 2, { steps: 4 });
    await page.mouse.up();
  }
  await getButton(page, 'Apply').click();

  expect(await locateMark(listPageJpegs(await saveScan(page, team))[0])).toBe('portrait, top left');
});

test('a corner moves by keyboard', async ({ openApp }) => {
  const page = await openApp(getOptions(await createTeam()));
  await openCropEditor(page);

  await page.getByRole('radio', { name: 'Bottom right corner' }).press('Enter');
  await getButton(page, 'Move corner left').press('Enter');

  await expect(page.getByText('99% from the left, 100% from the top')).toBeVisible();
});

test('a scan replaces the file of an existing draft', async ({ openApp }) => {
  const team = await createTeam();
  const documentId = await team.createDraft();
  const page = await openApp(getOptions(team, `/scan?documentId=${documentId}`));
  await addPhotos(page, [await createMarkedPhoto()]);

  const pdf = await saveScan(page, team);

  expect(await waitForSavedScan(page)).toBe(documentId);
  expect(await Promise.all(listPageJpegs(pdf).map(locateMark))).toEqual(['landscape, top left']);
});
