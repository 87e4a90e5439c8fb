import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';

import { dropListeners } from './dropListeners';
import { HOST } from '../../../dev/addresses';
import type { UserClient } from '../../../dev/client/UserClient';

export interface OpenOptions extends BrowserContextOptions {
  /** Without a user, the app opens signed out. */
  user?: UserClient;
  workspaceId?: string;
  path?: string;
  /** Runs before the first navigation, to install routes, a clock or init scripts. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** Chromium itself logs each refused or failed request. The app reports those on screen. */
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource/;
/** The Firestore SDK requests this image after it loses its connection, and the CSP blocks it. */
const FIRESTORE_PROBE_PATH = '/images/cleardot.gif';
/** react-native-web logs these for Paper's components. A phone does not. */
const PAPER_WARNINGS = [
  'Animated: `useNativeDriver` is not supported',
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
];

export function getSignedInPath(
  user: UserClient,
  workspaceId: string | undefined,
  path: string,
): string {
  return `${path}#${new URLSearchParams({ testToken: user.customToken, ...(workspaceId && { workspaceId }) })}`;
}

export const test = base.extend<{ openApp: (options?: OpenOptions) => Promise<Page> }>({
  /** Opens the app in a new browser context. The test fails on a console error or warning, or an outside request. */
  async openApp({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const userIds = new Set<string>();
    const problems: string[] = [];

    await provideFixture(
      async ({ user, workspaceId, path = '/', preparePage, ...contextOptions } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        if (user) userIds.add(user.userId);
        context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
        context.on('console', (message) => {
          const isProblem = ['error', 'warning'].includes(message.type());
          const text = message.text();
          const isExpected =
            BROWSER_NETWORK_MESSAGE.test(text) ||
            text.includes(FIRESTORE_PROBE_PATH) ||
            PAPER_WARNINGS.some((warning) => text.startsWith(warning));
          if (isProblem && !isExpected) problems.push(text);
        });
        context.on('request', (request) => {
          const { protocol, hostname, pathname } = new URL(request.url());
          const isExternal = protocol.startsWith('http') && ![HOST, 'localhost'].includes(hostname);
          if (isExternal && pathname !== FIRESTORE_PROBE_PATH)
            problems.push(`Request to ${hostname}`);
        });

        const page = await context.newPage();
        await preparePage?.(page);
        await page.goto(user ? getSignedInPath(user, workspaceId, path) : path);
        return page;
      },
    );

    const problemsBeforeClose = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    await dropListeners([...userIds]);
    expect(problemsBeforeClose).toEqual([]);
  },
});

export { expect };
