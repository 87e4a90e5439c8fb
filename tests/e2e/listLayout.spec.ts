import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { expectInboxCount, getDocumentCard, getInboxTab } from './support/inbox';
import { DESK_VIEWPORT, scrollToRow, seedInvoices } from './support/lists';
import { DAY_MS, HOUR_MS } from '../../core/durations';
import { getPendingFields, seedDocuments } from '../support/seedDocuments';
import { createTeam } from '../support/team';

/** A long Inbox under the tallest header, which shows all three counters. */
async function createBusySession() {
  const team = await createTeam();
  const pending = getPendingFields(team.owner);
  await seedInvoices(team, 40);
  await seedDocuments(team, [
    {
      ...pending,
      title: 'Warehouse lease for the northern depot, second amendment',
      deadline: Date.now() - DAY_MS,
    },
    { ...pending, title: 'Freight services agreement', deadline: Date.now() + 5 * HOUR_MS },
    { title: 'Price list', status: 'returned' },
  ]);
  return { user: team.owner, workspaceId: team.workspaceId };
}

/** The rows whose top and bottom edges are both in the window and under no other control. */
function countWholeRows(page: Page): Promise<number> {
  return page.getByRole('button', { name: /Contract.*(Under review|Returned)/ }).evaluateAll(
    (rows) =>
      rows.filter((row) => {
        const { left, width, top, bottom } = row.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) =>
          row.contains(document.elementFromPoint(left + width / 2, y)),
        );
      }).length,
  );
}

/** The tabs follow the header. */
function readTabsTop(page: Page): Promise<number> {
  return getInboxTab(page, 'Watching').evaluate((tab) => tab.getBoundingClientRect().top);
}

for (const [name, path] of [
  ['Needs my action', '/'],
  ['Sent by me', '/?tab=sent'],
]) {
  test(`a phone shows five whole rows of "${name}"`, async ({ openApp }) => {
    const page = await openApp({ ...(await createBusySession()), path });
    await expect(page.getByText('1 returned')).toBeVisible();
    await expect.poll(() => countWholeRows(page)).toBeGreaterThanOrEqual(5);
  });
}

test('a desk shows twelve whole rows of the Inbox, a folder and a search', async ({ openApp }) => {
  const session = await createBusySession();
  const page = await openApp({ ...session, path: '/?tab=sent', viewport: DESK_VIEWPORT });
  for (const name of ['Inbox', 'Folders', 'Search']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect.poll(() => countWholeRows(page), name).toBeGreaterThanOrEqual(12);
  }
});

test('a row shows its kind, status and deadline, as a card and in the table', async ({
  openApp,
}) => {
  const page = await openApp(await createBusySession());
  const row = getDocumentCard(page, 'Freight services agreement');
  await expect(row).toContainText(/Contract.*Due in 5 hours.*Under review/);

  await page.setViewportSize(DESK_VIEWPORT);
  await expect(row).toContainText(/Contract.*Under review.*Due in 5 hours/);
});

test('the header is smaller for as long as the list is scrolled', async ({ openApp }) => {
  const page = await openApp(await createBusySession());
  await expect(page.getByText('1 returned')).toBeVisible();
  const expandedTop = await readTabsTop(page);

  await scrollToRow(page, getDocumentCard(page, 'Invoice 8'));
  await expect.poll(() => readTabsTop(page)).toBeLessThan(expandedTop - 50);
  await page.mouse.wheel(0, -5000);
  await expect.poll(() => readTabsTop(page)).toBe(expandedTop);
});

test('a swipe across a row opens the next tab, and not the row', async ({ openApp }) => {
  const page = await openApp(await createBusySession());
  const row = getDocumentCard(page, 'Invoice 1');
  const { right, top } = await row.evaluate((element) => element.getBoundingClientRect());

  await page.mouse.move(right - 30, top + 6);
  await page.mouse.down();
  await page.mouse.move(right - 300, top + 6, { steps: 10 });
  await page.mouse.up();

  await expect(getInboxTab(page, 'Sent by me')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('radio', { name: 'Drafts' })).toBeInViewport();
});

test('a launch at a desk asks for no second page until the list is scrolled', async ({
  openApp,
}) => {
  const cursorQueries: string[] = [];
  const page = await openApp({
    ...(await createBusySession()),
    viewport: DESK_VIEWPORT,
    async preparePage(newPage) {
      newPage.on('request', (request) => {
        if (request.postData()?.includes('startAt')) cursorQueries.push(request.url());
      });
    },
  });
  await expect(getDocumentCard(page, 'Invoice 10')).toBeVisible();
  await expectInboxCount(page, 'Needs my action', 42);
  expect(cursorQueries).toEqual([]);

  await scrollToRow(page, getDocumentCard(page, 'Invoice 25'));
  expect(cursorQueries).not.toEqual([]);
});
