import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/durations';
import { AUTO_COMPLETE_DELAY_MS } from '../../core/engine/advancing';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';

async function createPendingDocuments(documentCount: number) {
  const team = await createRecordedTeam(['Sam Signer']);
  const [signer] = team.members;
  const steps = [createSequentialStep(['signer', signer])];
  const deadline = team.server.clock.now() + 2 * DAY_MS;
  const documentIds = await Promise.all(
    Array.from({ length: documentCount }, () => team.sendDocument(steps, { deadline })),
  );
  await team.clearOutbox();
  return { team, signer, documentIds };
}

async function createSignedDocuments(documentCount: number) {
  const { team, signer, documentIds } = await createPendingDocuments(documentCount);
  for (const documentId of documentIds) await signer.act(documentId, 'sign');
  await team.clearOutbox();
  return { team, signer, documentIds };
}

describe('reminders', () => {
  test('the holder is reminded 24 hours before the deadline, at it, and then daily, each once', async () => {
    const { team, signer } = await createPendingDocuments(1);

    const subjectsByHour: Record<number, string[]> = {};
    let elapsedHours = 0;
    for (const hour of [23, 24, 47, 48, 71, 72, 95, 96]) {
      await team.deliverAfter((hour - elapsedHours) * HOUR_MS);
      subjectsByHour[hour] = team.getSubjects(signer);
      await team.discardMessages();
      elapsedHours = hour;
    }

    expect(subjectsByHour).toEqual({
      23: [],
      24: ['Due within a day: Supply contract'],
      47: [],
      48: ['Deadline reached: Supply contract'],
      71: [],
      72: ['Overdue: Supply contract'],
      95: [],
      96: ['Overdue: Supply contract'],
    });
  });

  test('the initiator is reminded from the deadline on', async () => {
    const { team } = await createPendingDocuments(1);

    for (let day = 1; day <= 3; day++) await team.deliverAfter(DAY_MS);

    expect(team.getSubjects(team.owner)).toEqual([
      'Deadline reached: Supply contract',
      'Overdue: Supply contract',
    ]);
  });

  test('two overlapping runs raise and send a reminder once', async () => {
    const { team, signer, documentIds } = await createPendingDocuments(1);

    team.server.clock.advance(DAY_MS);
    await Promise.all([team.deliverAfter(), team.deliverAfter()]);

    const notices = await team.listRecords('notices', documentIds[0]);
    expect(notices.map(({ type }) => type)).toEqual(['signature_required', 'deadline_soon']);
    expect(team.getSubjects(signer)).toEqual(['Due within a day: Supply contract']);
    expect(team.getPushes(signer)).toHaveLength(1);
  });
});

describe('automatic completion', () => {
  test('a signed document completes after ten minutes, not before', async () => {
    const {
      team,
      documentIds: [documentId],
    } = await createSignedDocuments(1);

    await team.deliverAfter(AUTO_COMPLETE_DELAY_MS - MINUTE_MS);
    expect((await team.readState(documentId)).status).toBe('signed');

    await team.deliverAfter(MINUTE_MS);
    expect((await team.readState(documentId)).status).toBe('completed');
  });

  test('the completion mail carries the hashes of the file and of the audit chain', async () => {
    const { team, signer, documentIds } = await createSignedDocuments(1);

    await team.deliverAfter(AUTO_COMPLETE_DELAY_MS);

    const { file, auditHead } = await team.readState(documentIds[0]);
    const [{ text, html }] = team.getMails(signer);
    for (const body of [text, html]) {
      expect(body).toContain(file?.sha256);
      expect(body).toContain(auditHead.hash);
    }
  });

  test('documents that complete together make one mail per reader, also when runs overlap', async () => {
    const { team, signer } = await createSignedDocuments(4);

    team.server.clock.advance(AUTO_COMPLETE_DELAY_MS);
    await Promise.all([team.deliverAfter(), team.deliverAfter()]);

    expect(team.getSubjects(team.owner)).toEqual(['Completed: 4 documents']);
    expect(team.getSubjects(signer)).toEqual(['Completed: 4 documents']);
  });
});
