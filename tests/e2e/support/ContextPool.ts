import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { toLocalhostUrl } from './passkeys';

export interface ContextOptions extends BrowserContextOptions {
  /** For a test that installs a clock, which cannot be removed, or measures the renderer's memory. */
  needsOwnContext?: boolean;
}

/**
 * Reuses the contexts that have default options, which saves about a third of Chromium's CPU time.
 * Each keeps an empty page of the app's origin open. Under `--process-per-site` a test's page
 * shares that page's renderer, in which V8 has already compiled the app.
 */
export class ContextPool {
  private readonly idleContexts: BrowserContext[] = [];
  private readonly cleanups: (() => Promise<void>)[] = [];

  constructor(private readonly browser: Browser) {}

  async acquireContext({ needsOwnContext, ...options }: ContextOptions): Promise<BrowserContext> {
    if (needsOwnContext || Object.keys(options).length > 0) {
      const ownContext = await this.browser.newContext(options);
      this.cleanups.push(() => closeContext(ownContext));
      return ownContext;
    }
    const context = this.idleContexts.pop() ?? (await this.createReusableContext());
    this.cleanups.push(async () => {
      await resetContext(context);
      this.idleContexts.push(context);
    });
    return context;
  }

  async releaseContexts(): Promise<void> {
    await Promise.all(this.cleanups.splice(0).map((cleanup) => cleanup()));
  }

  private async createReusableContext(): Promise<BrowserContext> {
    const context = await this.browser.newContext();
    const emptyPage = await context.newPage();
    await emptyPage.route('/', (route) => route.fulfill({ contentType: 'text/html' }));
    await emptyPage.goto('/');
    await emptyPage.unrouteAll();
    return context;
  }
}

/** Closes the pages first: Playwright takes a screenshot of each open one, even after a passed test. */
async function closeContext(context: BrowserContext): Promise<void> {
  await Promise.all(context.pages().map((page) => page.close()));
  await context.close();
}

async function resetContext(context: BrowserContext): Promise<void> {
  const [emptyPage, ...testPages] = context.pages() as [Page, ...Page[]];
  for (const eventName of ['console', 'request', 'weberror']) context.removeAllListeners(eventName);
  await Promise.all(testPages.map((page) => page.close()));
  await context.setOffline(false);
  await context.clearPermissions();
  // The app uses no other storage that outlives a page.
  await emptyPage.evaluate(() => localStorage.clear());
  // Mailed links open the app at this second origin.
  const session = await context.newCDPSession(emptyPage);
  await session.send('Storage.clearDataForOrigin', {
    origin: toLocalhostUrl(),
    storageTypes: 'local_storage',
  });
  await session.detach();
}
