import { createPdf } from '../support/pdfs';
import { createParallelStep, createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import {
  buildRoute,
  getButton,
  getStatusSummary,
  getStepCard,
  sendRoute,
  uploadDocument,
} from './support/documents';
import { expect, test } from './support/fixtures';

test('sends a chosen file along the route last used for its kind in three taps', async ({
  openApp,
}) => {
  const { owner, workspaceId, members, sendDocument } = await createTeam(['Sam Hale']);
  await sendDocument([createSequentialStep(['signer', members[0]])]);
  const page = await openApp({ user: owner, workspaceId, path: '/new' });

  await uploadDocument(page, { name: 'Lease.pdf', bytes: await createPdf() });
  await page.getByRole('button', { name: 'Last used' }).click();
  await sendRoute(page);

  await expect(getStatusSummary(page)).toContainText('With Sam Hale');
});

test('keeps route edits that the server has not received over a reload', async ({ openApp }) => {
  const { owner, workspaceId, members, createDraft, readState } = await createTeam(['Sam Hale']);
  const documentId = await createDraft();
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}/route` });
  await page.route('**/saveRoutePlan', (route) => route.abort());
  await buildRoute(page, [
    { isParallel: true, participants: [['signer', 'Sam Hale']] },
    { participants: [['coordinator', 'Olivia Owner']] },
  ]);
  await getButton(page, 'Move step 2 up').click();
  await page.getByRole('button', { name: 'Add a deadline' }).click();
  await page.getByLabel('Deadline', { exact: true }).fill('2099-01-15T18:30');

  await page.reload();
  await getStepCard(page, 2).waitFor();
  await page.unrouteAll();

  await expect
    .poll(async () => (await readState(documentId)).plan)
    .toEqual({
      steps: [
        createSequentialStep(['coordinator', owner]),
        createParallelStep(['signer', members[0]]),
      ],
      deadline: Date.parse('2099-01-15T18:30Z'),
    });
});

test('offers a named route for another document, until it is deleted', async ({ openApp }) => {
  const { owner, workspaceId, createDraft } = await createTeam();
  const page = await openApp({
    user: owner,
    workspaceId,
    path: `/documents/${await createDraft()}/route`,
  });
  await buildRoute(page, [{ participants: [['signer', 'Olivia Owner']] }]);
  await getButton(page, 'Save route').click();
  await page.getByLabel('Route name').fill('Just me');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Route saved')).toBeVisible();

  await page.goto(`/documents/${await createDraft({ kind: 'invoice' })}/route`);
  await page.getByRole('button', { name: 'Just me' }).click();
  await expect(getStepCard(page, 1)).toContainText('Olivia Owner');

  await getButton(page, 'Saved routes').click();
  await getButton(page, 'Delete “Just me”').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No saved routes yet')).toBeVisible();
});

test('does not send a reused route whose signer has left', async ({ openApp }) => {
  const { owner, workspaceId, members, createDraft, sendDocument } = await createTeam(['Sam Hale']);
  await sendDocument([createSequentialStep(['signer', members[0]])]);
  await owner.call('removeMember', { workspaceId, userId: members[0].userId });
  const page = await openApp({
    user: owner,
    workspaceId,
    path: `/documents/${await createDraft()}/route`,
  });

  await page.getByRole('button', { name: 'Someone on it has left' }).click();
  await getButton(page, 'Send').click();

  await expect(getStepCard(page, 1)).toContainText('no longer a member');
  await expect(page.getByText('Check step 1 before you send')).toBeVisible();
});
