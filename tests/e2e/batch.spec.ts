import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { expect, test } from './support/fixtures';
import { openBatch } from './support/inbox';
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
  await expect(sheet.getByRole('button', { name: /invoice|Lease/ })).toHaveText([
    /^Altered invoice.*Not signed.*File changed; cannot sign/,
    /^Resent invoice.*Not signed.*has changed since you opened it/,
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
