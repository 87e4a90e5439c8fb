import { errors } from '../../src/locales/en/errors';
import { createPdf } from '../support/pdfs';
import { createParallelStep, createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { buildRoute, getButton, getStepCard, sendRoute } from './support/documents';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/gestures';
import {
  createPlannedDraft,
  DEADLINE,
  getDeadlineField,
  openParticipant,
  removeStep,
} from './support/routeEditor';

test('a phone shows two steps and the deadline without scrolling, and the hash below them', async ({
  openApp,
}) => {
  const page = await openApp((await createPlannedDraft()).openOptions);

  for (const target of [getStepCard(page, 1), getStepCard(page, 2), getDeadlineField(page)])
    await expect(target).toBeInViewport({ ratio: 1 });
  const deadlineBox = await getDeadlineField(page).boundingBox();
  const hashBox = await page.getByText(/^[0-9a-f]{8} /).boundingBox();
  expect(hashBox.y).toBeGreaterThan(deadlineBox.y);
});

test('stores each edit of the steps and the deadline', async ({ openApp }) => {
  const { owner, workspaceId, members, createDraft, readState } = await createTeam(['Sam Hale']);
  const documentId = await createDraft();
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}/route` });
  await buildRoute(page, [
    {
      isParallel: true,
      participants: [
        ['signer', 'Sam Hale'],
        ['signer', 'Olivia Owner'],
      ],
    },
    { participants: [['coordinator', 'Olivia Owner']] },
  ]);
  await getButton(page, 'Move step 2 up').click();
  await page.getByRole('button', { name: 'Add a deadline' }).click();
  await getDeadlineField(page).fill('2099-01-15T18:30');

  await expect
    .poll(async () => (await readState(documentId)).plan)
    .toEqual({
      steps: [
        createSequentialStep(['coordinator', owner]),
        createParallelStep(['signer', members[0]], ['signer', owner]),
      ],
      deadline: DEADLINE,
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

test('Replace person keeps the role and the position in the step', async ({ openApp }) => {
  const { team, openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);

  await openParticipant(page, 2, 'Ben Okafor');
  await getButton(page, 'Replace person').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Olivia Owner' }).click();

  const replacedStep = createParallelStep(['signer', team.owner], ['signer', team.members[2]]);
  await expectStoredPlan({ ...plan, steps: [plan.steps[0], replacedStep] });
});

for (const intervalMs of [120, 400]) {
  test.describe(`two taps ${intervalMs} ms apart`, () => {
    test('on Cancel in Save route do not send the document', async ({ openApp }) => {
      const { openOptions, plan, expectStoredPlan } = await createPlannedDraft();
      const page = await openApp(openOptions);
      await getButton(page, 'Save route').click();

      await doubleTap(getButton(page, 'Cancel'), intervalMs);

      // Only an unsent document accepts a further edit.
      await getButton(page, 'Remove the deadline').click();
      await expectStoredPlan({ ...plan, deadline: null });
    });

    test('on Remove from step do not send the document', async ({ openApp }) => {
      const { team, openOptions, plan, expectStoredPlan } = await createPlannedDraft();
      const page = await openApp(openOptions);
      await openParticipant(page, 2, 'Cleo Marsh');

      await doubleTap(getButton(page, 'Remove from step'), intervalMs);

      await getButton(page, 'Remove the deadline').click();
      const steps = [plan.steps[0], createParallelStep(['signer', team.members[1]])];
      await expectStoredPlan({ steps, deadline: null });
    });

    test('on a step’s delete button remove one step', async ({ openApp }) => {
      const { team, openOptions, plan, savePlan, expectStoredPlan } = await createPlannedDraft();
      const extraStep = createSequentialStep(['coordinator', team.owner]);
      await savePlan({ ...plan, steps: [extraStep, ...plan.steps] });
      const page = await openApp(openOptions);

      await doubleTap(getButton(page, 'Remove step 1'), intervalMs);

      await getButton(page, 'Remove the deadline').click();
      await expectStoredPlan({ ...plan, deadline: null });
    });
  });
}

test('Undo restores a removed step', async ({ openApp }) => {
  const { openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await removeStep(page, 1);
  await expect(getStepCard(page, 2)).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getStepCard(page, 1)).toContainText('Ada Lind');
  await sendRoute(page);
  await expectStoredPlan(plan);
});

test('Undo restores the steps that a saved route replaced', async ({ openApp }) => {
  const { team, openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  await team.sendDocument([createSequentialStep(['signer', team.members[0]])]);
  const page = await openApp(openOptions);
  await getButton(page, 'Saved routes').click();
  await page.getByRole('button', { name: 'Last used' }).click();
  await expect(page.getByText('Route replaced')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getStepCard(page, 2)).toContainText('Ben Okafor');
  await sendRoute(page);
  await expectStoredPlan(plan);
});

test('a later edit withdraws Undo, which would overwrite it', async ({ openApp }) => {
  const page = await openApp((await createPlannedDraft()).openOptions);
  await removeStep(page, 1);
  await getButton(page, 'Undo').waitFor();

  await getButton(page, 'Remove the deadline').click();

  // Shorter than the toast's own duration.
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 3000 });
});

test('an emptied deadline field sends the document without a deadline', async ({ openApp }) => {
  const { openOptions, readState } = await createPlannedDraft();
  const page = await openApp(openOptions);

  await getDeadlineField(page).fill('');
  await expect(page.getByText('There is no deadline')).toBeVisible();
  await sendRoute(page);

  expect((await readState()).deadline).toBeNull();
});

test('the picker is sorted by name, and tells namesakes apart by address', async ({ openApp }) => {
  const { owner, workspaceId, members, server, createDraft } = await createTeam([
    'Sam Hale',
    'zoe Adler',
    'Émile Roux',
    'Sam Hale',
  ]);
  for (const [{ userId }, email] of [
    [members[0], 'sam.sales@example.com'],
    [members[3], 'sam.legal@example.com'],
  ] as const)
    await server.db
      .doc(`memberships/${workspaceId}_${userId}`)
      .update({ position: 'Counsel', email });
  const page = await openApp({
    user: owner,
    workspaceId,
    path: `/documents/${await createDraft()}/route`,
  });

  await getButton(page, 'Add signer').click();

  await expect(page.getByRole('dialog').getByRole('button', { name: '@' })).toContainText([
    'Émile Roux',
    'Olivia Owner',
    'sam.legal@example.com',
    'sam.sales@example.com',
    'zoe Adler',
  ]);
});

test('validation errors end once the route is valid', async ({ openApp }) => {
  const page = await openApp((await createPlannedDraft()).openOptions);
  await getButton(page, 'Add step').click();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Check step 3 before you send')).toBeVisible();

  await removeStep(page, 3);
  await getButton(page, 'Add step').click();

  await expect(getStepCard(page, 3)).not.toContainText('Add someone to this step');
  await expect(page.getByText('Check step 3 before you send')).toBeHidden();
});

test('a refusal for a missing file ends once the file is uploaded', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const { documentId } = await owner.call('createDraft', {
    workspaceId,
    title: 'Lease',
    kind: 'contract',
  });
  await owner.call('saveRoutePlan', {
    documentId,
    steps: [createSequentialStep(['signer', owner])],
  });
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}/route` });
  const refusal = page.getByText(errors.file_missing);
  await getButton(page, 'Send').click();
  await expect(refusal).toBeVisible();

  await owner.uploadFile(documentId, await createPdf());

  await expect(refusal).toBeHidden();
});

test('an edit clears the error of a failed Send', async ({ openApp }) => {
  const page = await openApp((await createPlannedDraft()).openOptions);
  await page.route('**/sendDocument', (route) => route.abort());
  await getButton(page, 'Send').click();
  await expect(page.getByText('Connection needed')).toBeVisible();

  await removeStep(page, 1);

  await expect(page.getByText('Connection needed')).toBeHidden();
});
