import type { Page } from '@playwright/test';

import { expectStatus, getButton, getStatusSummary, pickPdf, sendRoute } from './support/documents';
import { expect, test } from './support/fixtures';
import { expectInboxCount, getDocumentCard, openBatch } from './support/inbox';
import { getNoticeCards } from './support/notices';
import { confirmBatch, installSigningKey, signOpenDocument } from './support/signing';
import { waitForDrawnPage } from './support/viewer';
import { listMail } from '../support/mailbox';
import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

/** The number of times that the user presses the screen during `interact`. */
async function countTaps(page: Page, interact: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await interact();
  return counter.evaluate((state) => state.tapCount);
}

async function listMailContaining({ profile }, text: string) {
  return (await listMail(profile.email)).filter((mail) => mail.text.includes(text));
}

test('an accountant sends the usual route in three taps, and the signer gets a mail', async ({
  openApp,
}) => {
  const {
    owner,
    members: [signer],
    workspaceId,
    sendDocument,
  } = await createTeam(['Ben Okafor']);
  await sendDocument([createSequentialStep(['signer', signer])], {
    kind: 'invoice',
    title: 'Invoice 101',
  });
  const page = await openApp({ user: owner, workspaceId, path: '/new' });
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await pickPdf(page, { name: 'Invoice 102.pdf', bytes: await createPdf() });

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Continue').click();
    await page.getByRole('button', { name: 'Last used' }).click();
    await sendRoute(page);
  });

  expect(tapCount).toBe(3);
  await expect(getStatusSummary(page)).toContainText('With Ben Okafor');
  await expect
    .poll(() => listMailContaining(signer, 'Invoice 102'))
    .toMatchObject([{ text: expect.stringContaining(page.url()), attachments: [] }]);
});

test('a director signs twenty invoices in four taps, and the initiator gets one mail', async ({
  openApp,
}) => {
  const {
    owner,
    members: [director],
    workspaceId,
    sendDocument,
    readState,
  } = await createTeam(['Ben Okafor']);
  const documentIds = [];
  for (let number = 101; number <= 120; number++) {
    documentIds.push(
      await sendDocument([createSequentialStep(['signer', director])], {
        kind: 'invoice',
        title: `Invoice ${number}`,
      }),
    );
  }
  const page = await openApp({ user: director, workspaceId });
  await installSigningKey(page, director);
  await expectInboxCount(page, 'Needs my action', 20);

  const tapCount = await countTaps(page, async () => {
    await openBatch(page);
    await confirmBatch(page);
  });

  expect(tapCount).toBe(4);
  for (const documentId of documentIds) expect((await readState(documentId)).status).toBe('signed');
  await expect.poll(() => listMailContaining(owner, 'Invoice 1')).toHaveLength(1);
  const [mail] = await listMailContaining(owner, 'Invoice 1');
  expect(new Set(mail.text.match(/Invoice 1\d\d/g)).size).toBe(20);
});

test('a director goes from a notice to signed in three taps', async ({ openApp }) => {
  const {
    members: [director],
    workspaceId,
    sendDocument,
  } = await createTeam(['Ben Okafor']);
  await sendDocument([createSequentialStep(['signer', director])]);
  const page = await openApp({ user: director, workspaceId, path: '/notices' });
  await installSigningKey(page, director);

  const tapCount = await countTaps(page, async () => {
    await getNoticeCards(page, 'Supply contract').click();
    await signOpenDocument(page);
  });

  expect(tapCount).toBe(3);
  await expectStatus(page, 'Signed');
});

test("a lawyer opens an old contract among forty in two taps, and it has the completion mail's hash", async ({
  openApp,
}) => {
  const {
    owner,
    members: [lawyer],
    workspaceId,
    sendDocument,
  } = await createTeam(['Ada Byrne']);
  const title = 'Договор аренды «Зелёный двор»';
  const documentId = await sendDocument(
    [createSequentialStep(['signer', owner], ['observer', lawyer])],
    { title },
  );
  await owner.act(documentId, 'sign');
  await owner.call('completeDocument', { documentId });
  for (let number = 1; number < 40; number++)
    await lawyer.call('createDraft', {
      workspaceId,
      kind: 'contract',
      title: `Договор поставки ${number}`,
    });
  const page = await openApp({ user: lawyer, workspaceId });

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('tab', { name: 'Search' }).click();
    await page.getByLabel('Title or counterparty').fill('ЗЕЛЕН аренд');
    await getDocumentCard(page, title).click();
    await waitForDrawnPage(page);
  });

  expect(tapCount).toBe(2);
  await getButton(page, 'Verify').click();
  await getButton(page, 'Technical details').click();
  await expect.poll(() => listMailContaining(lawyer, 'SHA-256')).toHaveLength(1);
  const [mail] = await listMailContaining(lawyer, 'SHA-256');
  const [mailedHash] = /[0-9a-f]{64}/.exec(mail.text);
  await expect(
    page.getByText(mailedHash.match(/.{8}/g).join(' ')).filter({ visible: true }),
  ).toBeVisible();
});
