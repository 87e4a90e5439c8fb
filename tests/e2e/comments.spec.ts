import { createPdf } from '../support/pdfs';
import { approveOpenDocument, getButton, openTab } from './support/documents';
import { expect, test } from './support/fixtures';
import { createReview } from './support/review';
import { getDrawnPage, waitForDrawnPage } from './support/viewer';

for (const exit of ['Back to Inbox', 'Next document']) {
  test(`"${exit}" after an approval asks before it drops a typed comment`, async ({ openApp }) => {
    const { team, coordinator, steps, link } = await createReview();
    if (exit === 'Next document') await team.sendDocument(steps);
    const page = await openApp({ user: coordinator, ...link });
    const field = page.getByPlaceholder('Write a comment');
    await openTab(page, 'Comments');
    await field.fill('Check the VAT');
    await approveOpenDocument(page);

    await getButton(page, exit).click();
    await getButton(page, 'Keep editing').click();

    await expect(field).toHaveValue('Check the VAT');
  });
}

test('a typed comment stays readable when the document is completed meanwhile', async ({
  openApp,
}) => {
  const { team, coordinator, signer, documentId, link } = await createReview();
  await coordinator.act(documentId, 'approve');
  await signer.act(documentId, 'sign');
  const page = await openApp({ user: coordinator, ...link });
  await openTab(page, 'Comments');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Check the VAT');

  await team.owner.call('completeDocument', { documentId });

  await expect(page.getByText('Your comment was not sent: Check the VAT')).toBeVisible();
});

test('the comments keep their scroll position after a page link', async ({ openApp }) => {
  const { team, coordinator, documentId, link } = await createReview({
    bytes: await createPdf({ pageCount: 3 }),
  });
  await team.owner.call('addComment', { documentId, text: 'See the penalty', page: 3 });
  for (let number = 1; number <= 7; number++)
    await team.owner.call('addComment', { documentId, text: `Later note ${number}` });
  const page = await openApp({ user: coordinator, ...link });
  await openTab(page, 'Comments');
  await page.getByText('Later note 7').hover();
  await page.mouse.wheel(0, 2000);

  await getButton(page, 'Go to page 3').click();
  await expect(getDrawnPage(page, 3)).toBeInViewport();
  await openTab(page, 'Comments');

  await expect(getButton(page, 'Go to page 3')).toBeInViewport();
  await expect(page.getByText('Later note 7')).not.toBeInViewport();
});

test('a page link from before the file was replaced opens that round’s file', async ({
  openApp,
}) => {
  const { coordinator, documentId, link, resendWithFile } = await createReview({
    bytes: await createPdf({ text: 'First version', pageCount: 5 }),
  });
  await coordinator.call('addComment', { documentId, text: 'See the penalty', page: 4 });
  await coordinator.act(documentId, 'return', 'The penalty is too high');
  await resendWithFile('Second version');
  const page = await openApp({ user: coordinator, ...link });
  await openTab(page, 'Comments');

  await getButton(page, 'Open page 4 of round 1').click();

  await expect(page.getByText('First version, page 4')).toBeInViewport();
});

test('a page link into an unsent replacement leads others to no page of the sent file', async ({
  openApp,
}) => {
  const { team, coordinator, documentId, link } = await createReview();
  await coordinator.act(documentId, 'return', 'The penalty is too high');
  await team.owner.uploadFile(documentId, await createPdf({ text: 'Second version' }));
  await team.owner.call('addComment', { documentId, text: 'Lowered here', page: 1 });
  const page = await openApp({ user: coordinator, ...link });

  await openTab(page, 'Comments');

  await expect(page.getByText('About page 1 of another version of the file')).toBeVisible();
});

test('the comments are not counted again after full screen', async ({ openApp }) => {
  const { team, coordinator, documentId, link } = await createReview();
  for (const text of ['First', 'Second']) await team.owner.call('addComment', { documentId, text });
  const page = await openApp({ user: coordinator, ...link });
  const tab = page.getByRole('tab', { name: 'Comments: 2', exact: true });
  await Promise.all([tab.waitFor(), waitForDrawnPage(page)]);
  await page.route(/runAggregationQuery/, (route) => route.abort());

  await getButton(page, 'Full screen').click();
  await getButton(page, 'Exit full screen').click();

  await expect(tab).toBeVisible();
});
