import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getMembershipId } from '../../core/schemas/workspace';
import { RecipientRefusedError } from '../../functions/src/mail/smtpMailer';
import { LEASE_MS } from '../../functions/src/outbox/attemptDelivery';
import { dispatchEntry } from '../../functions/src/outbox/dispatchEntry';
import { BATCH_HOLD_MS } from '../../functions/src/outbox/enqueueMessages';
import { createRecordedTeam } from '../support/recordedTeam';
import { createParallelStep, createSequentialStep } from '../support/routes';

const SIGNATURE_SUBJECT = 'Signature needed: Supply contract';
const SIGNATURE_PUSH = { title: 'Signature needed', body: 'Supply contract' };

/** A document that waits on `signer`, with its notice still in the outbox. */
async function createPendingNotice() {
  const team = await createRecordedTeam(['Sam Signer']);
  const [signer] = team.members;
  const documentId = await team.sendDocument([createSequentialStep(['signer', signer])]);
  return { team, signer, documentId };
}

describe('a failing channel', () => {
  test('mail that throws goes out later, and the push is not repeated', async () => {
    const { team, signer, documentId } = await createPendingNotice();
    team.beforeMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));

    await team.deliverAfter();
    expect((await team.readState(documentId)).status).toBe('under_review');
    expect(team.getSubjects(signer)).toEqual([]);

    await team.deliverAfter(MINUTE_MS);
    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
    expect(team.getPushes(signer)).toEqual([SIGNATURE_PUSH]);
  });

  test('a push that throws goes out later, and the mail is not repeated', async () => {
    const { team, signer } = await createPendingNotice();
    team.beforePush.mockRejectedValueOnce(new Error('Unavailable'));

    await team.deliverAfter();
    expect(team.getPushes(signer)).toEqual([]);

    await team.deliverAfter(MINUTE_MS);
    expect(team.getPushes(signer)).toEqual([SIGNATURE_PUSH]);
    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
  });

  test('the delay between attempts doubles', async () => {
    const { team } = await createPendingNotice();
    team.beforeMail.mockRejectedValue(new Error('ECONNREFUSED'));

    const attemptCounts = [];
    for (const elapsedSeconds of [0, 31, 31, 31]) {
      await team.deliverAfter(elapsedSeconds * SECOND_MS);
      attemptCounts.push(team.beforeMail.mock.calls.length);
    }
    expect(attemptCounts).toEqual([1, 2, 2, 3]);
  });

  test('a permanently refused address is tried once, and the other recipient gets their mail', async () => {
    const team = await createRecordedTeam(['Rex Refused', 'Sam Signer']);
    const [refused, signer] = team.members;
    team.beforeMail.mockImplementation(({ to }) => {
      if (to === refused.profile.email) throw new RecipientRefusedError();
    });
    await team.sendDocument([createParallelStep(['signer', refused], ['signer', signer])]);

    await team.deliverAfter();
    await team.deliverAfter(DAY_MS);

    expect(team.beforeMail).toHaveBeenCalledTimes(2);
    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
  });
});

describe('concurrent senders', () => {
  test('a repeated trigger and the schedule send a message once', async () => {
    const { team, signer } = await createPendingNotice();
    const { db, parts, runSchedule } = team.server;
    const [{ id }] = (await db.collection('outbox').get()).docs;

    await Promise.all([dispatchEntry(parts, id), dispatchEntry(parts, id), runSchedule()]);

    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
  });

  test('overlapping schedules retry a delivery once', async () => {
    const { team, signer } = await createPendingNotice();
    team.beforeMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await team.deliverAfter();

    team.server.clock.advance(MINUTE_MS);
    await Promise.all([team.server.runSchedule(), team.server.runSchedule()]);

    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
  });

  test('a delivery whose sender stopped is taken over after the lease, under the same Message-ID', async () => {
    const { team, signer } = await createPendingNotice();
    team.beforeMail.mockReturnValueOnce(new Promise(() => undefined));
    void team.server.runSchedule();
    await expect.poll(() => team.beforeMail).toHaveBeenCalled();

    await team.deliverAfter(LEASE_MS - MINUTE_MS);
    expect(team.getMails(signer)).toEqual([]);

    await team.deliverAfter(MINUTE_MS);
    const [[abandonedMail]] = team.beforeMail.mock.calls;
    expect(abandonedMail.messageId).toBeDefined();
    expect(team.getMails(signer)).toEqual([abandonedMail]);
  });
});

describe('recipients', () => {
  test('a comment is pushed but not mailed', async () => {
    const { team, signer, documentId } = await createPendingNotice();
    await signer.call('addComment', { documentId, text: 'Reading it now.' });

    await team.deliverAfter();

    expect(team.getPushes(team.owner)).toEqual([{ title: 'New comment', body: 'Supply contract' }]);
    expect(team.getMails(team.owner)).toEqual([]);
  });

  test('with e-mail notices off, only invitations and new keys are mailed', async () => {
    const team = await createRecordedTeam(['Ida Inviter']);
    const {
      owner,
      members: [inviter],
    } = team;
    await team.server.db.doc(`users/${owner.userId}`).update({ emailNoticesEnabled: false });
    await team.sendDocument([createSequentialStep(['signer', owner])]);
    await owner.registerKey();
    const { workspaceId } = await inviter.call('createWorkspace', { name: 'Audit' });
    await inviter.addMember(workspaceId, owner);

    await team.deliverAfter();

    expect(team.getSubjects(owner).sort()).toEqual([
      'A new signing key was added to your account',
      'Ida Inviter invites you to Audit on Quillane',
    ]);
    expect(team.getPushes(owner)).toEqual([SIGNATURE_PUSH]);
  });

  test.each(['memberships', 'users'])(
    'nothing is sent once the recipient is gone from %s',
    async (collection) => {
      const { team, signer } = await createPendingNotice();
      const id =
        collection === 'users' ? signer.userId : getMembershipId(team.workspaceId, signer.userId);
      await team.server.db.collection(collection).doc(id).delete();

      await team.deliverAfter();

      expect([...team.getMails(signer), ...team.getPushes(signer)]).toEqual([]);
      expect((await team.server.db.collection('deliveries').get()).size).toBe(0);
    },
  );
});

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
