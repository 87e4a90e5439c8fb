import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { LIMITS } from '../../core/limits';
import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { getStackAddresses } from '../../dev/stack/environment';
import { createFilledForm, createLinkedPdf } from '../support/pdfKinds';
import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { createTeam, type Team } from '../support/team';
import { expect, test } from './support/fixtures';
import {
  getDrawnPage,
  getPageScroller,
  goToPage,
  pinchViewer,
  readPageImage,
  waitForDrawnPage,
} from './support/viewer';

const WEB_ADDRESS = `${getStackAddresses().appUrl}/help`;

let team: Team;

test.beforeEach(async () => {
  team = await createTeam();
});

function getFileOptions(documentId: string, query = '') {
  const path = `/documents/${documentId}/file${query}`;
  return { user: team.owner, workspaceId: team.workspaceId, path };
}

async function createLinkedFileOptions() {
  return getFileOptions(await team.createDraft({ bytes: await createLinkedPdf(WEB_ADDRESS) }));
}

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

function getZoom(page: Page): Promise<number> {
  return getPageScroller(page).evaluate(
    ({ scrollWidth, clientWidth }) => scrollWidth / clientWidth,
  );
}

test('the values of a filled form are drawn', async ({ openApp }) => {
  const documentId = await team.createDraft({ bytes: await createFilledForm('1,250,000.00') });
  const page = await openApp(getFileOptions(documentId));

  const image = await readPageImage(await waitForDrawnPage(page));

  const pixels = await sharp(image).greyscale().raw().toBuffer();
  expect(pixels.filter((brightness) => brightness < 128).length).toBeGreaterThan(300);
});

test('only the pages near the screen exist in the longest file', async ({ openApp }) => {
  const bytes = await createPdf({ pageCount: LIMITS.filePages });
  const page = await openApp(getFileOptions(await team.createDraft({ bytes })));
  await waitForDrawnPage(page);
  await page.getByRole('button', { name: 'Show page thumbnails' }).click();

  await goToPage(page, 1500);
  await page.getByRole('button', { name: 'Go to page 1501' }).click();

  await expect(page.getByText('Test document, page 1501')).toBeInViewport();
  await expect(
    page.getByRole('button', { name: 'Go to page 1500' }).locator('canvas'),
  ).toBeVisible();
  expect(await getPageScroller(page).locator('canvas').count()).toBeLessThan(10);
  // The thumbnail list also keeps cells for recycling, and their number depends on scroll timing.
  expect(await page.locator('canvas').count()).toBeLessThan(60);
});

test('a pinch zooms about the fingers, and the page is drawn sharp', async ({ openApp }) => {
  const page = await openApp({ ...(await createLinkedFileOptions()), hasTouch: true });
  const firstPage = await waitForDrawnPage(page);
  const before = await getBounds(firstPage);
  const center = { x: 200, y: 300 };

  await pinchViewer(page, { center, factor: 5 });

  await expect.poll(() => getZoom(page)).toBeCloseTo(5, 1);
  const after = await getBounds(firstPage);
  expect((center.x - after.x) / after.width).toBeCloseTo((center.x - before.x) / before.width);
  expect((center.y - after.y) / after.height).toBeCloseTo((center.y - before.y) / before.height);
  const detail = firstPage.locator('canvas').nth(1);
  const pixelRatio = await detail.evaluate(
    (canvas: HTMLCanvasElement) => canvas.width / canvas.clientWidth,
  );
  expect(pixelRatio).toBeCloseTo(1);
});

test('a double tap zooms in, and Ctrl with the wheel zooms out', async ({ openApp }) => {
  const page = await openApp({ ...(await createLinkedFileOptions()), hasTouch: true });
  await waitForDrawnPage(page);
  const session = await page.context().newCDPSession(page);

  // A fixed timestamp keeps the two taps together on a slow machine.
  const timestamp = Date.now() / 1000;
  for (const type of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const) {
    const touchPoints = type === 'touchStart' ? [{ x: 300, y: 500 }] : [];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
  await expect.poll(() => getZoom(page)).toBeCloseTo(2.5, 1);

  await page.mouse.move(300, 500);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, 100);
  await expect.poll(() => getZoom(page)).toBeLessThan(2);
});

test('each of two quick taps on a zoom button counts', async ({ openApp }) => {
  const page = await openApp(await createLinkedFileOptions());
  await waitForDrawnPage(page);

  await page.getByRole('button', { name: 'Zoom in' }).dblclick({ delay: 50 });

  await expect.poll(() => getZoom(page)).toBeGreaterThan(2);
});

test('the keyboard turns pages', async ({ openApp }) => {
  const page = await openApp(await createLinkedFileOptions());
  await waitForDrawnPage(page);

  await page.keyboard.press('End');
  await expect(page.getByText('6 of 6')).toBeVisible();
  await page.keyboard.press('ArrowLeft');

  await expect(page.getByText('5 of 6')).toBeVisible();
  await expect(getDrawnPage(page, 5)).toBeInViewport({ ratio: 1 });
});

test('a web link shows its address before it opens', async ({ openApp }) => {
  const page = await openApp(await createLinkedFileOptions());

  const pagesBefore = page.context().pages();
  await page.getByRole('link', { name: WEB_ADDRESS }).click();
  await expect(page.getByRole('dialog')).toContainText(WEB_ADDRESS);
  expect(page.context().pages()).toHaveLength(pagesBefore.length);

  const opening = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Open link' }).click();
  await expect(await opening).toHaveURL(WEB_ADDRESS);
});

test('an internal link jumps to its page, and the script in the file never runs', async ({
  openApp,
}) => {
  const dialogMessages: string[] = [];
  const page = await openApp({
    ...(await createLinkedFileOptions()),
    preparePage: async (newPage) =>
      newPage.on('dialog', (dialog) => dialogMessages.push(dialog.message())),
  });

  await page.getByRole('link', { name: 'Link within this document' }).click();

  await expect(page.getByText('Test document, page 6')).toBeInViewport();
  expect(dialogMessages).toEqual([]);
});

test('Retry draws the file after the renderer failed to download', async ({ openApp }) => {
  const page = await openApp({
    ...(await createLinkedFileOptions()),
    preparePage: (newPage) => newPage.route('**/pdf.worker.min.mjs', (route) => route.abort()),
  });
  await expect(page.getByText('Connection needed')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getDrawnPage(page, 1)).toBeVisible();
});

test('an earlier round opens with its own file', async ({ openApp }) => {
  const steps = [createSequentialStep(['signer', team.owner])];
  const documentId = await team.sendDocument(steps, {
    bytes: await createPdf({ text: 'First version' }),
  });
  await team.owner.call('recallDocument', { documentId, comment: 'Wrong price' });
  await team.owner.uploadFile(documentId, await createPdf({ text: 'Second version' }));
  await team.owner.call('sendDocument', { documentId, steps });

  const page = await openApp(getFileOptions(documentId, '?round=1'));

  await expect(getDrawnPage(page, 1)).toHaveText('First version, page 1');
});

test('the File screen warns of an altered file', async ({ openApp }) => {
  const documentId = await team.createDraft();
  const [storedFile] = await team.listRecords('files', documentId);
  await alterStoredFile(team.server.db, storedFile.id);

  const page = await openApp(getFileOptions(documentId));

  await expect(page.getByText('This file has changed')).toBeVisible();
});
