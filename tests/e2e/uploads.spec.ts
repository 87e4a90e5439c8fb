import { abortUploads, dropNextCall, holdUploads } from './support/connection';
import { buildRoute, expectStatus, getButton, getStepCard, pickPdf } from './support/documents';
import { expect, test } from './support/fixtures';
import { createPdf } from '../support/pdfs';
import { createTeam, listDocumentRows } from '../support/team';

const WORD_FILE = { name: 'Letter.pdf', bytes: Buffer.from('PK\u0003\u0004 word/document.xml') };

async function openNewDocument(openApp, file?) {
  const team = await createTeam();
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path: '/new' });
  await pickPdf(page, file ?? { name: 'Lease.pdf', bytes: await createPdf() });
  return { team, page };
}

/** Presses Continue, and builds a route while the upload hangs. */
async function buildRouteDuringUpload(page) {
  const upload = await holdUploads(page);
  await getButton(page, 'Continue').click();
  await buildRoute(page, [{ participants: [['signer', 'Olivia Owner']] }]);
  return upload;
}

async function openEditDocument(openApp) {
  const team = await createTeam();
  const documentId = await team.createDraft();
  const path = `/documents/${documentId}/edit`;
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path });
  await page.getByRole('textbox', { name: 'Title' }).fill('Amended contract');
  return { team, page, documentId, readState: () => team.readState(documentId) };
}

test.describe('New document', () => {
  test('shows page 1 of the picked file, until the file is removed', async ({ openApp }) => {
    const { page } = await openNewDocument(openApp);
    await expect(page.getByRole('img', { name: 'Page 1' }).locator('canvas')).toBeVisible();
    await getButton(page, 'Remove Lease.pdf').click();
    await expect(page.getByRole('button', { name: 'Upload PDF' })).toBeVisible();
  });

  test('lets Send wait for the upload', async ({ openApp }) => {
    const { page } = await openNewDocument(openApp);
    const upload = await buildRouteDuringUpload(page);
    await getButton(page, 'Send').click();
    await expect(getButton(page, 'Add step')).toBeDisabled();
    upload.release();
    await expectStatus(page, 'Under review');
  });

  test('leaves no draft of a refused file, and keeps the route for the next file', async ({
    openApp,
  }) => {
    const { team, page } = await openNewDocument(openApp, WORD_FILE);
    (await buildRouteDuringUpload(page)).release();
    await expect(page.getByRole('alert')).toContainText('not a PDF');
    expect(await listDocumentRows(team)).toEqual([]);

    await pickPdf(page, { name: 'Lease.pdf', bytes: await createPdf() });
    await expect(page.getByRole('alert')).toBeHidden();
    await getButton(page, 'Continue').click();
    await expect(getStepCard(page, 1)).toContainText('Olivia Owner');
  });

  test('leaves no draft after Cancel, and keeps the route', async ({ openApp }) => {
    const { team, page } = await openNewDocument(openApp);
    await buildRouteDuringUpload(page);
    await getButton(page, 'Cancel the transfer').click();
    await expect.poll(() => listDocumentRows(team)).toEqual([]);

    await expect(getButton(page, 'Change')).toBeEnabled();
    await getButton(page, 'Continue').click();
    await expect(getStepCard(page, 1)).toContainText('Olivia Owner');
  });

  test('keeps a draft that has a file when Back aborts its upload', async ({ openApp }) => {
    const { team, page } = await openNewDocument(openApp);
    const upload = await holdUploads(page);
    await getButton(page, 'Continue').click();
    await upload.started;
    const [draft] = await listDocumentRows(team);
    await team.owner.uploadFile(draft.id, await createPdf());
    await page.getByText('File hash').waitFor();

    const cleanupReply = page.waitForResponse('**/deleteDraft');
    await getButton(page, 'Back').click();
    await cleanupReply;

    expect(await listDocumentRows(team)).toMatchObject([{ title: 'Lease', status: 'draft' }]);
  });

  test('leaves no draft after Back and Discard during the upload', async ({ openApp }) => {
    const { team, page } = await openNewDocument(openApp);
    await holdUploads(page);
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Cancel the transfer')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect.poll(() => listDocumentRows(team)).toEqual([]);
  });

  test('says that a draft stays if Discard cannot delete it', async ({ openApp }) => {
    const { page } = await openNewDocument(openApp);
    await abortUploads(page);
    await page.route('**/deleteDraft', (route) => route.abort());
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('Your draft is saved without its file')).toBeVisible();
  });

  test('does not open the scanner with a title that is too long', async ({ openApp }) => {
    const { owner, workspaceId } = await createTeam();
    const page = await openApp({ user: owner, workspaceId, path: '/new' });
    await page.getByRole('textbox', { name: 'Title' }).fill('x'.repeat(201));
    await page.getByRole('button', { name: /^Scan/ }).click();
    await expect(page.getByText('Use at most 200 characters.')).toBeVisible();
  });
});

test.describe('Edit document', () => {
  test('changes nothing after Back and Discard during the upload', async ({ openApp }) => {
    const { page, readState } = await openEditDocument(openApp);
    const { title, file } = await readState();
    const upload = await holdUploads(page);
    const abortedUpload = page.waitForEvent(
      'requestfailed',
      (request) => request.method() === 'PUT',
    );
    await pickPdf(page, { name: 'v2.pdf', bytes: await createPdf({ text: 'Second version' }) });
    await getButton(page, 'Save').click();
    await upload.started;
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    upload.release();
    await abortedUpload;
    expect(await readState()).toMatchObject({ title, file });
  });

  test('says that the file is saved when only the details fail', async ({ openApp }) => {
    const { page, readState } = await openEditDocument(openApp);
    await dropNextCall(page, 'updateDocument');
    await pickPdf(page, { name: 'v2.pdf', bytes: await createPdf({ text: 'Second version' }) });
    await getButton(page, 'Save').click();
    await expect(page.getByText('The new file is already saved')).toBeVisible();
    expect((await readState()).file.fileName).toBe('v2.pdf');
  });

  test('keeps the stored title when the new file is refused', async ({ openApp }) => {
    const { page, readState } = await openEditDocument(openApp);
    await pickPdf(page, WORD_FILE);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('not a PDF');
    expect((await readState()).title).toBe('Supply contract');
  });
});
