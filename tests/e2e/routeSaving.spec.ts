import { disconnectPage, dropNextCall, holdCall } from './support/connection';
import { getButton, getStepCard, sendRoute } from './support/documents';
import { expect, test } from './support/fixtures';
import { createPlannedDraft, getDeadlineField, removeStep } from './support/routeEditor';

const UNSAVED_TITLE = 'Your last change is not saved';

test('two open editors each show the other’s changes', async ({ openApp }) => {
  const { openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  const [first, second] = await Promise.all([openApp(openOptions), openApp(openOptions)]);

  await getButton(first, 'Remove the deadline').click();
  await expect(second.getByText('Add a deadline')).toBeVisible();
  await removeStep(second, 1);
  await expect(getStepCard(first, 1)).toContainText('Ben Okafor');
  await sendRoute(first);

  await expectStoredPlan({ steps: [plan.steps[1]], deadline: null });
});

test('a stale save leaves the newer plan, until the user chooses their own', async ({
  openApp,
}) => {
  const { openOptions, plan, savePlan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);
  const heldSave = await holdCall(page, 'saveRoutePlan');
  await removeStep(page, 1);

  await savePlan({ ...plan, deadline: null });
  heldSave.release();

  await expect(page.getByText('You now see that version')).toBeVisible();
  await expect(getStepCard(page, 1)).toContainText('Ada Lind');
  await expectStoredPlan({ ...plan, deadline: null });

  await getButton(page, 'Use mine').click();
  await expectStoredPlan({ ...plan, steps: [plan.steps[1]] });
});

test('Send is refused when the plan has changed on another device', async ({ openApp }) => {
  const { openOptions, plan, savePlan, readState } = await createPlannedDraft();
  const page = await openApp(openOptions);
  const heldSend = await holdCall(page, 'sendDocument');
  await getButton(page, 'Send').click();

  await savePlan({ ...plan, deadline: null });
  heldSend.release();

  await expect(page.getByText('Check it before you send')).toBeVisible();
  await expect(page.getByText('Add a deadline')).toBeVisible();
  expect(await readState()).toMatchObject({ status: 'draft', plan: { deadline: null } });
});

test('the plan is locked while Send is in flight', async ({ openApp }) => {
  const { openOptions } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await holdCall(page, 'sendDocument');

  await getButton(page, 'Send').click();

  await expect(getButton(page, 'Remove step 1')).toBeDisabled();
  await expect(getDeadlineField(page)).toBeDisabled();
});

test('the plan cannot be edited offline', async ({ openApp }) => {
  const { openOptions } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await getStepCard(page, 2).waitFor();
  await disconnectPage(page);

  await getButton(page, 'Remove step 1').click({ force: true });

  await expect(page.getByText('Connection needed')).toBeVisible();
  await expect(getStepCard(page, 1)).toContainText('Ada Lind');
  await expect(getStepCard(page, 2).getByRole('button', { disabled: false })).toHaveCount(0);
  await expect(getDeadlineField(page)).toBeDisabled();
});

test('an edit that failed to save never replaces a plan finished elsewhere', async ({
  openApp,
}) => {
  const { openOptions, plan, savePlan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await dropNextCall(page, 'saveRoutePlan');
  await removeStep(page, 1);
  await page.getByText(UNSAVED_TITLE).waitFor();
  await savePlan({ ...plan, deadline: null });

  await page.reload();
  await sendRoute(page);

  await expectStoredPlan({ ...plan, deadline: null });
});

test('a failed save is shown, and Retry stores the plan on screen', async ({ openApp }) => {
  const { openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await page.route('**/saveRoutePlan', (route) => route.abort(), { times: 2 });
  await getButton(page, 'Remove the deadline').click();
  await page.getByText(UNSAVED_TITLE).waitFor();
  await removeStep(page, 1);

  await getButton(page, 'Retry').click();

  await expectStoredPlan({ steps: [plan.steps[1]], deadline: null });
  await expect(page.getByText(UNSAVED_TITLE)).toBeHidden();
});

test('a save whose reply is lost does not conflict with the next edit', async ({ openApp }) => {
  const { openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await page.route('**/saveRoutePlan', (route) => route.fetch().then(() => route.abort()));

  await getButton(page, 'Remove the deadline').click();
  await removeStep(page, 1);

  await expectStoredPlan({ steps: [plan.steps[1]], deadline: null });
  await expect(page.getByText(UNSAVED_TITLE)).toBeHidden();
  await page.unrouteAll({ behavior: 'wait' });
});

test('Send carries an edit whose save is still in flight', async ({ openApp }) => {
  const { openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await holdCall(page, 'saveRoutePlan');
  await getButton(page, 'Remove the deadline').click();

  await sendRoute(page);

  await expectStoredPlan({ ...plan, deadline: null });
});

test('Back waits for a save in flight', async ({ openApp }) => {
  const { openOptions, readState } = await createPlannedDraft();
  const page = await openApp(openOptions);
  const heldSave = await holdCall(page, 'saveRoutePlan');
  await getButton(page, 'Remove the deadline').click();

  await getButton(page, 'Back').click();
  await expect(page.getByText('Saving…')).toBeVisible();
  heldSave.release();

  await expect(getStepCard(page, 1)).toBeHidden();
  expect((await readState()).plan.deadline).toBeNull();
});

test('Back during a save still asks about a typed message', async ({ openApp }) => {
  const { openOptions } = await createPlannedDraft();
  const page = await openApp(openOptions);
  const messageField = page.getByRole('textbox', { name: 'Message to participants' });
  await messageField.fill('For March');
  const heldSave = await holdCall(page, 'saveRoutePlan');
  await getButton(page, 'Remove the deadline').click();

  await getButton(page, 'Back').click();
  await expect(page.getByText('Saving…')).toBeVisible();
  heldSave.release();
  await expect(page.getByText('Saving…')).toBeHidden();
  await getButton(page, 'Keep editing').click();

  await expect(messageField).toHaveValue('For March');
});

test('Back asks before it discards an edit that failed to save', async ({ openApp }) => {
  const { openOptions, plan, expectStoredPlan } = await createPlannedDraft();
  const page = await openApp(openOptions);
  await dropNextCall(page, 'saveRoutePlan');
  await getButton(page, 'Remove the deadline').click();
  await page.getByText(UNSAVED_TITLE).waitFor();

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page).not.toHaveURL(/\/route/);
  await expectStoredPlan(plan);
});
