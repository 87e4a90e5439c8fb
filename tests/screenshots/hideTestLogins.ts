import type { Page } from '@playwright/test';

/** The button belongs to the dev entry, not to the screens. */
export async function hideTestLogins(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: 'Test logins' })
    .evaluate((button) => button.style.setProperty('display', 'none'));
}
