import { unzipSync } from 'fflate';

import { getButton } from './support/documents';
import { openExportSheet, pickFileToCheck, saveExport } from './support/exports';
import { expect, test } from './support/fixtures';
import { hashBytes } from '../../functions/src/files/hashBytes';
import {
  alterOneByte,
  createSignedDocument,
  downloadExport,
  downloadSignedCopy,
} from '../support/exports';
import { createPdf } from '../support/pdfs';
import { readPdf } from '../support/readPdf';
import { createTeam } from '../support/team';

const SIGNER_NAME = 'Пётр Dvořák 陈';

async function prepareSignedDocument() {
  const team = await createTeam([SIGNER_NAME]);
  const bytes = await createPdf();
  const documentId = await createSignedDocument(team, team.members, {
    bytes,
    title: 'Акт сверки №7/2',
  });
  return { team, bytes, documentId, session: { user: team.owner, workspaceId: team.workspaceId } };
}

test('one tap saves the signed copy under the title, with times in the zone of the device', async ({
  openApp,
}) => {
  const { session, documentId } = await prepareSignedDocument();
  const page = await openApp({
    ...session,
    path: `/documents/${documentId}`,
    timezoneId: 'Asia/Vladivostok',
  });
  const { name, bytes } = await saveExport(getButton(page, 'Signed copy'));
  expect(name).toBe('Акт сверки №7_2 (signed).pdf');
  expect((await readPdf(bytes)).text).toContain('GMT+10');
});

test('a saved evidence pack holds the original', async ({ openApp }) => {
  const { session, documentId, bytes } = await prepareSignedDocument();
  const page = await openApp({ ...session, path: `/documents/${documentId}` });
  await getButton(page, 'More actions').click();
  const pack = await saveExport(getButton(page, 'Evidence pack'));
  expect(bytes.equals(unzipSync(pack.bytes)['original.pdf'])).toBe(true);
});

test('the export sheet says why a document with an edited history is not exported', async ({
  openApp,
}) => {
  const { team, session, documentId } = await prepareSignedDocument();
  await team.server.db.doc(`auditEvents/${documentId}_1`).update({ userName: 'Mallory' });
  const sheet = await openExportSheet(
    await openApp({ ...session, path: `/documents/${documentId}` }),
  );
  await expect(sheet.getByRole('alert')).toContainText('fail their check');
});

test('checking a file names its signer, and sends only its hash', async ({ openApp }) => {
  const { session, bytes } = await prepareSignedDocument();
  const page = await openApp({ ...session, path: '/check' });
  const [request] = await Promise.all([
    page.waitForRequest(
      (candidate) => candidate.url().endsWith('/checkFile') && candidate.method() === 'POST',
    ),
    pickFileToCheck(page, bytes),
  ]);
  await expect(page.getByRole('heading', { name: 'This is what was signed' })).toBeVisible();
  await expect(page.getByText(SIGNER_NAME)).toBeVisible();
  expect(request.postDataJSON()).toEqual({ data: { sha256: hashBytes(bytes) } });
});

test('checking a changed file replaces the earlier verdict with "No match"', async ({
  openApp,
}) => {
  const { session, bytes } = await prepareSignedDocument();
  const page = await openApp({ ...session, path: '/check' });
  await pickFileToCheck(page, bytes);
  await expect(page.getByText(SIGNER_NAME)).toBeVisible();
  await pickFileToCheck(page, alterOneByte(bytes));
  await expect(page.getByRole('heading', { name: 'No match' })).toBeVisible();
  await expect(page.getByText(SIGNER_NAME)).toBeHidden();
});

test('a failed check offers Retry, and is not shown as "No match"', async ({ openApp }) => {
  const { session, bytes } = await prepareSignedDocument();
  const page = await openApp({ ...session, path: '/check' });
  await page.route('**/checkFile', (route) => route.abort(), { times: 1 });
  await pickFileToCheck(page, bytes);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No match' })).toBeHidden();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'This is what was signed' })).toBeVisible();
});

test('a visitor with no account learns who signed a copy', async ({ openApp }) => {
  const { team, documentId } = await prepareSignedDocument();
  const page = await openApp({ path: '/check-copy' });
  await pickFileToCheck(page, await downloadSignedCopy(team.owner, documentId));
  await expect(page.getByRole('heading', { name: 'This is what was signed' })).toBeVisible();
  await expect(page.getByText(SIGNER_NAME)).toBeVisible();
  await expect(page.getByText(team.members[0].profile.email)).toBeVisible();
});

test('the public check opens when signed in, and says why a file is no copy', async ({
  openApp,
}) => {
  const { team, session, documentId } = await prepareSignedDocument();
  const filesByVerdict = {
    'Not a copy that we issued': alterOneByte(await downloadSignedCopy(team.owner, documentId)),
    'This is a ZIP file': await downloadExport(team.owner, { documentId, format: 'evidence' }),
    'This is not a PDF': Buffer.from('Dear bank'),
  };
  const page = await openApp({ ...session, path: '/check-copy' });
  for (const [name, bytes] of Object.entries(filesByVerdict)) {
    await pickFileToCheck(page, bytes);
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
});

test("Check a file knows another company's signed copy, and offers no way into it", async ({
  openApp,
}) => {
  const { team, documentId } = await prepareSignedDocument();
  const { owner: user, workspaceId } = await createTeam();
  const page = await openApp({ user, workspaceId, path: '/check' });
  await pickFileToCheck(page, await downloadSignedCopy(team.owner, documentId));
  await expect(page.getByText(SIGNER_NAME)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open document' })).toBeHidden();
});

test('a file that is dropped on Check a file is checked, and starts no document', async ({
  openApp,
}) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/check' });
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['%PDF-'], 'dropped.pdf'));
    return transfer;
  });
  // A browser repeats `dragover` for as long as a file is held over the window.
  await expect
    .poll(async () => {
      await page.dispatchEvent('body', 'dragover', { dataTransfer });
      return page.getByText('Drop the file to check it').isVisible();
    })
    .toBe(true);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(page.getByRole('heading', { name: 'No match' })).toBeVisible();
  await expect(page).toHaveURL(/\/check/);
});
