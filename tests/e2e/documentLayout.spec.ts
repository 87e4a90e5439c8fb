import type { Locator, Page } from '@playwright/test';

import { expectStatus } from './support/documents';
import { expect, test } from './support/fixtures';
import { createReview } from './support/review';
import { signOpenDocument } from './support/signing';
import { getPageScroller, waitForDrawnPage } from './support/viewer';
import { DAY_MS } from '../../core/durations';

const LONG_REASON = 'Clause 4 still has the old price and the old delivery terms. '.repeat(6);

function listBounds(locator: Locator): Promise<DOMRect[]> {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

async function expectLayoutTargets(
  page: Page,
  stage: string,
  buttonLabels: string[],
): Promise<void> {
  const buttons = page.getByRole('group', { name: 'Next steps' }).getByRole('button');
  await expect(buttons).toContainText(buttonLabels);
  await waitForDrawnPage(page);
  const [{ height }] = await listBounds(getPageScroller(page));
  const heightShare = height / page.viewportSize().height;

  expect(heightShare, stage).toBeGreaterThanOrEqual(0.6);
  expect(new Set((await listBounds(buttons)).map(({ top }) => top)).size, stage).toBe(1);
}

test('the initiator has one row of buttons, and 60% of the height for the page, at each stage', async ({
  openApp,
}) => {
  const { team, coordinator, signer, documentId, link, resendWithFile } = await createReview({
    kind: 'government',
    counterparty: 'Harbour authority',
    deadline: Date.now() + 3 * DAY_MS,
  });
  const page = await openApp({ user: team.owner, ...link });
  await expectLayoutTargets(page, 'under review', ['Recall', 'Remind']);

  await coordinator.act(documentId, 'return', LONG_REASON);
  await expectLayoutTargets(page, 'returned', ['Edit', 'Send again']);

  await resendWithFile('Second version');
  await expect(page.getByText('Round 2: the file has changed')).toBeVisible();
  await expectLayoutTargets(page, 'second round', ['Recall', 'Remind']);

  await coordinator.act(documentId, 'approve');
  await signer.act(documentId, 'sign');
  await expectLayoutTargets(page, 'signed', ['Signed copy', 'Complete']);

  await team.owner.call('completeDocument', { documentId });
  await expectLayoutTargets(page, 'completed', ['Signed copy', 'Track the filing']);
});

test('after a signature the row leads to the next document, and the toast covers no control', async ({
  openApp,
}) => {
  const { team, coordinator, signer, steps, documentId, link } = await createReview();
  for (const id of [documentId, await team.sendDocument(steps)])
    await coordinator.act(id, 'approve');
  const page = await openApp({ user: signer, ...link });
  await expectLayoutTargets(page, 'to sign', ['Decline', 'Sign']);

  await signOpenDocument(page);
  const toastText = page.getByText('Your signature is recorded');
  await toastText.waitFor();
  const [toast] = await listBounds(toastText.locator('../..'));
  const controls = await listBounds(page.getByRole('button').or(page.getByRole('tab')));

  expect(controls.filter(({ top, bottom }) => top < toast.bottom && bottom > toast.top)).toEqual(
    [],
  );
  await expectStatus(page, 'Signed');
  await expectLayoutTargets(page, 'just signed', ['Signed copy', 'Next document']);
});
