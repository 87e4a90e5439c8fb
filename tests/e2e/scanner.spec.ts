import type { Page } from '@playwright/test';
import { PDFDict, type PDFDocument, PDFName, type PDFRawStream } from 'pdf-lib';

import { LIMITS } from '../../core/limits';
import { createMarkedPhoto, locateMark, measureInks } from '../support/pageImages';
import { createPhoto } from '../support/photos';
import { createTeam, type Team } from '../support/team';
import { abortUploads } from './support/connection';
import { getButton } from './support/documents';
import type { OpenOptions } from './support/fixtures';
import { addPhotos, expect, saveScan, scanPages, test, waitForSavedScan } from './support/scanner';

function getOptions({ owner, workspaceId }: Team, path = '/scan'): OpenOptions {
  return { user: owner, workspaceId, path, permissions: ['camera'] };
}

function listPageJpegs(pdf: PDFDocument): Uint8Array[] {
  return pdf.getPages().map(({ node }) => {
    const [reference] = node.Resources()?.lookup(PDFName.of('XObject'), PDFDict).values() ?? [];
    return (pdf.context.lookup(reference) as PDFRawStream).contents;
  });
}

async function openCropEditor(page: Page): Promise<void> {
  await addPhotos(page, [await createMarkedPhoto()]);
  await getButton(page, 'Edit page 1, not cropped').click();
  await expect(page.getByText('the whole photo is kept')).toBeVisible();
  await getButton(page, 'Crop').click();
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

test('a scan replaces the file of an existing draft', async ({ openApp }) => {
  const team = await createTeam();
  const documentId = await team.createDraft();
  const page = await openApp(getOptions(team, `/scan?documentId=${documentId}`));
  await addPhotos(page, [await createMarkedPhoto()]);

  const pdf = await saveScan(page, team);

  expect(await waitForSavedScan(page)).toBe(documentId);
  expect(await Promise.all(listPageJpegs(pdf).map(locateMark))).toEqual(['landscape, top left']);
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
