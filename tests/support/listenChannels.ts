import type { BrowserContext } from '@playwright/test';

/**
 * The Firestore emulator keeps the listeners of a closed page and serves them at every commit, so
 * each closed page would slow all later writes. This ends them as the SDK does when it disconnects.
 */
export function endListenersOnClose(context: BrowserContext): void {
  const terminationUrls = new Set<string>();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (!sessionId || !url.pathname.endsWith('/Listen/channel')) return;
    url.search = new URLSearchParams({ VER: '8', SID: sessionId, TYPE: 'terminate' }).toString();
    terminationUrls.add(url.href);
  });
  context.on('close', () => Promise.allSettled([...terminationUrls].map((url) => fetch(url))));
}
