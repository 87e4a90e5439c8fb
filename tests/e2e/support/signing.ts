import { expect, type Locator, type Page } from '@playwright/test';

import type { UserClient } from '../../../dev/client/UserClient';
import { encryptWithPassphrase } from '../../../src/device/browser/keys/keyEncryption';
import { getKeyItemName } from '../../../src/device/browser/keys/keyStorage';

export const PASSPHRASE = 'amber quill on vellum';

export function getSignSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Sign this document' });
}

export function getBatchSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Your batch' });
}

/** Registers the key of `user` and stores it in the open page's browser, as after an earlier signature. */
export async function installSigningKey(page: Page, user: UserClient): Promise<void> {
  await user.registerKey();
  const encryptedKey = await encryptWithPassphrase(new Uint8Array(user.secretKey), PASSPHRASE);
  await page.evaluate(({ name, value }) => localStorage.setItem(name, value), {
    name: getKeyItemName(user.userId),
    value: JSON.stringify(encryptedKey),
  });
}

/** Types the passphrase. For a new key it also repeats it. */
export async function fillUnlockForm(sheet: Locator, passphrase = PASSPHRASE): Promise<void> {
  await sheet.getByLabel(/^(New passphrase|Passphrase)$/).fill(passphrase);
  const repeatField = sheet.getByLabel('Repeat the passphrase');
  if (await repeatField.isVisible()) await repeatField.fill(passphrase);
}

/** Starts on the Document screen. */
export async function openSignSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  return getSignSheet(page);
}

/** Fills in the open Sign sheet and confirms, without waiting for the outcome. */
export async function submitSignSheet(page: Page, passphrase = PASSPHRASE): Promise<void> {
  const sheet = getSignSheet(page);
  await fillUnlockForm(sheet, passphrase);
  await sheet.getByRole('button', { name: 'Sign document' }).click();
}

/** Signs the document on screen with a key under a passphrase. */
export async function signOpenDocument(page: Page): Promise<void> {
  const sheet = await openSignSheet(page);
  await submitSignSheet(page);
  await expect(sheet).toBeHidden();
}

/** Confirms the open batch sheet, and waits for its outcome. The sheet stays open. */
export async function confirmBatch(page: Page): Promise<void> {
  const sheet = getBatchSheet(page);
  const confirmButton = sheet.getByRole('button', { name: /^(Sign|Approve).* \d+ documents?$/ });
  if (/sign/i.test(await confirmButton.innerText())) await fillUnlockForm(sheet);
  await confirmButton.click();
  await expect(sheet.getByText(/^\d+ of \d+ done$/)).toBeVisible({ timeout: 90_000 });
}

/** A signer's card on the Verify screen. It holds the exact text "Valid" or "Invalid". */
export function getSignatureCard(page: Page, fullName: string): Locator {
  return page.getByRole('group', { name: `Signature of ${fullName}`, exact: true });
}
