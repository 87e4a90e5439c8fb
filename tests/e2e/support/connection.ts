import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import type { CallName } from '../../../core/contracts';

/** Fails every file upload until `page.unrouteAll()`. */
export async function abortUploads(page: Page): Promise<void> {
  await page.route('**/files/**', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
}

export async function setPageOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  // The full browser sends this event itself, and the headless shell does not.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Takes the page offline, and waits until the app has noticed. */
export async function disconnectPage(page: Page): Promise<void> {
  await setPageOffline(page, true);
  await page.getByText('You are offline').waitFor();
}

/** Makes the page's requests of one call hang until `release`. `started` resolves at the first of them. */
export function holdCall(page: Page, name: CallName) {
  return holdRequests(page, `**/${name}`, 'POST');
}

export async function holdRequests(page: Page, url: string | RegExp, method: string) {
  const events = new EventEmitter();
  const started = once(events, 'start');
  const released = once(events, 'release');
  await page.route(url, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    events.emit('start');
    await released;
    await route.fallback();
  });
  return { started, release: () => events.emit('release') };
}

/** Fails the page's next request of one call before it reaches the server. */
export async function dropNextCall(page: Page, name: CallName): Promise<void> {
  await page.route(`**/${name}`, (route) => route.abort(), { times: 1 });
}

/** Like `holdCall`, for the page's file uploads. */
export function holdUploads(page: Page) {
  return holdRequests(page, '**/files/**', 'PUT');
}
