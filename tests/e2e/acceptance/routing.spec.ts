import { alterStoredFile } from '../../../dev/client/alterStoredFile';
import { createParallelStep, createSequentialStep } from '../../support/routes';
import { createTeam } from '../../support/team';
import { expectInbox } from '../support/accounts';
import {
  approveOpenDocument,
  buildRoute,
  chooseMenuAction,
  expectStatus,
  getButton,
  openTab,
  returnOpenDocument,
  sendRoute,
} from '../support/documents';
import { expect, test } from '../support/fixtures';
import { expectInboxCount, getDocumentCard } from '../support/inbox';
import { getSignatureCard, signOpenDocument } from '../support/signing';
import { waitForDrawnPage } from '../support/viewer';

test('on a sequential route the signer sees the document only after the approval', async ({
  openApp,
}) => {
  const { owner, members, workspaceId, createDraft } = await createTeam([
    'Ada Byrne',
    'Ben Okafor',
  ]);
  const documentId = await createDraft();
  const coordinatorPage = await openApp({ user: members[0], workspaceId });
  await expectInbox(coordinatorPage);
  const signerPage = await openApp({ user: members[1], workspaceId });
  await expectInbox(signerPage);
  const path = `/documents/${documentId}/route`;
  const initiatorPage = await openApp({ user: owner, workspaceId, path });
  await buildRoute(initiatorPage, [
    {
      participants: [
        ['coordinator', 'Ada Byrne'],
        ['signer', 'Ben Okafor'],
      ],
    },
  ]);

  await sendRoute(initiatorPage);
  await expectInboxCount(coordinatorPage, 'Needs my action', 1);
  await expectInboxCount(signerPage, 'Watching', 1);
  await expect(signerPage.getByText('Nothing needs your action')).toBeVisible();

  await getDocumentCard(coordinatorPage, 'Supply contract').click();
  await approveOpenDocument(coordinatorPage);
  await expect(getDocumentCard(signerPage, 'Supply contract')).toBeVisible();
});

test('a parallel step stays under review until both signers have signed', async ({ openApp }) => {
  const { members, workspaceId, sendDocument } = await createTeam(['Ben Okafor', 'Cleo Marsh']);
  const documentId = await sendDocument([
    createParallelStep(['signer', members[0]], ['signer', members[1]]),
  ]);
  const link = { workspaceId, path: `/documents/${documentId}` };
  const firstPage = await openApp({ user: members[0], ...link });
  await expectStatus(firstPage, 'Under review');
  const secondPage = await openApp({ user: members[1], ...link });

  await signOpenDocument(firstPage);
  await expect(firstPage.getByText('With Cleo Marsh')).toBeVisible();
  await expectStatus(firstPage, 'Under review');

  await signOpenDocument(secondPage);
  await expectStatus(firstPage, 'Signed');
});

test('a returned document is editable, and its history lists the return with its time', async ({
  openApp,
}) => {
  const {
    owner,
    members: [coordinator],
    workspaceId,
    sendDocument,
    listRecords,
  } = await createTeam(['Ada Byrne']);
  const documentId = await sendDocument([
    createSequentialStep(['coordinator', coordinator], ['signer', owner]),
  ]);
  const options = { workspaceId, path: `/documents/${documentId}`, timezoneId: 'UTC' };
  const initiatorPage = await openApp({ user: owner, ...options });
  await expectStatus(initiatorPage, 'Under review');
  const coordinatorPage = await openApp({ user: coordinator, ...options });

  await returnOpenDocument(coordinatorPage, 'Clause 4 has the old price');

  await expectStatus(initiatorPage, 'Returned');
  await openTab(initiatorPage, 'History');
  const { at } = (await listRecords('auditEvents', documentId)).find(
    ({ action }) => action === 'returned',
  );
  const historyEntry = initiatorPage.getByText('Ada Byrne returned the document').locator('..');
  await expect(historyEntry).toContainText(`${new Date(at).toISOString().slice(11, 16)} GMT+0`);
  await getButton(initiatorPage, 'Edit').click();
  await expect(initiatorPage.getByRole('textbox', { name: 'Title' })).toBeEditable();
});

test('an altered stored file blocks signing and logs integrity_failed', async ({ openApp }) => {
  const { owner, workspaceId, server, sendDocument, readState, listRecords } = await createTeam();
  const documentId = await sendDocument([createSequentialStep(['signer', owner])]);
  await alterStoredFile(server.db, (await readState(documentId)).file.fileId);

  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}` });

  await expect(page.getByText('File changed; cannot sign')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Sign', exact: true, disabled: false }),
  ).toHaveCount(0);
  await expect
    .poll(() => listRecords('auditEvents', documentId))
    .toContainEqual(expect.objectContaining({ action: 'integrity_failed' }));
  await expect(owner.act(documentId, 'sign')).rejects.toMatchObject({ code: 'file_changed' });
});

test('an observer has no action buttons, reads comments, and has the view logged', async ({
  openApp,
}) => {
  const {
    owner,
    members: [observer],
    workspaceId,
    sendDocument,
    listRecords,
  } = await createTeam(['Dov Lerner']);
  const documentId = await sendDocument([
    createParallelStep(['signer', owner], ['observer', observer]),
  ]);
  await owner.call('addComment', { documentId, text: 'Prices are as agreed in March' });

  const page = await openApp({ user: observer, workspaceId, path: `/documents/${documentId}` });

  await waitForDrawnPage(page);
  await expect(
    page.getByRole('button', { name: /^(Approve|Return|Sign|Decline|Complete|Edit|Recall)$/ }),
  ).toHaveCount(0);
  await openTab(page, 'Comments');
  await expect(page.getByText('Prices are as agreed in March', { exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveCount(0);
  await expect
    .poll(() => listRecords('auditEvents', documentId))
    .toContainEqual(expect.objectContaining({ action: 'viewed', userId: observer.userId }));
});

test('Verify shows every signature of a signed document as valid', async ({ openApp }) => {
  const { owner, members, workspaceId, sendDocument } = await createTeam([
    'Ben Okafor',
    'Пётр Dvořák 陈',
  ]);
  const documentId = await sendDocument([
    createSequentialStep(['signer', members[0]], ['signer', members[1]]),
  ]);
  for (const signer of members) await signer.act(documentId, 'sign');
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}` });

  await chooseMenuAction(page, 'Verify');

  await expect(page.getByText('All signatures are valid')).toBeVisible();
  for (const { profile } of members)
    await expect(
      getSignatureCard(page, profile.fullName).getByText('Valid', { exact: true }),
    ).toBeVisible();
});
