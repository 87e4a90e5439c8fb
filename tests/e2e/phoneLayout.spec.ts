import { disconnectPage } from './support/connection';
import { expect, test } from './support/fixtures';
import { createReview } from './support/review';
import { createPlannedDraft } from './support/routeEditor';
import { openSignSheet } from './support/signing';

test('a first signature shows both passphrase fields without scrolling', async ({ openApp }) => {
  const { coordinator, signer, documentId, link } = await createReview({
    counterparty: 'Stonequay Estates',
  });
  await coordinator.act(documentId, 'approve');

  const sheet = await openSignSheet(await openApp({ user: signer, ...link }));

  await expect(sheet.getByLabel('Repeat the passphrase')).toBeInViewport({ ratio: 1 });
});

test('a second round shows a return reason of two sentences whole', async ({ openApp }) => {
  const reason = 'Clause 3 gives us 14 days to pay. We agreed on 30.';
  const { coordinator, documentId, link, resendWithFile } = await createReview();
  await coordinator.act(documentId, 'return', reason);
  await resendWithFile('Second version');

  const page = await openApp({ user: coordinator, ...link });

  const overflow = await page.getByText(reason).evaluate((text) => ({
    x: text.scrollWidth - text.clientWidth,
    y: text.scrollHeight - text.clientHeight,
  }));
  expect(overflow).toEqual({ x: 0, y: 0 });
});

test('the Russian buttons that add a participant share one row', async ({ openApp }) => {
  const { team, openOptions } = await createPlannedDraft();
  await team.server.db.doc(`users/${team.owner.userId}`).update({ language: 'ru' });

  const page = await openApp(openOptions);

  const getBox = (name: string) => page.getByRole('button', { name }).first().boundingBox();
  expect((await getBox('Добавить наблюдателя')).y).toBe((await getBox('Добавить согласующего')).y);
});

test('the names in a route are not dimmed offline', async ({ openApp }) => {
  const page = await openApp((await createPlannedDraft()).openOptions);
  const name = page.getByText('Ada Lind');
  await name.waitFor();

  await disconnectPage(page);

  const opacity = await name.evaluate((text) => {
    let product = 1;
    for (let element = text; element; element = element.parentElement)
      product *= Number(getComputedStyle(element).opacity);
    return product;
  });
  expect(opacity).toBe(1);
});
