import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import type { OutboxEntry } from '../../core/schemas/outbox';
import { RecipientRefusedError } from '../../functions/src/mail/recipientRefusal';
import { dispatchEntry } from '../../functions/src/outbox/dispatchEntry';
import { LEASE_MS, MAX_RETRY_DELAY_MS } from '../../functions/src/outbox/drainQueue';
import { createPendingNotice, SIGNATURE_PUSH, SIGNATURE_SUBJECT } from '../support/pendingNotice';
import { createRecordedTeam } from '../support/recordedTeam';
import { createParallelStep, createSequentialStep } from '../support/routes';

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
