import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { abortUploads } from './support/connection';
import { getButton, pickPdf, recallOpenDocument, sendRoute } from './support/documents';
import { expect, test } from './support/fixtures';
import { getDrawnPage } from './support/viewer';

test('retries a broken upload into the same draft', async ({ openApp }) => {
  const { owner, workspaceId, server } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/new' });
  await pickPdf(page, { name: 'Lease.pdf', bytes: await createPdf({ pageCount: 3 }) });
  await abortUploads(page);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Connection needed');
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('3 pages')).toBeVisible();
  const { docs } = await server.db
    .collection('documents')
    .where('workspaceId', '==', workspaceId)
    .get();
  expect(docs.map((row) => row.get('title'))).toEqual(['Lease']);
});

test('starts a document from a PDF that is dropped on the window', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, viewport: { width: 1280, height: 800 } });
  await page.getByRole('tab', { name: 'Folders' }).waitFor();
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['%PDF-1.7'], 'Invoice 42.pdf', { type: 'application/pdf' }));
    return transfer;
  });

  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Invoice 42');
});

test('resends a recalled document with a new title and file', async ({ openApp }) => {
  const { owner, workspaceId, members, sendDocument } = await createTeam(['Sam Hale']);
  const documentId = await sendDocument([createSequentialStep(['signer', members[0]])]);
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}` });
  await recallOpenDocument(page, 'Wrong file');

  await getButton(page, 'Edit').click();
  await pickPdf(page, { name: 'v2.pdf', bytes: await createPdf({ text: 'Second version' }) });
  await page.getByRole('textbox', { name: 'Title' }).fill('Amended contract');
  await getButton(page, 'Save').click();
  await getButton(page, 'Send again').click();
  await sendRoute(page);

  await expect(page.getByRole('heading', { name: 'Amended contract' })).toBeVisible();
  await expect(getDrawnPage(page, 1)).toContainText('Second version');
});
