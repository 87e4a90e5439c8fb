import { readFile } from 'node:fs/promises';

import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import {
  approveOpenDocument,
  chooseMenuAction,
  declineOpenDocument,
  expectStatus,
  getButton,
  getStatusSummary,
  openTab,
  postComment,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { getDocumentCard } from './support/inbox';
import { createReview } from './support/review';
import { getDrawnPage, goToPage, waitForDrawnPage } from './support/viewer';

test('Back from a linked document shows the Inbox', async ({ openApp }) => {
  const { coordinator, link } = await createReview();
  const page = await openApp({ user: coordinator, ...link });
  await waitForDrawnPage(page);

  await getButton(page, 'Back').click();

  await expect(getDocumentCard(page, 'Supply contract')).toBeVisible();
});

test('refuses an approval that was begun before a resend, and shows the new file', async ({
  openApp,
}) => {
  const { team, coordinator, documentId, link, resendWithFile } = await createReview();
  const page = await openApp({ user: coordinator, ...link });
  await getButton(page, 'Approve').click();
  await team.owner.call('recallDocument', { documentId, comment: 'Wrong price' });
  await resendWithFile('Corrected price');

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Sent again by Olivia Owner');
  await getButton(sheet, 'Approve').click();

  await expect(sheet.getByText('has changed since you opened it')).toBeVisible();
  await getButton(sheet, 'Cancel').click();
  await expect(getDrawnPage(page, 1)).toContainText('Corrected price');
});

test('leads from what the last round asked to the file of that round', async ({ openApp }) => {
  const { coordinator, documentId, link, resendWithFile } = await createReview({
    bytes: await createPdf({ text: 'First version' }),
  });
  await coordinator.act(documentId, 'return', 'Clause 4 is missing');
  await resendWithFile('Second version');
  const page = await openApp({ user: coordinator, ...link });

  await page.getByRole('button', { name: /the file has changed.*Clause 4 is missing/ }).click();
  await getButton(page, 'Open the file of round 1').click();

  await expect(getDrawnPage(page, 1)).toContainText('First version');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'What changed' })).toBeVisible();
  await page.goBack();
  await expect(getDrawnPage(page, 1)).toContainText('Second version');
});

test('offers the next document after an approval', async ({ openApp }) => {
  const { team, coordinator, steps, link } = await createReview();
  await team.sendDocument(steps, { title: 'Invoice 42' });
  const page = await openApp({ user: coordinator, ...link });

  await approveOpenDocument(page);
  await page.getByRole('button', { name: 'Next document' }).click();

  await expect(page.getByRole('heading', { name: 'Invoice 42' })).toBeVisible();
});

test('shows the reason for a decline at the top of the document', async ({ openApp }) => {
  const { coordinator, signer, documentId, link } = await createReview();
  await coordinator.act(documentId, 'approve');
  const page = await openApp({ user: signer, ...link });

  await declineOpenDocument(page, 'We chose another supplier');

  await expect(getStatusSummary(page)).toContainText(
    /Declined by Sam Hale.*We chose another supplier/,
  );
});

test('goes to the page that a comment is linked to', async ({ openApp }) => {
  const { coordinator, link } = await createReview({ bytes: await createPdf({ pageCount: 9 }) });
  const page = await openApp({ user: coordinator, ...link });
  await waitForDrawnPage(page);
  await goToPage(page, 6);
  await postComment(page, 'See the penalty clause', { isLinkedToPage: true });
  await openTab(page, 'Document');
  await goToPage(page, 1);

  await openTab(page, 'Comments');
  await getButton(page, 'Go to page 6').click();

  await expect(page.getByRole('group', { name: 'Page 6', exact: true })).toBeInViewport();
});

test('refuses an over-long comment and keeps its text', async ({ openApp }) => {
  const { coordinator, link } = await createReview();
  const page = await openApp({ user: coordinator, ...link });
  const field = page.getByRole('textbox', { name: 'Comment' });
  const text = 'x'.repeat(4001);

  await openTab(page, 'Comments');
  await field.fill(text);
  await getButton(page, 'Post').click();
  await expect(page.getByText(/Use at most 4,?000 characters/)).toBeVisible();
  await openTab(page, 'History');
  await openTab(page, 'Comments');

  await expect(field).toHaveValue(text);
});

test('saves the original under its own name, and logs that', async ({ openApp }) => {
  const fileName = 'Акт сверки №7 (копия).PDF';
  const bytes = await createPdf();
  const { signer, link } = await createReview({ bytes, fileName });
  const page = await openApp({ user: signer, ...link });

  const downloadEvent = page.waitForEvent('download');
  await chooseMenuAction(page, 'Save the original');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(fileName);
  expect(await readFile(await download.path())).toEqual(bytes);
  await openTab(page, 'History');
  await expect(page.getByText('Sam Hale saved the original file')).toBeVisible();
});

test('opens a link for a colleague only while the document is shared with them', async ({
  openApp,
}) => {
  const team = await createTeam(['Nina West']);
  const [colleague] = team.members;
  const documentId = await team.sendDocument([createSequentialStep(['signer', team.owner])]);
  const path = `/documents/${documentId}`;
  const otherWorkspace = await colleague.call('createWorkspace', { name: 'Another workspace' });
  const colleaguePage = await openApp({ user: colleague, ...otherWorkspace, path });
  const refusal = colleaguePage.getByText('Olivia Owner owns “Supply contract”');
  await expect(refusal).toBeVisible();

  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path });
  await chooseMenuAction(page, 'Share');
  await getButton(page, 'Add observer').click();
  await page.getByRole('button', { name: 'Nina West' }).click();
  await expectStatus(colleaguePage, 'Under review');
  await waitForDrawnPage(colleaguePage);

  await getButton(page, 'Remove Nina West').click();
  await expect(refusal).toBeVisible();
});

test('tells someone outside the workspace that a document is not found', async ({ openApp }) => {
  const team = await createTeam();
  const documentId = await team.sendDocument([createSequentialStep(['signer', team.owner])]);
  const { owner: stranger, workspaceId } = await createTeam();

  const page = await openApp({ user: stranger, workspaceId, path: `/documents/${documentId}` });

  await expect(page.getByRole('heading', { name: 'Document not found' })).toBeVisible();
});

test('unfolds a run of views to a name and a time each', async ({ openApp }) => {
  const { team, coordinator, signer, documentId, link } = await createReview();
  for (const reader of [signer, coordinator, signer]) await reader.call('logView', { documentId });
  const page = await openApp({ user: team.owner, ...link });
  await openTab(page, 'History');

  await getButton(page, 'Each view').click();

  await expect(page.getByRole('listitem')).toHaveText(
    ['Olivia Owner', 'Sam Hale', 'Cora Reed', 'Sam Hale'].map(
      (name) => new RegExp(`^${name}.*\\d\\d:\\d\\d GMT`),
    ),
  );
});

test('Share stops listing observers who were removed from the workspace', async ({ openApp }) => {
  const { owner, members, workspaceId, sendDocument } = await createTeam([
    'Otto Berg',
    'Nina West',
  ]);
  const documentId = await sendDocument([
    createSequentialStep(['signer', owner], ['observer', members[0]]),
  ]);
  await owner.call('shareDocument', { documentId, userId: members[1].userId });
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}/share` });
  const observers = page.getByText(/^(Otto Berg|Nina West)$/);
  await expect(observers).toHaveCount(2);

  for (const { userId } of members) await owner.call('removeMember', { workspaceId, userId });

  await expect(observers).toHaveCount(0);
  await expect(page.getByText('Olivia Owner')).toBeVisible();
});
