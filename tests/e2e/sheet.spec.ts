import { holdCall } from './support/connection';
import { getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import { dragDown } from './support/gestures';
import { getDocumentCard } from './support/inbox';
import { createTeam } from '../support/team';

/** Opens a document from the Inbox, so that the browser has a page to go back to, and then its Decline sheet. */
async function openDeclineSheet(openApp) {
  const { owner, workspaceId, sendDocument } = await createTeam();
  await sendDocument([
    { mode: 'sequential', participants: [{ userId: owner.userId, role: 'signer' }] },
  ]);
  const page = await openApp({
    user: owner,
    workspaceId,
    preparePage: (newPage) => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  await getDocumentCard(page, 'Supply contract').click();
  await getButton(page, 'Decline').click();
  return { page, sheet: page.getByRole('dialog', { name: /^Decline/ }) };
}

test('a sheet that is dragged down slides out and is removed', async ({ openApp }) => {
  const { page, sheet } = await openDeclineSheet(openApp);
  const closingSheet = page.waitForFunction(() =>
    document.querySelector('[inert] [role="dialog"]'),
  );
  await dragDown(sheet.getByRole('heading'), 200);
  await closingSheet;
  await expect(page.locator('[role="dialog"]')).toHaveCount(0);
});

test('Escape closes a sheet, and the focus returns to the button that opened it', async ({
  openApp,
}) => {
  const { page, sheet } = await openDeclineSheet(openApp);
  await expect(sheet.getByRole('heading')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(getButton(page, 'Decline')).toBeFocused();
});

test("the browser's Back asks before it discards a typed reason", async ({ openApp }) => {
  const { page, sheet } = await openDeclineSheet(openApp);
  await sheet.getByRole('textbox').fill('The price is wrong');
  await page.evaluate(() => history.back());
  await getButton(page, 'Keep editing').click();
  await expect(sheet.getByRole('textbox')).toHaveValue('The price is wrong');
});

test("the browser's Back does not leave a sheet whose request is in flight", async ({
  openApp,
}) => {
  const { page, sheet } = await openDeclineSheet(openApp);
  const call = await holdCall(page, 'act');
  await sheet.getByRole('textbox').fill('The price is wrong');
  await getButton(sheet, 'Decline').click();
  await call.started;
  await page.evaluate(() => history.back());
  await expect(page.getByText('This cannot be stopped now')).toBeVisible();
  await expect(sheet).toBeVisible();
});
