import type { Page } from '@playwright/test';

import { derivePublicKey } from '../../core/signing/ed25519';
import { UserClient } from '../../dev/client/UserClient';
import { getStackAddresses } from '../../dev/stack/environment';
import { listMail } from '../support/mailbox';
import { createSequentialStep } from '../support/routes';
import { readSignInCode, readSignInLink } from '../support/signInMail';
import { createEmail, createTeam, createUser } from '../support/team';
import {
  enterCode,
  expectInbox,
  requestSignInMail,
  sendCode,
  signInByCode,
} from './support/accounts';
import { setPageOffline } from './support/connection';
import { expect, test } from './support/fixtures';
import { readDeviceStorage } from './support/offline';
import { installSigningKey } from './support/signing';

async function requestSignInLink(user: UserClient): Promise<string> {
  const { email } = user.profile;
  await user.call('requestCode', { email });
  await expect.poll(() => listMail(email)).toHaveLength(1);
  return readSignInLink((await listMail(email))[0]);
}

async function refuseNextCall(page: Page, name: string, code: string): Promise<void> {
  const error = { status: 'FAILED_PRECONDITION', details: { code } };
  await page.route(`**/${name}`, (route) => route.fulfill({ status: 400, json: { error } }), {
    times: 1,
  });
}

test('the saved Inbox appears while every request hangs', async ({ openApp }) => {
  const team = await createTeam();
  await team.sendDocument([createSequentialStep(['signer', team.owner])]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  const row = page.getByRole('button', { name: /Supply contract/ }).first();
  await expect(row).toBeVisible();

  await page.route(
    (url) => url.origin !== getStackAddresses().appUrl,
    () => undefined,
  );
  await page.reload();

  await expect(row).toBeVisible();
});

test('a code can be entered after the app has restarted', async ({ openApp }) => {
  const page = await openApp();
  const mail = await requestSignInMail(page, createEmail());
  await expect(page.getByText('Check your e-mail')).toBeVisible();

  await page.goto('/');
  await enterCode(page, readSignInCode(mail));

  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeVisible();
});

test('a refused address is named as the cause until it is edited', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  await refuseNextCall(page, 'requestCode', 'email_refused');
  const emailField = page.getByRole('textbox', { name: 'E-mail' });
  await emailField.fill('dnaa@example.com');
  await emailField.press('Enter');
  await expect(page.getByRole('alert')).toContainText('does not accept this address');

  await emailField.fill('dana@example.com');

  await expect(page.getByRole('alert')).toBeHidden();
});

test('Russian chosen on Welcome becomes the language of an existing account', async ({
  openApp,
}) => {
  const user = await createUser('Dana Ek');
  const { email } = user.profile;
  const page = await openApp();
  await page.getByRole('button', { name: 'Русский' }).click();
  await page.getByRole('button', { name: 'Войти по почте' }).click();
  await page.getByRole('textbox').fill(email);
  await page.getByRole('textbox').press('Enter');
  await expect.poll(() => listMail(email)).toHaveLength(1);

  await page.getByLabel('Код из шести цифр').fill(readSignInCode((await listMail(email))[0]));

  const record = user.server.db.doc(`users/${user.userId}`);
  await expect.poll(async () => (await record.get()).get('language')).toBe('ru');
  await expect(page.getByRole('button', { name: /^Профиль/ })).toBeVisible();
});

test('the mailed link completes a reauthentication that waits in another tab', async ({
  openApp,
}) => {
  const user = await createUser('Dana Ek');
  const page = await openApp({ user, path: '/security' });
  await refuseNextCall(page, 'deleteAccount', 'recent_sign_in_required');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  const mail = await sendCode(page, user.profile.email);

  await (await page.context().newPage()).goto(readSignInLink(mail));

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});

test("a signed-in user's own link is confirmed, and leaves no token in the address", async ({
  openApp,
}) => {
  const user = await createUser('Dana Ek');
  const page = await openApp({ user });
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();

  await page.goto(await requestSignInLink(user));

  await expect(page.getByText('Confirmed that it is you')).toBeVisible();
  expect(page.url()).not.toContain('token');
});

test("another account's link switches accounts after a warning", async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const otherUser = await createUser('Dana Ek');
  const page = await openApp({ user: owner, workspaceId });
  await expectInbox(page);

  await page.goto(await requestSignInLink(otherUser));
  await expect(page.getByText(`${owner.profile.email} will be signed out`)).toBeVisible();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText(`Signed in as ${otherUser.profile.email}`)).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain('Olivia Owner');
});

test('the push token of an offline sign-out is deleted at the next connection', async ({
  openApp,
}) => {
  const user = await createUser('Dana Ek');
  const tokens = user.server.db.collection('pushTokens').where('userId', '==', user.userId);
  const countTokens = async () => (await tokens.get()).size;
  const page = await openApp({ user });
  await expect.poll(countTokens).toBe(1);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await setPageOffline(page, true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();

  await setPageOffline(page, false);

  await expect.poll(countTokens).toBe(0);
});

test('a device that signed in after it made its key is signed out by the revocation', async ({
  openApp,
}) => {
  const earlierSession = await createUser('Dana Ek');
  const page = await openApp();
  await installSigningKey(page, earlierSession);
  const registration = page.waitForResponse('**/registerDevice');
  await signInByCode(page, earlierSession.profile.email);
  await registration;
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();

  const laptop = await UserClient.signIn(earlierSession.server, earlierSession.profile);
  await laptop.call('revokeKey', { publicKey: derivePublicKey(earlierSession.secretKey) });

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Dana Ek');
});

test('a refused account deletion names the other workspace that needs an admin', async ({
  openApp,
}) => {
  const { owner } = await createTeam(['Dana Ek']);
  const { workspaceId } = await owner.call('createWorkspace', { name: 'Alone' });
  const page = await openApp({ user: owner, workspaceId, path: '/security' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('You are the only admin')).toHaveText(/“Test workspace”/);
});
