import { abortUploads, holdUploads } from './support/connection';
import { buildRoute, getButton, getStepCard } from './support/documents';
import { expect, test } from './support/fixtures';
import { listMail } from '../support/mailbox';
import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { createTeam, listDocumentRows } from '../support/team';

/** A stack's uploads and Sends are the work of several ordinary tests. */
const STACK_TIMEOUT_MS = 90_000;

function createInvoices(count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `INV-${index + 1}.pdf`,
      mimeType: 'application/pdf',
      buffer: await createPdf({ text: `Invoice ${index + 1}` }),
    })),
  );
}

/** Goes from the Inbox to New document with `files`, for a sender who has sent an invoice before. */
async function submitStackPicker(openApp, files) {
  const team = await createTeam(['Sam Hale']);
  const earlierInvoice = {
    title: 'Earlier invoice',
    kind: 'invoice',
    counterparty: 'Norland Paper',
  };
  await team.sendDocument([createSequentialStep(['signer', team.members[0]])], earlierInvoice);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  await getButton(page, 'New document').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload PDF' }).click();
  await (await fileChooser).setFiles(files);
  return { team, page };
}

async function pickStack(openApp, files) {
  const { team, page } = await submitStackPicker(openApp, files);
  await getButton(page, `Remove ${files[0].name}`).waitFor();
  return { team, page };
}

async function sendStack(page): Promise<void> {
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await getButton(page, 'Norland Paper').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('button', { name: 'Sam Hale' }).click();
  await page.getByRole('button', { name: /^Send \d+ documents/ }).click();
}

test('twelve invoices are sent in at most 8 taps, with one mail for their signer', async ({
  openApp,
}) => {
  const { team, page } = await pickStack(openApp, await createInvoices(12));
  await sendStack(page);

  await expect(page.getByText('12 of 12 sent')).toBeVisible({ timeout: STACK_TIMEOUT_MS });
  // The system's file picker takes the eighth.
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(7);
  const sentInvoice = { status: 'under_review', kind: 'invoice', counterparty: 'Norland Paper' };
  expect(await listDocumentRows(team)).toMatchObject(Array(13).fill(sentInvoice));
  const listInvoiceCounts = async () =>
    (await listMail(team.members[0].profile.email))
      .map(({ text }) => new Set(text.match(/INV-\d+/g)).size)
      .filter(Boolean);
  await expect.poll(listInvoiceCounts).toEqual([12]);
});

test('a bad file of a stack is named with its cause, and the others are sent', async ({
  openApp,
}) => {
  const badFile = { name: 'Notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('notes') };
  const { team, page } = await pickStack(openApp, [badFile, ...(await createInvoices(2))]);
  await sendStack(page);

  await expect(getButton(page, 'Done')).toBeVisible({ timeout: STACK_TIMEOUT_MS });
  await expect(page.getByText('2 of 3 sent')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Notes' })).toContainText('not a PDF');
  expect((await listDocumentRows(team)).map(({ title }) => title).sort()).toEqual([
    'Earlier invoice',
    'INV-1',
    'INV-2',
  ]);
});

test('a stack whose files are all refused returns to the form, with its files and its route', async ({
  openApp,
}) => {
  const badFiles = ['Notes.pdf', 'Minutes.pdf'].map((name) => ({
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from('notes'),
  }));
  const { page } = await pickStack(openApp, badFiles);
  const messageField = page.getByRole('textbox', { name: 'Message to participants' });
  const uploads = await holdUploads(page);
  await getButton(page, 'Continue').click();
  await buildRoute(page, [{ participants: [['signer', 'Olivia Owner']] }]);
  await messageField.fill('For March');
  uploads.release();

  await expect(page.getByText('Minutes.pdf')).toBeVisible();
  await expect(page.getByText('This file is not a PDF').first()).toBeVisible();
  await holdUploads(page);
  await getButton(page, 'Continue').click();
  await expect(getStepCard(page, 1)).toContainText('Olivia Owner');
  await expect(messageField).toHaveValue('For March');
});

test('Retry repeats the interrupted uploads of a stack', async ({ openApp }) => {
  const { page } = await pickStack(openApp, await createInvoices(2));
  await abortUploads(page);
  await getButton(page, 'Continue').click();
  await page.getByText('2 documents have a problem').waitFor();
  await page.unrouteAll();

  await getButton(page, 'Retry the upload').click();

  await expect(page.getByText('Ready to send')).toHaveCount(2);
});

test('Send attempts each cancelled upload of a stack once', async ({ openApp }) => {
  const { page } = await pickStack(openApp, await createInvoices(2));
  await holdUploads(page);
  await getButton(page, 'Continue').click();
  await buildRoute(page, [{ participants: [['signer', 'Olivia Owner']] }]);
  await getButton(page, 'Cancel the transfer').click();
  await getButton(page, 'Retry the upload').waitFor();
  await abortUploads(page);
  const uploads = [];
  page.on('request', (request) => request.method() === 'PUT' && uploads.push(request));

  await getButton(page, 'Send 2 documents').click();
  await page.getByText('2 documents have a problem').waitFor();
  await getButton(page, 'Retry the upload').waitFor();

  expect(uploads).toHaveLength(2);
});

test('a discarded stack leaves no drafts', async ({ openApp }) => {
  const { team, page } = await pickStack(openApp, await createInvoices(2));
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Ready to send')).toHaveCount(2);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect.poll(() => listDocumentRows(team)).toMatchObject([{ title: 'Earlier invoice' }]);
});

test('a 51st file refuses the pick, naming the limit', async ({ openApp }) => {
  const [invoice] = await createInvoices(1);
  const { page } = await submitStackPicker(openApp, Array(51).fill(invoice));
  await expect(page.getByText('Choose at most 50 PDFs at a time.')).toBeVisible();
});

test('Back asks once about a stack with a typed message', async ({ openApp }) => {
  const { page } = await pickStack(openApp, await createInvoices(2));
  const messageField = page.getByRole('textbox', { name: 'Message to participants' });
  await getButton(page, 'Continue').click();
  await messageField.fill('For March');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(messageField).toHaveValue('For March');
  await expect(page.getByRole('dialog')).toBeHidden();
});
