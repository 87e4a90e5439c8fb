import type { Page } from '@playwright/test';
import { degrees, PDFDocument } from 'pdf-lib';

import { getButton, sendRoute } from './support/documents';
import { expect, test } from './support/fixtures';
import { dragThrough, drawSignature, locatePoint, waitForPlacementPage } from './support/marks';
import { createPlannedDraft } from './support/routeEditor';
import { openSignSheet, submitSignSheet } from './support/signing';
import { listPlanSigners } from '../../core/engine/placements';
import type { Placement } from '../../core/schemas/signatureMark';
import { createPdf } from '../support/pdfs';
import { createPlacedStep } from '../support/placements';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

type PlannedDraft = Awaited<ReturnType<typeof createPlannedDraft>>;

function getPlacementOptions({ openOptions, documentId }: PlannedDraft) {
  return { ...openOptions, path: `/documents/${documentId}/signatures` };
}

/** Saves the open screen, and returns the first signer's stored box. */
async function savePlacement(page: Page, { readState }: PlannedDraft) {
  await getButton(page, 'Save').press('Enter');
  await expect(getButton(page, 'Save')).toBeHidden();
  return listPlanSigners((await readState()).plan.steps)[0].placement;
}

/** Matches within half a percent of the page. */
function approximate(placement: Partial<Placement>) {
  return Object.fromEntries(
    Object.entries(placement).map(([name, value]) => [name, expect.closeTo(value, 2)]),
  );
}

test('each signer gets the box that a finger tapped for them', async ({ openApp }) => {
  const { openOptions, readState } = await createPlannedDraft();
  const page = await openApp({ ...openOptions, hasTouch: true });
  await page.getByRole('button', { name: 'Place signatures' }).click();
  const image = await waitForPlacementPage(page, 1);

  for (const [name, x] of [
    ['Ben Okafor', 0.25],
    ['Cleo Marsh', 0.75],
  ] as const) {
    await page.getByRole('radio', { name }).tap();
    await page.touchscreen.tap(...(await locatePoint(image, { x, y: 0.3 })));
    await expect(page.getByRole('radio', { name: `${name}, box on page 1` })).toBeVisible();
  }
  await getButton(page, 'Save').click();
  await expect(page.getByText('2 of 2 placed')).toBeVisible();
  await sendRoute(page);

  expect((await readState()).steps[1].participants).toMatchObject([
    { fullName: 'Ben Okafor', placement: approximate({ page: 1, x: 0.1, y: 0.265 }) },
    { fullName: 'Cleo Marsh', placement: approximate({ page: 1, x: 0.6, y: 0.265 }) },
  ]);
});

test('a box is placed, dragged and resized in fractions of a zoomed, rotated and cropped page', async ({
  openApp,
}) => {
  const draft = await createPlannedDraft();
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const lastPage = pdf.addPage([800, 800]);
  lastPage.setCropBox(100, 50, 400, 600);
  lastPage.setRotation(degrees(90));
  await draft.team.owner.uploadFile(draft.documentId, await pdf.save());
  const page = await openApp(getPlacementOptions(draft));
  const image = await waitForPlacementPage(page, 2);
  const fitted = await image.boundingBox();
  expect(fitted.width / fitted.height).toBeCloseTo(600 / 400);
  expect(await image.locator('canvas').boundingBox()).toMatchObject({
    y: expect.closeTo(fitted.y, 0),
    width: expect.closeTo(fitted.width, 0),
    height: expect.closeTo(fitted.height, 0),
  });
  await page.mouse.dblclick(...(await locatePoint(image, { x: 0.6, y: 0.6 })));
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(2.5 * fitted.width);

  await page.mouse.click(...(await locatePoint(image, { x: 0.55, y: 0.5 })));
  await expect(page.getByText('45% from the left, 45% from the top, 20% wide')).toBeVisible();
  await dragThrough(image, [
    { x: 0.55, y: 0.5 },
    { x: 0.5, y: 0.6 },
  ]);
  await expect(page.getByText('40% from the left, 55% from the top')).toBeVisible();
  await dragThrough(image, [
    { x: 0.6, y: 0.65 },
    { x: 0.7, y: 0.75 },
  ]);
  await expect(page.getByText('30% wide')).toBeVisible();

  expect(await savePlacement(page, draft)).toEqual(
    approximate({ page: 2, x: 0.4, y: 0.55, width: 0.3, height: 0.2 }),
  );
});

test('a box is added, moved and resized by keyboard', async ({ openApp }) => {
  const draft = await createPlannedDraft();
  const page = await openApp(getPlacementOptions(draft));
  await waitForPlacementPage(page, 1);
  for (const name of [
    'Add box here',
    'Move the box left',
    'Move the box left',
    'Make the box larger',
  ])
    await getButton(page, name).press('Enter');
  expect(await savePlacement(page, draft)).toMatchObject({ page: 1, x: 0.33, width: 0.33 });
});

test('a route is saved for reuse without its boxes', async ({ openApp }) => {
  const { team, openOptions, savePlan } = await createPlannedDraft();
  const [signer] = team.members;
  await savePlan({ steps: [createPlacedStep(signer)], deadline: null });
  const page = await openApp(openOptions);
  await getButton(page, 'Save route').click();
  await page.getByLabel('Route name').fill('Contracts');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Route saved')).toBeVisible();

  const routes = team.server.db.collection('savedRoutes');
  const { docs } = await routes.where('workspaceId', '==', team.workspaceId).get();
  expect(docs[0].get('steps')).toEqual([createSequentialStep(['signer', signer])]);
});

test('a signer sees their spot, draws a signature in the Sign sheet, and signs with it', async ({
  openApp,
}) => {
  const { members, workspaceId, sendDocument, listRecords } = await createTeam(['Ada Byron']);
  const [user] = members;
  const documentId = await sendDocument([createPlacedStep(user, { page: 2 })], {
    bytes: await createPdf({ pageCount: 2 }),
  });
  const page = await openApp({ user, workspaceId, path: `/documents/${documentId}` });
  const signSheet = await openSignSheet(page);
  await expect(signSheet.getByText('Your signature goes here, on page 2')).toBeVisible();
  await expect(signSheet.getByRole('img', { name: 'Page 2' }).locator('canvas')).toBeVisible();

  await getButton(signSheet, 'Draw my signature').click();
  const drawingSheet = page.getByRole('dialog', { name: 'My signature' });
  await drawSignature(drawingSheet);
  await getButton(drawingSheet, 'Save').click();
  await expect(getButton(signSheet, 'Redraw my signature')).toBeVisible();
  await submitSignSheet(page);

  await expect
    .poll(() => listRecords('signatures', documentId))
    .toMatchObject([{ drawing: expect.stringMatching(/^M60 30L.*L180 270L.*L540 30$/) }]);
});

test('saving a cleared pad removes the drawing', async ({ openApp }) => {
  const { owner: user, workspaceId, server } = await createTeam();
  const userReference = server.db.doc(`users/${user.userId}`);
  await userReference.update({ drawing: 'M10 10L90 40' });
  const page = await openApp({ user, workspaceId, path: '/account' });
  await page.getByRole('button', { name: 'My signature' }).click();
  await getButton(page, 'Clear').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your name now stands for your signature')).toBeVisible();
  expect((await userReference.get()).data()).not.toHaveProperty('drawing');
});
