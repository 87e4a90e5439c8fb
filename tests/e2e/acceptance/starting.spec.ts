import { createHash } from 'node:crypto';

import { createPdf } from '../../support/pdfs';
import { createEmail, createTeam } from '../../support/team';
import { createWorkspace, saveProfile, signUp } from '../support/accounts';
import { getButton, submitFilePicker, uploadDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { createFolder, getFolderRow, openFoldersTab } from '../support/folders';

const MEGABYTE = 1024 * 1024;

test('a new account has an empty Inbox and no folders', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, createEmail(), 'Nora Newman');
  await createWorkspace(page, 'Newman and Partners');

  await expect(page.getByText('Nothing needs your action')).toBeVisible();
  await openFoldersTab(page);
  await expect(page.getByText('No folders yet')).toBeVisible();
});

test('a 2 MB PDF uploaded in a folder becomes a draft with its page count and hash', async ({
  openApp,
}) => {
  const { owner, workspaceId, readState } = await createTeam();
  const bytes = await createPdf({ pageCount: 7, paddingBytes: 2 * MEGABYTE });
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const page = await openApp({ user: owner, workspaceId, path: '/folders' });
  await createFolder(page, 'Suppliers');
  await getFolderRow(page, 'Suppliers').click();
  await getButton(page, 'New document').click();

  const documentId = await uploadDocument(
    page,
    { name: 'scan-0042.pdf', bytes },
    { title: 'Supply contract' },
  );

  await expect(page.getByText('7 pages').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(sha256.match(/.{8}/g).join(' '))).toBeVisible();
  expect(await readState(documentId)).toMatchObject({
    title: 'Supply contract',
    status: 'draft',
    folderId: expect.any(String),
    file: { sha256, pageCount: 7 },
  });
});

test('a 30 MB PDF is refused with the 25 MB limit, and nothing is saved', async ({ openApp }) => {
  const { owner, workspaceId, server } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/new' });

  await submitFilePicker(page, {
    name: 'large.pdf',
    bytes: await createPdf({ paddingBytes: 30 * MEGABYTE }),
  });

  await expect(page.getByText('over the 25 MB limit')).toBeVisible();
  expect(
    (await server.db.collection('documents').where('workspaceId', '==', workspaceId).get()).size,
  ).toBe(0);
});

test('a 5-digit tax ID is refused with a field error', async ({ openApp }) => {
  const { owner, workspaceId, server } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/profile' });

  await saveProfile(page, {
    'Legal name': 'Newman LLC',
    'Tax ID': '12345',
    'Registered address': '1 Quay Street',
  });

  await expect(page.getByText('A tax ID has 10 or 12 digits.')).toBeVisible();
  expect((await server.db.doc(`users/${owner.userId}/private/company`).get()).exists).toBe(false);
});
