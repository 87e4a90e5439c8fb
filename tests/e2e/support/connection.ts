import type { Page } from '@playwright/test';

/** Fails every file upload until `page.unrouteAll()`. */
export async function abortUploads(page: Page): Promise<void> {
  await page.route('**/files/**', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
}

/** Takes the page offline, and waits until the app has noticed. */
export async function disconnectPage(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.getByText('You are offline').waitFor();
}
