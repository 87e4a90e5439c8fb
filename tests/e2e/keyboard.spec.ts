import type { Locator, Page } from '@playwright/test';

import { expectStatus, getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import { getDocumentCard } from './support/inbox';
import { getSignSheet, PASSPHRASE } from './support/signing';
import { waitForDrawnPage } from './support/viewer';
import { createPdf } from '../support/pdfs';
import { createTeam } from '../support/team';

const MAX_TAB_PRESSES = 60;

async function focusByTab(target: Locator): Promise<void> {
  await expect(target).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESSES} presses of Tab did not reach ${target}`);
}

async function pressByKeyboard(target: Locator): Promise<void> {
  await focusByTab(target);
  await target.page().keyboard.press('Enter');
}

async function typeByKeyboard(target: Locator, text: string): Promise<void> {
  await focusByTab(target);
  await target.page().keyboard.insertText(text);
}

async function addParticipant(page: Page, role: string, fullName: string): Promise<void> {
  await pressByKeyboard(getButton(page, `Add ${role}`));
  await pressByKeyboard(page.getByRole('dialog').getByRole('button', { name: fullName }));
}

test('a document goes from upload to verified by keyboard alone', async ({ openApp }) => {
  const {
    owner,
    members: [signer],
    workspaceId,
  } = await createTeam(['Ben Okafor']);
  const viewport = { width: 1280, height: 800 };
  const [page, signerPage] = await Promise.all(
    [owner, signer].map((user) => openApp({ user, workspaceId, viewport })),
  );

  await pressByKeyboard(getButton(page.getByRole('navigation'), 'New document'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressByKeyboard(page.getByRole('button', { name: 'Upload PDF' }));
  await (
    await fileChooser
  ).setFiles({ name: 'Lease.pdf', mimeType: 'application/pdf', buffer: await createPdf() });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Lease');
  await pressByKeyboard(getButton(page, 'Continue'));
  await addParticipant(page, 'coordinator', 'Olivia Owner');
  await addParticipant(page, 'signer', 'Ben Okafor');
  await pressByKeyboard(getButton(page, 'Send'));
  await waitForDrawnPage(page);
  await pressByKeyboard(getButton(page, 'Approve'));
  await pressByKeyboard(getButton(page.getByRole('dialog'), 'Approve'));

  await pressByKeyboard(getDocumentCard(signerPage, 'Lease'));
  await waitForDrawnPage(signerPage);
  await pressByKeyboard(getButton(signerPage, 'Sign'));
  const sheet = getSignSheet(signerPage);
  await typeByKeyboard(sheet.getByLabel('New passphrase', { exact: true }), PASSPHRASE);
  await typeByKeyboard(sheet.getByLabel('Repeat the passphrase'), PASSPHRASE);
  await pressByKeyboard(getButton(sheet, 'Sign document'));

  await expectStatus(page, 'Signed');
  await pressByKeyboard(getButton(page, 'More actions'));
  await pressByKeyboard(getButton(page, 'Verify'));
  await expect(page.getByText('All signatures are valid')).toBeVisible();
});
