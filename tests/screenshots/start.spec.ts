import { randomInt } from 'node:crypto';

import { captureScreen, captureWithText } from './captureScreen';
import { hideTestLogins } from './hideTestLogins';
import { getStackServer, UserClient } from '../../dev/client/UserClient';
import {
  createWorkspace,
  enterCode,
  expectInbox,
  sendCode,
  signInByCode,
} from '../e2e/support/accounts';
import { expect, getSignedInPath, test } from '../e2e/support/fixtures';
import { dropOfflineCopies, reloadWithoutBackend } from '../e2e/support/offline';
import { createWrongCode } from '../support/signInMail';
import { createTeam, createUser } from '../support/team';

/** Unique enough for repeated runs on one stack, and short enough to look real. */
function createEmail(): string {
  return `dana${randomInt(100_000)}@ek.test`;
}

test('welcome and sign-in', async ({ openApp }) => {
  const page = await openApp();
  await hideTestLogins(page);
  await captureWithText(page, 'welcome', 'Continue with e-mail');

  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await captureWithText(page, 'sign-in', 'Send code');

  const email = createEmail();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await enterCode(page, createWrongCode(await sendCode(page, email)));
  await captureWithText(page, 'sign-in-wrong-code', 'That code is not right');

  await reloadWithoutBackend(page);
  await hideTestLogins(page);
  await captureWithText(page, 'sign-in-offline', 'Check your e-mail');
});

test('sign-in link', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in/link#email=dana@harbourline.test&token=expired' });
  await hideTestLogins(page);
  await captureWithText(page, 'sign-in-link', 'One more tap');

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await captureWithText(page, 'sign-in-link-expired', 'This link does not work');
});

test('first run', async ({ openApp }) => {
  const page = await openApp();
  await signInByCode(page, createEmail());
  await page.getByRole('textbox', { name: 'Full name' }).fill('Dana Ek');
  await captureScreen(page, 'profile-setup');

  await page.getByRole('button', { name: 'Save and continue' }).click();
  await captureWithText(page, 'workspaces-empty', 'Start a workspace');

  await createWorkspace(page, 'Ek & Partners');
  await captureWithText(page, 'inbox-first-run', 'Get your first signature');
});

test('workspace select', async ({ openApp }) => {
  const user = await UserClient.signIn(getStackServer(), {
    email: createEmail(),
    fullName: 'Dana Ek',
  });
  const inviter = await createUser('Henrik Solberg');
  for (const name of ['Ek & Partners', 'Kestrel Packaging'])
    await user.call('createWorkspace', { name });
  const { workspaceId } = await inviter.call('createWorkspace', { name: 'Nordvik Lines' });
  await inviter.call('inviteMember', { workspaceId, email: user.profile.email, role: 'member' });
  await captureWithText(await openApp({ user }), 'workspaces', 'Nordvik Lines');
});

test('launch', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId });
  await expectInbox(page);

  // Without a stored user id the app waits for Auth, whose request gets no reply.
  await page.addInitScript(() => localStorage.removeItem('session'));
  await page.route(/accounts:lookup/, () => undefined);
  await page.reload();
  await captureWithText(page, 'launch', 'Quillane');

  await dropOfflineCopies(page);
  await reloadWithoutBackend(page);
  await captureWithText(page, 'launch-failed', 'Could not load this');
});

// `openApp` would fail this test for the logged crash.
test('crash, and the way back from it', async ({ page }) => {
  const user = await createUser('Dana Ek');
  await user.server.db.doc(`users/${user.userId}/private/bank`).set({ accountNumber: 1 });
  await page.goto(getSignedInPath(user, undefined, '/profile'));
  await captureWithText(page, 'crash', 'Back to the start');

  await page.getByRole('button', { name: 'Back to the start' }).click();
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
  await expect(page).toHaveURL('/workspaces');
});
