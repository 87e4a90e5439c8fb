import { writeFile } from 'node:fs/promises';

import { collections } from '../../core/collections';
import { FORMAT_VERSION } from '../../core/schemas/document';
import { runCommand } from '../../dev/stack/runCommand';
import { startIsolatedServer } from '../support/isolatedServer';
import { createPdf } from '../support/pdfs';
import { uploadReceipt } from '../support/receipts';
import { createSequentialStep } from '../support/routes';
import { createTeam, type Team } from '../support/team';
import { ensureStack, selectTestPorts } from '../support/testStack';

/** These hold work in progress, or records that expire. */
const TRANSIENT_COLLECTIONS = ['requestResults', 'rateLimits', 'outbox', 'deliveries'];

async function createDocumentInEachStatus({
  owner,
  members: [coordinator, signer, observer],
  workspaceId,
  createDraft,
  sendDocument,
}: Team) {
  const steps = [createSequentialStep(['coordinator', coordinator], ['signer', signer])];
  const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Contracts' });
  await createDraft({ title: 'Draft', folderId });
  await sendDocument(steps, { title: 'Under review' });
  await coordinator.act(await sendDocument(steps, { title: 'Returned' }), 'return', 'Wrong price');

  const declinedId = await sendDocument(steps, { title: 'Declined' });
  await coordinator.act(declinedId, 'approve');
  await signer.act(declinedId, 'decline', 'Not agreed');

  const signedId = await sendDocument(steps, { title: 'Signed in round 2' });
  await coordinator.act(signedId, 'return', 'Wrong date');
  await owner.uploadFile(signedId, await createPdf({ text: 'Corrected' }));
  await owner.call('sendDocument', { documentId: signedId, steps });
  const completedId = await sendDocument(steps, { title: 'Completed', kind: 'government' });
  for (const documentId of [signedId, completedId]) {
    await coordinator.act(documentId, 'approve');
    await signer.act(documentId, 'sign');
  }
  await signer.call('addComment', { documentId: signedId, text: 'See clause 4', page: 1 });
  await owner.call('shareDocument', { documentId: signedId, userId: observer.userId });
  await owner.call('completeDocument', { documentId: completedId });
  await owner.call('recordFiling', {
    documentId: completedId,
    receiptId: await uploadReceipt(owner, completedId, await createPdf({ text: 'Receipt' })),
    authority: 'Tax office',
    filedOn: new Date().toISOString().slice(0, 10),
    referenceNumber: '17',
  });
}

// Records the store of a new format version. It never overwrites the store of an existing one.
runCommand(async (registerCleanup) => {
  selectTestPorts();
  await ensureStack(registerCleanup);
  const server = await startIsolatedServer();
  registerCleanup(() => server.close());
  await createDocumentInEachStatus(
    await createTeam(['Ada Byrne', 'Пётр Dvořák 陈', 'Omar Haddad'], server),
  );

  const store = {};
  for (const name of Object.keys(collections).filter(
    (candidate) => !TRANSIENT_COLLECTIONS.includes(candidate),
  )) {
    const records = (await server.db.collection(name).get()).docs.map((snapshot) =>
      snapshot.data(),
    );
    store[name] = records.map((record) => ({ ...record, bytes: record.bytes?.toString('base64') }));
  }
  await writeFile(`tests/stores/format-${FORMAT_VERSION}.json`, JSON.stringify(store), {
    flag: 'wx',
  });
});
