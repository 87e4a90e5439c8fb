import { captureScreen, captureWithText } from './captureScreen';
import { createDemoCopy } from './demoCopy';
import { createDemoSession } from './demoSession';
import { getRecipientLink } from '../../core/links';
import { getButton } from '../e2e/support/documents';
import { test } from '../e2e/support/fixtures';
import { getDocumentCard } from '../e2e/support/inbox';
import { waitForDrawnPage } from '../e2e/support/viewer';

const TITLE = 'Packaging supply agreement';

test("a guest's screens", async ({ openApp }) => {
  const session = await createDemoSession('guest');
  const page = await openApp(session);
  await captureWithText(page, 'guest-inbox', TITLE);

  await getDocumentCard(page, TITLE).click();
  await waitForDrawnPage(page);
  await captureScreen(page, 'guest-document', () => waitForDrawnPage(page));

  await getButton(page, 'Ask for changes').click();
  await captureWithText(page, 'guest-request-changes', 'What should change?');

  await page.goto(getRecipientLink('', 'contract', { ...session, email: 'sales@kestrel.test' }));
  await captureWithText(page, 'guest-link-other-account', 'This link is for another address');
});

test('adding a guest to a route', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const path = `${demo.getDocumentPath('Crane maintenance')}/route`;
  const page = await openApp(demo.getOpenOptions('accountant', path));

  await getButton(page, 'Add signer').last().click();
  await page.getByLabel('Search by name or e-mail').fill('jonas@brandt.test');
  await captureWithText(page, 'route-add-guest', 'Add as a guest');
});
