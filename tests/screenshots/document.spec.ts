import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createDemoCopy } from './demoCopy';
import { disconnectPage } from '../e2e/support/connection';
import { chooseMenuAction, getButton, openTab } from '../e2e/support/documents';
import { test } from '../e2e/support/fixtures';
import { waitForDrawnPage } from '../e2e/support/viewer';

/** A panel reloads when the layout changes. `panelText` is a user's text that shows it has loaded. */
async function captureDocument(page: Page, name: string, panelText?: string): Promise<void> {
  async function waitUntilReady(): Promise<void> {
    await waitForDrawnPage(page);
    if (panelText) await page.getByText(panelText).waitFor();
  }

  await waitUntilReady();
  await captureScreen(page, name, waitUntilReady);
}

test('a document under review, as its signer sees it', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const path = demo.getDocumentPath('Freight services');
  const page = await openApp(demo.getOpenOptions('managingDirector', path));
  await captureDocument(page, 'document', 'We agreed on 30');

  await openTab(page, 'Route');
  await captureDocument(page, 'document-route', 'We agreed on 30');

  await openTab(page, 'Comments');
  await captureDocument(page, 'document-comments', 'Do these rates include');

  await openTab(page, 'History');
  await captureDocument(page, 'document-history', 'Do these rates include');

  await openTab(page, 'Document');
  await getButton(page, 'Decline').click();
  await captureDocument(page, 'document-decline');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Find in the document').click();
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('days');
  const firstMatch = page.getByRole('button', { name: /^Page \d.*days/ }).first();
  await firstMatch.waitFor();
  await captureDocument(page, 'document-find');
  await firstMatch.click();
  await captureDocument(page, 'document-match');
  await getButton(page, 'Stop finding').click();

  await page.getByRole('button', { name: 'the file has changed' }).click();
  await page.getByText('Only the text is compared').waitFor();
  await captureScreen(page, 'changes');
  await page.goBack();

  await openTab(page, 'Route');
  await page.getByRole('button', { name: 'Earlier rounds' }).click();
  await getButton(page, 'Open the file of round 1').waitFor();
  await captureDocument(page, 'document-rounds');

  await getButton(page, 'Open the file of round 1').click();
  await getButton(page, 'Show page thumbnails').click();
  await captureDocument(page, 'file');

  await page.goBack();
  await openTab(page, 'Document');
  await chooseMenuAction(page, 'Share');
  await getButton(page, 'Copy link').waitFor();
  await captureScreen(page, 'share');

  await page.goBack();
  await disconnectPage(page);
  await captureDocument(page, 'document-offline');
});

test('a document in each other status', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const page = await openApp(demo.getOpenOptions('accountant', demo.getDocumentPath('SQ-1190')));
  await getButton(page, 'More actions').click();
  await captureDocument(page, 'document-draft-menu');

  await page.goto(demo.getDocumentPath('Crane maintenance'));
  await captureDocument(page, 'document-returned');

  await page.goto(demo.getDocumentPath('BE-0877'));
  await captureDocument(page, 'document-declined');

  await page.goto(demo.getDocumentPath('confidentiality'));
  await openTab(page, 'Comments');
  await page.getByText('No comments yet').waitFor();
  await captureDocument(page, 'document-observer');

  await page.route('**/getFileUrl', (route) => route.abort());
  await page.goto(demo.getDocumentPath('KP-2041'));
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'document-failed');

  const lawyerPage = await openApp(demo.getOpenOptions('lawyer', demo.getDocumentPath('KP-2041')));
  await getButton(lawyerPage, 'Back to Inbox').waitFor();
  await captureScreen(lawyerPage, 'document-no-access');
});

test('a completed government document and its filing', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const path = demo.getDocumentPath('harbour dues');
  const page = await openApp(demo.getOpenOptions('accountant', path));
  await captureDocument(page, 'document-completed');

  await getButton(page, 'Track the filing').click();
  await page.getByText('Not filed yet').waitFor();
  await captureScreen(page, 'filing-empty');

  await getButton(page, 'Record the filing').click();
  await page.getByLabel('Reference number').fill('HD-40417');
  await captureScreen(page, 'filing-form');

  await getButton(page, 'Save').click();
  await getButton(page, 'Record the answer').click();
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await page.getByLabel('Reason').fill('The tonnage in line 3 does not match the port’s records.');
  await getButton(page, 'Save').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('main').getByText('The tonnage in line 3').waitFor();
  await captureScreen(page, 'filing');
});
