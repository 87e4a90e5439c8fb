import type { Locator } from '@playwright/test';

/** Chooses a colleague in the member field of `sheet`. */
export async function pickMember(sheet: Locator, label: string, fullName: string): Promise<void> {
  await sheet.getByRole('button', { name: `${label}: ` }).click();
  const picker = sheet.page().getByRole('dialog', { name: label, exact: true });
  await picker.getByRole('button', { name: fullName }).click();
  await picker.waitFor({ state: 'hidden' });
}
