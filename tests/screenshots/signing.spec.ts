import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createDemoCopy } from './demoCopy';
import { getButton } from '../e2e/support/documents';
import { openExportSheet, pickFileToCheck } from '../e2e/support/exports';
import { test } from '../e2e/support/fixtures';
import { openBatch, selectDocuments } from '../e2e/support/inbox';
import {
  confirmBatch,
  fillUnlockForm,
  getBatchSheet,
  installSigningKey,
  openSignSheet,
  submitSignSheet,
} from '../e2e/support/signing';
import { waitForDrawnPage } from '../e2e/support/viewer';
import { alterOneByte } from '../support/exports';
import { createSequentialStep } from '../support/routes';

/** Works in either language. The section collapses when a resize moves it to the other column. */
async function expandTechnicalDetails(page: Page): Promise<void> {
  const toggle = page.locator('[aria-expanded]:visible');
  if ((await toggle.getAttribute('aria-expanded')) === 'false') await toggle.click();
  await page.getByText('SHA-256').filter({ visible: true }).scrollIntoViewIfNeeded();
}

test('a first signature', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const { accountant } = demo.users;
  const page = await openApp(demo.getOpenOptions('accountant', '/devices'));
  await page.getByText('No signing keys yet').waitFor();
  await captureScreen(page, 'devices-empty');

  await accountant.call('sendDocument', {
    documentId: demo.getDocumentId('SQ-1190'),
    steps: [createSequentialStep(['signer', accountant])],
  });
  await page.goto(demo.getDocumentPath('SQ-1190'));
  await (await openSignSheet(page)).getByLabel('New passphrase').waitFor();
  await captureScreen(page, 'sign', () => waitForDrawnPage(page));

  await submitSignSheet(page);
  await page.getByRole('button', { name: 'Next document' }).waitFor();
  await page.getByText('Your signature is recorded').waitFor({ state: 'hidden' });
  await captureScreen(page, 'document-signed', () => waitForDrawnPage(page));
});

test('a batch, an altered file and My devices', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const page = await openApp(demo.getOpenOptions('managingDirector'));
  await installSigningKey(page, demo.users.managingDirector);
  await selectDocuments(page, []);
  await captureScreen(page, 'batch-empty');

  await getButton(page, 'Stop selecting').click();
  await openBatch(page);
  await fillUnlockForm(getBatchSheet(page));
  await captureScreen(page, 'batch');

  await demo.alterFile('KP-2041');
  await getButton(page, 'Forgot your passphrase?').click();
  await confirmBatch(page);
  await captureScreen(page, 'batch-result');

  await page.goto(demo.getDocumentPath('KP-2041'));
  await page.getByText('File changed; cannot sign').waitFor();
  await captureScreen(page, 'document-altered', () => waitForDrawnPage(page));

  await page.goto('/devices');
  await page.getByText('This device', { exact: true }).waitFor();
  await captureScreen(page, 'devices');
});

test('Export, Check a file and Verify', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const path = demo.getDocumentPath('Warehouse lease');
  const page = await openApp(demo.getOpenOptions('lawyer', '/check'));
  await getButton(page, 'Choose a PDF').waitFor();
  await captureScreen(page, 'check-file');

  const bytes = await demo.users.lawyer.downloadFile(demo.getDocumentId('Warehouse lease'));
  await pickFileToCheck(page, bytes, 'Warehouse lease, Pier 4.pdf');
  await page.getByText('This is what was signed').waitFor();
  await captureScreen(page, 'check-file-match');

  await pickFileToCheck(page, alterOneByte(bytes), 'Warehouse lease, final.pdf');
  await page.getByText('No match').waitFor();
  await captureScreen(page, 'check-file-no-match');

  await page.goto(path);
  await openExportSheet(page);
  await page.getByText('Exported', { exact: true }).waitFor();
  await captureScreen(page, 'export', () => waitForDrawnPage(page));

  await getButton(page, 'Close').click();
  await getButton(page, 'Verify').click();
  await page.getByText('All signatures are valid').waitFor();
  await captureScreen(page, 'verify');

  await captureScreen(page, 'verify-details', () => expandTechnicalDetails(page));

  await demo.alterFile('Warehouse lease');
  await page.reload();
  await page.getByText('Verification failed').waitFor();
  await captureScreen(page, 'verify-invalid');
});
