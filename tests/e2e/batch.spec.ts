import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { createParallelStep, createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { holdCall } from './support/connection';
import { getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import { openBatch } from './support/inbox';
import { createReview } from './support/review';
import {
  confirmBatch,
  fillUnlockForm,
  getBatchSheet,
  installSigningKey,
  PASSPHRASE,
} from './support/signing';

test('a batch gives each document its own result, and a failure does not stop the rest', async ({
  openApp,
}) => {
  const team = await createTeam(['Ada Byron']);
  const [user] = team.members;
  const sendAs = (role: 'signer' | 'coordinator', title: string) =>
    team.sendDocument([createSequentialStep([role, user], ['signer', team.owner])], { title });
  const alteredId = await sendAs('signer', 'Altered invoice');
  const resentId = await sendAs('signer', 'Resent invoice');
  const signedId = await sendAs('signer', 'Sound invoice');
  await sendAs('coordinator', 'Lease');

  const page = await openApp({ user, workspaceId: team.workspaceId });
  await openBatch(page);
  await alterStoredFile(team.server.db, (await team.readState(alteredId)).file.fileId);
  await team.owner.call('recallDocument', { documentId: resentId, comment: 'Wrong amount' });
  const { plan } = await team.readState(resentId);
  await team.owner.call('sendDocument', { documentId: resentId, ...plan });
  await confirmBatch(page);

  const sheet = getBatchSheet(page);
  await expect(sheet.getByRole('listitem')).toHaveText([
    /^Altered invoice.*Not signed.*File changed; cannot sign/,
    /^Resent invoice.*Skipped.*Sent again by Olivia Owner/,
    /^Sound invoice.*Signed/,
    /^Lease.*Approved/,
  ]);
  await expect(sheet.getByText('2 of 4 done')).toBeVisible();
  expect(await team.listRecords('signatures', signedId)).toHaveLength(1);
});

test('a tap in the batch opens the file, and Back returns to the sheet as it was', async ({
  openApp,
}) => {
  const team = await createTeam();
  await team.sendDocument([createSequentialStep(['signer', team.owner])]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await installSigningKey(page, team.owner);
  await openBatch(page);
  const sheet = getBatchSheet(page);
  await fillUnlockForm(sheet);

  await sheet.getByRole('button', { name: 'Supply contract' }).click();
  await expect(page).toHaveURL(/\/file$/);
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(sheet.getByLabel('Passphrase', { exact: true })).toHaveValue(PASSPHRASE);
});

test('a batch row names the counterparty, sender and approver, and its hash is whole on a tap', async ({
  openApp,
}) => {
  const { team, coordinator, signer, documentId } = await createReview({
    counterparty: 'Nordic Steel',
  });
  await coordinator.act(documentId, 'approve');
  const wholeHash = (await team.readState(documentId)).file.sha256.match(/.{8}/g).join(' ');
  const page = await openApp({ user: signer, workspaceId: team.workspaceId });
  await openBatch(page);
  const row = getBatchSheet(page).getByRole('listitem');

  await expect(row).toContainText(/Nordic Steel.*From Olivia Owner.*Approved by Cora Reed/);
  await expect(row).not.toContainText(wholeHash);
  await row.getByRole('button', { name: wholeHash.slice(0, 7) }).click();
  await expect(row).toContainText(wholeHash);
});

test('a batch lists first who recalled or declined a document, and why', async ({ openApp }) => {
  const team = await createTeam(['Ada Byron']);
  const {
    owner,
    members: [user],
    workspaceId,
  } = team;
  const steps = [createParallelStep(['signer', user], ['signer', owner])];
  await team.sendDocument(steps, { title: 'Invoice 1' });
  const recalledId = await team.sendDocument(steps, { title: 'Invoice 2' });
  const declinedId = await team.sendDocument(steps, { title: 'Invoice 3' });
  const signedId = await team.sendDocument(steps, { title: 'Invoice 4' });
  const page = await openApp({ user, workspaceId });
  await installSigningKey(page, user);
  await openBatch(page);
  const rows = getBatchSheet(page).getByRole('listitem');
  await rows.nth(3).scrollIntoViewIfNeeded();

  await owner.call('recallDocument', { documentId: recalledId, comment: 'Wrong amount' });
  await owner.act(declinedId, 'decline', 'Already paid');
  await user.act(signedId, 'sign');
  await confirmBatch(page);

  await expect(rows).toHaveText([
    /^Invoice 2.*Recalled by Olivia Owner.*Wrong amount/,
    /^Invoice 3.*Declined by Olivia Owner.*Already paid/,
    /^Invoice 4.*Skipped.*You have already signed it/,
    /^Invoice 1.*Signed/,
  ]);
  await expect(page.getByText('Wrong amount')).toBeInViewport();
});

test('the browser’s Back stops a running batch', async ({ openApp }) => {
  const { team, coordinator, steps, documentId } = await createReview();
  const documentIds = [documentId];
  for (const title of ['Invoice 1', 'Invoice 2', 'Invoice 3'])
    documentIds.push(await team.sendDocument(steps, { title }));
  const page = await openApp({
    user: coordinator,
    workspaceId: team.workspaceId,
    path: '/folders',
  });
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await openBatch(page);
  const approvals = await holdCall(page, 'act');
  const startedIds = new Set<string>();
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/act'))
      startedIds.add(request.postDataJSON().data.documentId);
  });
  await getButton(page, 'Approve 4 documents').click();
  await expect.poll(() => startedIds.size).toBe(3);

  await page.goBack();
  await expect(page.getByText('The batch is stopped')).toBeVisible();
  approvals.release();
  await page.goForward();

  await expect(getBatchSheet(page).getByText('3 of 4 done')).toBeVisible();
  const states = await Promise.all(documentIds.map(team.readState));
  expect(states.map(({ steps: [step] }) => step.participants[0].state)).toEqual([
    'approved',
    'approved',
    'approved',
    'pending',
  ]);
});
