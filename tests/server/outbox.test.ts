import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import type { OutboxEntry } from '../../core/schemas/outbox';
import { getMembershipId } from '../../core/schemas/workspace';
import { RecipientRefusedError } from '../../functions/src/mail/recipientRefusal';
import { dispatchEntry } from '../../functions/src/outbox/dispatchEntry';
import { LEASE_MS, MAX_RETRY_DELAY_MS } from '../../functions/src/outbox/drainQueue';
import { BATCH_HOLD_MS } from '../../functions/src/outbox/enqueueMessages';
import { MAX_INLINE_DOCUMENTS } from '../../functions/src/server/deferCleanup';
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

describe('after an outage', () => {
  async function startOutage() {
    const pending = await createPendingNotice();
    const { team } = pending;
    team.beforeMail.mockRejectedValue(new Error('ECONNREFUSED'));
    await team.deliverAfter();

    async function endOutage(): Promise<void> {
      await team.deliverAfter();
      team.beforeMail.mockReset();
      await team.deliverAfter(MAX_RETRY_DELAY_MS);
    }
    return { ...pending, endOutage };
  }

  test('a reader gets one digest, oldest first', async () => {
    const { team, signer, endOutage } = await startOutage();
    for (const title of ['Invoice', 'Lease'])
      await team.sendDocument([createSequentialStep(['signer', signer])], { title });

    await endOutage();

    expect(team.getMails(signer)).toMatchObject([
      {
        subject: 'Signature needed: 3 documents',
        text: expect.stringMatching(/Supply contract.+Invoice.+Lease/s),
      },
    ]);
  });

  test('a recalled document no longer asks for a signature', async () => {
    const { team, signer, documentId, endOutage } = await startOutage();
    await team.owner.call('recallDocument', { documentId, comment: 'Wrong file.' });

    await endOutage();

    expect(team.getSubjects(signer)).toEqual(['Recalled: Supply contract']);
    expect(team.getMails(signer)[0].text).not.toContain('asks you to sign');
  });

  test('mail still goes out after 1,000 failed attempts', async () => {
    const { team, signer, endOutage } = await startOutage();
    const [delivery] = (await team.server.db.collection('deliveries').get()).docs;
    await delivery.ref.update({ attemptCount: 1000 });
    await team.deliverAfter(MAX_RETRY_DELAY_MS);

    await endOutage();

    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
  });

  test('a delivery of format 1, which has no queue, goes out', async () => {
    const { team, signer, endOutage } = await startOutage();
    const [delivery] = (await team.server.db.collection('deliveries').get()).docs;
    await delivery.ref.update({ queueId: FieldValue.delete() });

    await endOutage();

    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
  });

  test('a delivery of format 1 drops only the notices of a workspace that was left', async () => {
    const { team, signer, endOutage } = await startOutage();
    const [delivery] = (await team.server.db.collection('deliveries').get()).docs;
    const [message] = delivery.get('messages');
    const notice = { ...message.notice, id: 'other', workspaceId: 'left', documentTitle: 'Merger' };
    const messages = [message, { ...message, notice }];
    await delivery.ref.update({ queueId: FieldValue.delete(), messages });

    await endOutage();

    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT]);
  });
});

describe('concurrent senders', () => {
  test('a message that arrives during a send follows it without waiting for the lease', async () => {
    const { team, signer } = await createPendingNotice();
    team.beforeMail.mockImplementationOnce(async () => {
      await team.sendDocument([createSequentialStep(['signer', signer])], { title: 'Invoice' });
      await team.server.runSchedule();
    });

    await team.server.runSchedule();

    expect(team.getSubjects(signer)).toEqual([SIGNATURE_SUBJECT, 'Signature needed: Invoice']);
  });

  test('a repeated trigger and the schedule send a message once', async () => {
    const { team, signer } = await createPendingNotice();
    const { db, parts, runSchedule } = team.server;
    const entry = (await db.collection('outbox').get()).docs[0].data() as OutboxEntry;

    await Promise.all([dispatchEntry(parts, entry), dispatchEntry(parts, entry), runSchedule()]);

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
  test("a deadline is written in the reader's time zone", async () => {
    const team = await createRecordedTeam(['Sam Signer']);
    const [signer] = team.members;
    await team.server.db.doc(`users/${signer.userId}`).update({ timeZone: 'America/Los_Angeles' });
    const deadline = Date.parse('2100-03-12T18:00-08:00');
    await team.sendDocument([createSequentialStep(['signer', signer])], { deadline });

    await team.deliverAfter();

    expect(team.getMails(signer)[0].text).toMatch(/12 March 2100.+18:00 GMT-8/);
  });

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
    await inviter.call('inviteMember', { workspaceId, email: owner.profile.email, role: 'member' });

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
