import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { type CaughtMail, listMail } from '../../support/mailbox';
import { isSignInMail, readSignInCode } from '../../support/signInMail';

/** Presses "Send code", and resolves to the mail that it causes. */
export async function sendCode(page: Page, email: string): Promise<CaughtMail> {
  const listSignInMail = async () =>
    (await listMail(email.trim().toLowerCase())).filter(isSignInMail);
  const previousCount = (await listSignInMail()).length;
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(listSignInMail).toHaveLength(previousCount + 1);
  return (await listSignInMail())[previousCount] as CaughtMail;
}

/** From Welcome to the code boxes. */
export async function requestSignInMail(page: Page, email: string): Promise<CaughtMail> {
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  return sendCode(page, email);
}

/** Types with no tap, so the field must get the focus by itself. */
export async function typeIntoFocusedField(page: Page, label: string, text: string): Promise<void> {
  await expect(page.getByRole('textbox', { name: label })).toBeFocused();
  await page.keyboard.type(text);
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Starts on Welcome. */
export async function signInByCode(page: Page, email: string): Promise<void> {
  await enterCode(page, readSignInCode(await requestSignInMail(page, email)));
}

/** Completes a reauthentication form. An address gets at most one code in 30 seconds. */
export async function reauthenticateByCode(page: Page, email: string): Promise<void> {
  await enterCode(page, readSignInCode(await sendCode(page, email)));
}

/** From Welcome, through a new user's profile, to Workspace select. */
export async function signUp(page: Page, email: string, fullName: string): Promise<void> {
  await signInByCode(page, email);
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
}

export async function expectInbox(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
}

/** From Workspace select to the new workspace's Inbox. */
export async function createWorkspace(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByRole('textbox', { name: 'Workspace name' }).fill(name);
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await expectInbox(page);
}

/** Starts on Members. */
export async function inviteMember(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('textbox', { name: 'E-mail', exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Fills Profile's fields by their labels, and presses Save. */
export async function saveProfile(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(fields))
    await page.getByRole('textbox', { name }).fill(value);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}
