import { test as base, expect, type Page } from '@playwright/test';

import { type ContextOptions, ContextPool } from './ContextPool';
import { endSessions, watchSignIns } from './sessions';
import { watchProblems } from './watchProblems';
import type { UserClient } from '../../../dev/client/UserClient';

export interface OpenOptions extends ContextOptions {
  /** Without a user, the app opens signed out. */
  user?: UserClient;
  workspaceId?: string;
  path?: string;
  /** Runs before the first navigation, to install routes or init scripts. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export function getSignedInPath(
  user: UserClient,
  workspaceId: string | undefined,
  path: string,
): string {
  return `${path}#${new URLSearchParams({ testToken: user.customToken, ...(workspaceId && { workspaceId }) })}`;
}

interface Fixtures {
  openApp: (options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { contextPool: ContextPool }>({
  contextPool: [
    ({ browser }, provideFixture) => provideFixture(new ContextPool(browser)),
    { scope: 'worker' },
  ],

  /** Opens the app in a browser context with empty storage. The test fails on what `watchProblems` reports. */
  async openApp({ contextPool, timezoneId }, provideFixture) {
    const userIds = new Set<string>();
    const problems: string[] = [];

    await provideFixture(
      async ({
        user,
        workspaceId,
        path = '/',
        preparePage,
        viewport,
        permissions,
        ...contextOptions
      } = {}) => {
        // The app would otherwise store its zone at each launch, with a request that looks like a form's.
        await user?.server.db.doc(`users/${user.userId}`).update({ timeZone: timezoneId });
        const context = await contextPool.acquireContext(contextOptions);
        if (permissions) await context.grantPermissions(permissions);
        watchProblems(context, (problem) => problems.push(problem));
        watchSignIns(context, (userId) => userIds.add(userId));

        const page = await context.newPage();
        if (viewport) await page.setViewportSize(viewport);
        await preparePage?.(page);
        await page.goto(user ? getSignedInPath(user, workspaceId, path) : path);
        return page;
      },
    );

    const problemsBeforeClose = [...problems];
    await contextPool.releaseContexts();
    await endSessions(userIds);
    expect(problemsBeforeClose).toEqual([]);
  },
});

export { expect };
