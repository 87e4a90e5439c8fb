import { describe, expect, test } from 'vitest';

import { BATCH_HOLD_MS, runAsBatch } from '../../functions/src/outbox/batches';
import { sendDueMessages } from '../../functions/src/outbox/sendDueMessages';
import { MAX_INLINE_DOCUMENTS } from '../../functions/src/server/deferCleanup';
import { interceptNextCommit } from '../support/commits';
import { createPendingNotice } from '../support/pendingNotice';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';

describe('a batch', () => {
  const batchId = 'morning';

  async function approveInBatch() {
    const team = await createRecordedTeam(['Cora Coordinator', 'Sam Signer']);
    const [coordinator, signer] = team.members;
    const steps = [createSequentialStep(['coordinator', coordinator], ['signer', signer])];
    const documentIds = await Promise.all([1, 2, 3].map(() => team.sendDocument(steps)));
    for (const documentId of documentIds)
      await coordinator.call('act', {
        ...(await coordinator.prepareAction(documentId, 'approve')),
        batchId,
      });
    return { team, coordinator, signer, documentIds };
  }

  test('makes one mail per reader, which links to each document', async () => {
    const { team, coordinator, signer, documentIds } = await approveInBatch();

    await coordinator.call('finishBatch', { batchId });
    await team.deliverAfter();

    expect(team.getSubjects(signer)).toEqual(['Signature needed: 3 documents']);
    for (const documentId of documentIds)
      expect(team.getMails(signer)[0].text).toContain(`/documents/${documentId}`);
  });

  test('cannot be ended by another user', async () => {
    const { team, signer } = await approveInBatch();

    await signer.call('finishBatch', { batchId });
    await team.deliverAfter();

    expect(team.getSubjects(signer)).toEqual([]);
  });

  test('is sent by the schedule if the app never ends it', async () => {
    const { team, signer } = await approveInBatch();

    await team.deliverAfter(BATCH_HOLD_MS);

    expect(team.getSubjects(signer)).toEqual(['Signature needed: 3 documents']);
  });
});

describe('bulk work', () => {
  test('a large removal is left to the schedule, and makes one mail per reader', async () => {
    const team = await createRecordedTeam(['Sam Signer']);
    const [signer] = team.members;
    const steps = [createSequentialStep(['signer', signer])];
    const documentIds = [];
    for (let index = 0; index <= MAX_INLINE_DOCUMENTS; index++)
      documentIds.push(await team.sendDocument(steps));

    await team.owner.call('removeMember', { workspaceId: team.workspaceId, userId: signer.userId });
    expect((await team.readState(documentIds[0])).status).toBe('under_review');
    await team.deliverAfter();

    expect(team.getSubjects(team.owner)).toEqual([`Returned: ${documentIds.length} documents`]);
  });

  test('a batch that is dispatched during its release leaves no entry', async () => {
    const { db, parts } = (await createPendingNotice()).team.server;
    const [entry] = (await db.collection('outbox').get()).docs;
    await entry.ref.update({ batchKey: 'bulk' });
    interceptNextCommit(async (commit) => {
      await sendDueMessages(parts);
      await commit();
    });

    await runAsBatch(parts, 'bulk', async () => {});

    expect((await db.collection('outbox').get()).docs.map(({ id }) => id)).toEqual([]);
  });

  test('a batch that takes several commits to dispatch makes one mail', async () => {
    const { team, signer } = await createPendingNotice();
    const { db } = team.server;
    const [original] = (await db.collection('outbox').get()).docs;
    const [message] = original.get('messages');
    const writes = db.batch().delete(original.ref);
    for (let index = 0; index < 600; index++) {
      const id = `copy${index}`;
      const messages = [{ ...message, notice: { ...message.notice, id } }];
      writes.set(db.doc(`outbox/${id}`), { ...original.data(), id, messages, batchKey: 'bulk' });
    }
    await writes.commit();

    await team.deliverAfter();

    const requestCounts = team
      .getMails(signer)
      .map(({ text }) => text.match(/asks you to sign/g)?.length);
    expect(requestCounts).toEqual([600]);
  });
});
