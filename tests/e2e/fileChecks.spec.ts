import type { Page, Request } from '@playwright/test';

import { getButton, getStatusSummary } from './support/documents';
import { expect, test } from './support/fixtures';
import { getDocumentCard } from './support/inbox';
import { createReview } from './support/review';
import { openSignSheet } from './support/signing';
import { waitForDrawnPage } from './support/viewer';
import { alterStoredFile } from '../../dev/client/alterStoredFile';

const DOWNLOAD_URL = /\/files\/[\w-]+\/[\w-]+$/;

/** A document that waits for its signer. A second `alterFile` restores the file. */
async function createApprovedReview() {
  const review = await createReview({ counterparty: 'Nordic Steel' });
  const { team, coordinator, signer, documentId, link } = review;
  await coordinator.act(documentId, 'approve');
  const { fileId } = (await team.readState(documentId)).file;
  const alterFile = () => alterStoredFile(team.server.db, fileId);
  return { ...review, alterFile, signerLink: { user: signer, ...link } };
}

function recordDownloads(page: Page): Request[] {
  const downloads: Request[] = [];
  page.on('request', (request) => DOWNLOAD_URL.test(request.url()) && downloads.push(request));
  return downloads;
}

test('the Sign sheet names the counterparty, sender and approver, above the checked hash', async ({
  openApp,
}) => {
  const { signerLink } = await createApprovedReview();
  const sheet = await openSignSheet(await openApp(signerLink));

  await expect(sheet).toContainText(
    /Nordic Steel.*From Olivia Owner.*Approved by Cora Reed.*checked just now([0-9a-f]{8} ?){8}/,
  );
});

test('the Sign sheet says who recalled the document while it was open, and why', async ({
  openApp,
}) => {
  const { team, documentId, signerLink } = await createApprovedReview();
  const sheet = await openSignSheet(await openApp(signerLink));

  await team.owner.call('recallDocument', { documentId, comment: 'Wrong price' });

  await expect(sheet).toContainText(/Recalled by Olivia Owner.*Wrong price.*Supply contract/);
  await expect(getButton(sheet, 'Sign document')).toBeHidden();
});

test('the Sign sheet refuses a file that was altered after it was opened', async ({ openApp }) => {
  const { signerLink, alterFile } = await createApprovedReview();
  const page = await openApp(signerLink);
  await waitForDrawnPage(page);
  await alterFile();

  const sheet = await openSignSheet(page);

  await expect(sheet).toContainText(/File changed; cannot sign.*Olivia Owner has been told/);
  await expect(sheet).not.toContainText('checked just now');
  await expect(getButton(sheet, 'Sign document')).toBeHidden();
});

test('"Check again" lets a signer go on once an altered file is restored', async ({ openApp }) => {
  const { signerLink, alterFile } = await createApprovedReview();
  await alterFile();
  const page = await openApp(signerLink);
  await expect(getStatusSummary(page)).toContainText('Olivia Owner has been told');

  await alterFile();
  await getButton(page, 'Check again').click();

  await expect(getButton(page, 'Sign')).toBeEnabled();
});

test('an altered file reads "File changed" although its report cannot be sent', async ({
  openApp,
}) => {
  const { signerLink, alterFile } = await createApprovedReview();
  await alterFile();

  const page = await openApp({
    ...signerLink,
    preparePage: (newPage) => newPage.route('**/reportIntegrityFailure', (route) => route.abort()),
  });

  await expect(getStatusSummary(page)).toContainText(/File changed; cannot sign.*Check it again/);
});

test('Verify and a second open download nothing, and each is in the history', async ({
  openApp,
}) => {
  const { team, signer, documentId } = await createApprovedReview();
  const page = await openApp({ user: signer, workspaceId: team.workspaceId });
  const downloads = recordDownloads(page);
  await getDocumentCard(page, 'Supply contract').click();
  await waitForDrawnPage(page);

  await getButton(page, 'Back').click();
  await getDocumentCard(page, 'Supply contract').click();
  await waitForDrawnPage(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Verify').click();
  await expect(page.getByText('The file is exactly as it was sent')).toBeVisible();

  expect(downloads).toHaveLength(1);
  await expect
    .poll(async () =>
      (await team.listRecords('auditEvents', documentId)).filter(
        ({ action }) => action === 'viewed',
      ),
    )
    .toHaveLength(3);
});

test('a tap in a list starts the download without waiting for the document’s state', async ({
  openApp,
}) => {
  const { team, signer, link } = await createApprovedReview();
  const page = await openApp({ user: signer, workspaceId: team.workspaceId });
  await getDocumentCard(page, 'Supply contract').waitFor();
  // A handler that never answers leaves each new Firestore listener waiting.
  await page.route(/Firestore\/Listen/, () => undefined);
  const downloads = recordDownloads(page);

  await getDocumentCard(page, 'Supply contract').click();

  await expect.poll(() => downloads).toHaveLength(1);
  await expect(getStatusSummary(page)).toBeHidden();
  await expect(page).toHaveURL(link.path);
});

test('closing the screen aborts its download', async ({ openApp }) => {
  const { team, signer } = await createApprovedReview();
  const page = await openApp({ user: signer, workspaceId: team.workspaceId });
  await page.route(DOWNLOAD_URL, () => undefined);
  const downloadStart = page.waitForRequest(DOWNLOAD_URL);
  await getDocumentCard(page, 'Supply contract').click();
  const download = await downloadStart;
  await expect(page.getByRole('progressbar', { name: 'Opening the file' })).toBeVisible();

  await getButton(page, 'Back').click();

  // Shorter than the stall timeout, which would abort it too.
  await expect
    .poll(() => download.failure()?.errorText, { timeout: 10_000 })
    .toBe('net::ERR_ABORTED');
});
