import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getSignInLink } from '../../core/signIn';
import { getStackServer } from '../../dev/client/UserClient';
import { getAccountId } from '../../functions/src/accounts/accounts';
import { readMembership } from '../support/members';
import { createSequentialStep } from '../support/routes';
import { createWrongCode, readSignInCode, readSignInLink } from '../support/signInMail';
import { createEmail, createTeam, createUser } from '../support/team';
import {
  createWorkspace,
  enterCode,
  expectInbox,
  requestSignInMail,
  saveProfile,
  signInByCode,
  signUp,
  typeIntoFocusedField,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { readDeviceStorage } from './support/offline';

const BANK_FIELDS = {
  'Bank name': 'Northern Bank',
  'Account number': '4070 2810 9380 0000 0001',
  'Bank code': '044525225',
};

async function expectWelcome(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
}

test('a new user stays signed in over a reload, until a sign-out wipes the device', async ({
  openApp,
}) => {
  const page = await openApp();
  await signUp(page, createEmail(), 'Dana Ek');
  await createWorkspace(page, 'Harbourline');

  await page.reload();
  await expectInbox(page);
  expect(await readDeviceStorage(page)).toContain('Dana Ek');

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectWelcome(page);
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Dana Ek');
});

test('a wrong code shows a field error, and the pasted right one signs in', async ({ openApp }) => {
  const page = await openApp({ permissions: ['clipboard-read', 'clipboard-write'] });
  const mail = await requestSignInMail(page, createEmail());

  await typeIntoFocusedField(page, 'Six-digit code', createWrongCode(mail));
  await expect(page.getByRole('alert')).toContainText('That code is not right');

  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    readSignInCode(mail).replace(/.../, '$& '),
  );
  await page.getByRole('button', { name: 'Paste' }).click();
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
});

test('after the tenth wrong code, the link in the mail signs in', async ({ openApp }) => {
  const email = createEmail();
  const id = getAccountId(email);
  await getStackServer().db.doc(`signInFailures/${id}`).set({ id, failureCount: 9 });
  const page = await openApp();
  const mail = await requestSignInMail(page, email);

  await enterCode(page, createWrongCode(mail));
  await expect(page.getByRole('alert')).toContainText('only the link');
  await page.goto(readSignInLink(mail));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
});

test('a link to a document survives sign-in', async ({ openApp }) => {
  const team = await createTeam();
  const documentId = await team.sendDocument([createSequentialStep(['signer', team.owner])]);
  const page = await openApp({ path: `/documents/${documentId}` });

  await signInByCode(page, team.owner.profile.email);

  await expect(page.getByRole('heading', { name: 'Supply contract' }).first()).toBeVisible();
  await expect(page).toHaveURL(`/documents/${documentId}`);
});

test('a saved account number is masked, and is not stored on the device', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('Dana Ek'), path: '/profile' });
  await saveProfile(page, BANK_FIELDS);
  await expect(page.getByText('Profile saved')).toBeVisible();

  await page.reload();

  const accountNumber = page.getByRole('textbox', { name: 'Account number' });
  await expect(accountNumber).toHaveValue('••••••••••••••••0001');
  await page.getByRole('button', { name: 'Show the whole number' }).click();
  await expect(accountNumber).toHaveValue('40702810938000000001');
  expect(await readDeviceStorage(page)).not.toMatch(/40702810|Northern Bank/);
});

test('saving cleared banking details deletes them', async ({ openApp }) => {
  const user = await createUser('Dana Ek');
  const bankRecord = user.server.db.doc(`users/${user.userId}/private/bank`);
  const page = await openApp({ user, path: '/profile' });
  await saveProfile(page, BANK_FIELDS);
  await expect(page.getByText('Profile saved')).toBeVisible();

  await page.getByRole('button', { name: 'Clear banking details' }).click();
  await saveProfile(page, {});

  await expect.poll(async () => (await bankRecord.get()).exists).toBe(false);
});

test('a new name and position reach the workspace', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp({ user: team.owner, path: '/profile' });

  await saveProfile(page, { 'Full name': 'Olivia Marsh', Position: 'Director' });

  await expect
    .poll(() => readMembership(team, team.owner))
    .toMatchObject({ fullName: 'Olivia Marsh', position: 'Director' });
});

test('signing out everywhere ends another open session without a reload', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const otherPage = await openApp({ user: owner, workspaceId });
  await expectInbox(otherPage);
  const page = await openApp({ user: owner, workspaceId, path: '/security' });

  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();

  await expectWelcome(page);
  await expectWelcome(otherPage);
});

test('a user takes their data and deletes the account, after a warning', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/security' });
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain(
    owner.profile.email,
  );

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('dialog')).toContainText('can still be verified');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expectWelcome(page);
});

test('a second sign-in link in the same tab replaces the first', async ({ openApp }) => {
  const page = await openApp({ path: getSignInLink('', 'first@example.com', 'abc') });
  await expect(page.getByText('first@example.com')).toBeVisible();

  await page.evaluate(
    (link) => location.assign(link),
    getSignInLink('', 'second@example.com', 'def'),
  );

  await expect(page.getByText('second@example.com')).toBeVisible();
});
