import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { getStackAddresses } from '../../../dev/stack/environment';

function isBackendUrl(url: URL): boolean {
  return url.origin !== getStackAddresses().appUrl;
}

/** A cold start with no network. The app's own files stay reachable, as they are on a phone. */
export async function reloadWithoutBackend(page: Page): Promise<void> {
  await page.route(isBackendUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
}

export function reconnectBackend(page: Page): Promise<void> {
  return page.unroute(isBackendUrl);
}

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** From the next load on, the page starts without the offline copies whose key contains `keyFragment`. */
export async function dropOfflineCopies(page: Page, keyFragment = ''): Promise<void> {
  await page.addInitScript((fragment) => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('offline:') && key.includes(fragment)) localStorage.removeItem(key);
  }, keyFragment);
}
