import type { BrowserContext, Page } from '@playwright/test';

/** What a page has sent on one WebChannel session of Firestore's Listen stream. */
interface Session {
  lastUrl: URL;
  messageCount: number;
  targetIds: Set<number>;
}

/** Continues the session with a `removeTarget` message for each listener, then terminates it. */
async function endSession({ lastUrl: url, messageCount, targetIds }: Session): Promise<void> {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messageCount}` });
  for (const [index, removeTarget] of [...targetIds].entries())
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  url.searchParams.set('RID', `${Number(url.searchParams.get('RID')) + 1}`);
  await fetch(url, { method: 'POST', body });
  url.searchParams.set('TYPE', 'terminate');
  await fetch(url);
}

/**
 * The Firestore emulator keeps the listeners of a closed page and reruns their queries at every
 * commit, so each closed page would slow all later writes.
 */
export function endListenersOnClose(context: BrowserContext): void {
  const sessions = new Set<Session>();
  context.on('page', observePage);
  context.pages().forEach(observePage);
  context.on('close', () => Promise.allSettled([...sessions].map(endSession)));

  function observePage(page: Page): void {
    let session: Session | undefined;
    page.on('request', (request) => {
      const lastUrl = new URL(request.url());
      if (request.method() !== 'POST' || !lastUrl.pathname.endsWith('/Listen/channel')) return;
      const body = new URLSearchParams(request.postData() ?? '');
      if (!body.has('count')) return;
      // The request that opens a session has no session id yet.
      if (!session || !lastUrl.searchParams.has('SID'))
        session = { lastUrl, messageCount: 0, targetIds: new Set() };
      sessions.add(session);
      session.lastUrl = lastUrl;
      session.messageCount = Number(body.get('ofs')) + Number(body.get('count'));
      for (const [name, message] of body) {
        if (!name.endsWith('___data__')) continue;
        const { addTarget, removeTarget } = JSON.parse(message);
        if (addTarget) session.targetIds.add(addTarget.targetId);
        else session.targetIds.delete(removeTarget);
      }
    });
  }
}
