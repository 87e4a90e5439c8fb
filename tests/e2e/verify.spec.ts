import type { Page } from '@playwright/test';

import { signDocument } from '../../core/signing/documentSignature';
import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { createPdf } from '../support/pdfs';
import { createParallelStep } from '../support/routes';
import { createTeam } from '../support/team';
import { expect, type OpenOptions, test } from './support/fixtures';
import { getSignatureCard } from './support/signing';

/** Opens Verify on a document that Ada has signed, and the owner has yet to sign. */
async function openVerify(openApp: (options: OpenOptions) => Promise<Page>) {
  const team = await createTeam(['Ada Byron']);
  const { owner, workspaceId } = team;
  const steps = [createParallelStep(['signer', team.members[0]], ['signer', owner])];
  const documentId = await team.sendDocument(steps);
  await team.members[0].act(documentId, 'sign');
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}/verify` });
  await expect(page.getByText('Valid, but not signed by everyone')).toBeVisible();
  return { team, db: team.server.db, steps, documentId, page };
}

async function checkAgain(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Check again' }).click();
}

test('a changed byte makes the signature invalid', async ({ openApp }) => {
  const { team, db, documentId, page } = await openVerify(openApp);
  await alterStoredFile(db, (await team.readState(documentId)).file.fileId);
  await checkAgain(page);

  await expect(page.getByText('Verification failed')).toBeVisible();
  await expect(getSignatureCard(page, 'Ada Byron')).toContainText(
    /Invalid.*The file is not the one that was signed/,
  );
});

test('a swapped key makes that signature invalid, and no other', async ({ openApp }) => {
  const { team, db, documentId, page } = await openVerify(openApp);
  await team.owner.act(documentId, 'sign');
  await expect(page.getByText('All signatures are valid')).toBeVisible();
  const [signature] = await team.listRecords('signatures', documentId);
  await db.doc(`signatures/${signature.id}`).update(signDocument(signature, team.owner.secretKey));
  await checkAgain(page);

  await expect(getSignatureCard(page, 'Ada Byron')).toContainText(
    /Invalid.*The key was not this person’s at the time/,
  );
  await expect(getSignatureCard(page, 'Olivia Owner')).toContainText('Valid');
});

test('an edited, reordered or dropped event is reported with its entry number', async ({
  openApp,
}) => {
  const { db, documentId, page } = await openVerify(openApp);
  const getEvent = (sequence: number) => db.doc(`auditEvents/${documentId}_${sequence}`);
  // Each alteration is earlier in the chain than the last, because Verify reports the first break.
  const alterations = {
    'Entry 3 has been edited': () => getEvent(3).update({ userName: 'Someone Else' }),
    'Entry 2 is out of order': () =>
      Promise.all([getEvent(2).update({ sequence: 3 }), getEvent(3).update({ sequence: 2 })]),
    'Entry 1 is missing': () => getEvent(1).delete(),
  };

  for (const [expectedText, alterHistory] of Object.entries(alterations)) {
    await alterHistory();
    await checkAgain(page);
    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.getByText('Verification failed')).toBeVisible();
  }
});

test('a signature of an earlier round stands apart, checked against that round’s file', async ({
  openApp,
}) => {
  const { team, steps, documentId, page } = await openVerify(openApp);
  await team.owner.call('recallDocument', { documentId, comment: 'Wrong amount' });
  await team.owner.uploadFile(documentId, await createPdf({ text: 'Second version' }));
  await team.owner.call('sendDocument', { documentId, steps });

  await expect(page.getByText('Nobody has signed')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Earlier round 1' })).toBeVisible();
  await expect(getSignatureCard(page, 'Ada Byron')).toContainText(
    /Valid.*The file matches what was signed/,
  );
});

test('the verdict reports an altered file of an earlier round', async ({ openApp }) => {
  const { team, db, steps, documentId, page } = await openVerify(openApp);
  const { fileId: firstFileId } = (await team.readState(documentId)).file;
  await team.owner.call('recallDocument', { documentId, comment: 'Wrong amount' });
  await team.owner.uploadFile(documentId, await createPdf({ text: 'Second version' }));
  await alterStoredFile(db, firstFileId);
  await team.owner.call('sendDocument', { documentId, steps });

  await expect(page.getByText('An earlier round failed its check')).toBeVisible();
  await expect(page.getByText('The file of round 1 has been altered')).toBeVisible();
});

test('no hash is on show until "Technical details" is opened', async ({ openApp }) => {
  const { page } = await openVerify(openApp);
  const hashes = page.getByText(/[0-9a-f]{8} [0-9a-f]{8}/i);
  await expect(hashes).toHaveCount(0);

  await page.getByRole('button', { name: 'Technical details' }).click();

  await expect(hashes).toHaveCount(3);
});
