import { afterEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '../../core/durations';
import { getPendingIds } from '../../core/engine/selectors';
import { MAX_INLINE_DOCUMENTS } from '../../functions/src/server/deferCleanup';
import { interceptNextCommit } from '../support/commits';
import { downloadEvidencePack } from '../support/exports';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';

afterEach(() => vi.restoreAllMocks());

async function createPendingDocument() {
  const team = await createRecordedTeam(['Sam Signer', 'Dee Deputy']);
  const { workspaceId, server } = team;
  const [signer, deputy] = team.members;
  const steps = [createSequentialStep(['signer', signer])];
  const documentId = await team.sendDocument(steps);
  await team.clearOutbox();
  return {
    team,
    signer,
    deputy,
    steps,
    documentId,
    absence: { workspaceId, deputyId: deputy.userId, until: server.clock.now() + DAY_MS },
    delegate: () => signer.call('delegateTurn', { documentId, userId: deputy.userId }),
    readHolderIds: async (id = documentId) => getPendingIds(await team.readState(id)),
  };
}

describe('a passed turn', () => {
  it('is named in the evidence pack', async () => {
    const { team, deputy, documentId, delegate } = await createPendingDocument();
    await delegate();
    await deputy.act(documentId, 'sign');

    const pack = await downloadEvidencePack(team.owner, documentId);

    const { participants, signatures } = JSON.parse(String(pack['evidence.json']));
    const delegateFields = { fullName: 'Dee Deputy', onBehalfOf: { fullName: 'Sam Signer' } };
    expect([participants[1], ...signatures]).toMatchObject([delegateFields, delegateFields]);
  });

  it('that is taken back while the delegate signs refuses the signature', async () => {
    const { team, signer, deputy, documentId, delegate, readHolderIds } =
      await createPendingDocument();
    await delegate();
    interceptNextCommit(async (commit) => {
      await signer.call('revokeDelegation', { documentId });
      await commit();
    });

    await expect(deputy.act(documentId, 'sign')).rejects.toMatchObject({
      code: 'document_access_denied',
    });

    expect(await readHolderIds()).toEqual([signer.userId]);
    expect(await team.listRecords('signatures', documentId)).toEqual([]);
  });

  it('that is signed while it is taken back stays signed, once', async () => {
    const { team, signer, deputy, documentId, delegate } = await createPendingDocument();
    await delegate();
    interceptNextCommit(async (commit) => {
      await deputy.act(documentId, 'sign');
      await commit();
    });

    await expect(signer.call('revokeDelegation', { documentId })).rejects.toMatchObject({
      code: 'turn_not_delegated',
    });

    await expect(signer.act(documentId, 'sign')).rejects.toMatchObject({ code: 'not_your_turn' });
    expect(await team.listRecords('signatures', documentId)).toHaveLength(1);
  });

  it('goes back when the delegate is removed', async () => {
    const { team, signer, deputy, delegate, readHolderIds } = await createPendingDocument();
    await delegate();

    await team.owner.call('removeMember', { workspaceId: team.workspaceId, userId: deputy.userId });

    expect(await readHolderIds()).toEqual([signer.userId]);
  });

  it('returns the document when the delegator is removed', async () => {
    const { team, signer, documentId, delegate } = await createPendingDocument();
    await delegate();

    await team.owner.call('removeMember', { workspaceId: team.workspaceId, userId: signer.userId });

    expect((await team.readState(documentId)).status).toBe('returned');
  });
});

describe('an absence', () => {
  it('mails the deputy, and says for whom', async () => {
    const { team, signer, deputy, absence } = await createPendingDocument();

    await signer.call('setAbsence', absence);
    await team.deliverAfter();

    expect(team.getMails(deputy)).toMatchObject([
      { text: expect.stringContaining('You act for Sam Signer.') },
    ]);
  });

  it('with many documents is applied by the schedule, in one mail', async () => {
    const { team, signer, deputy, steps, absence } = await createPendingDocument();
    for (let index = 0; index < MAX_INLINE_DOCUMENTS; index++) await team.sendDocument(steps);

    await signer.call('setAbsence', absence);
    await team.deliverAfter();

    expect(team.getSubjects(deputy)).toEqual([
      `Signature needed: ${MAX_INLINE_DOCUMENTS + 1} documents`,
    ]);
  });

  it('ends by itself at its latest date', async () => {
    const { team, signer, deputy, absence, readHolderIds } = await createPendingDocument();
    await signer.call('setAbsence', absence);
    await signer.call('setAbsence', { ...absence, until: absence.until + DAY_MS });

    await team.deliverAfter(DAY_MS);
    expect(await readHolderIds()).toEqual([deputy.userId]);

    await team.deliverAfter(DAY_MS);
    expect(await readHolderIds()).toEqual([signer.userId]);
  });

  it('covers a Send that read the membership before it began', async () => {
    const { team, signer, deputy, steps, absence, readHolderIds } = await createPendingDocument();
    const documentId = await team.createDraft();
    interceptNextCommit(async (commit) => {
      await signer.call('setAbsence', absence);
      await commit();
    });

    await team.owner.call('sendDocument', { documentId, steps });

    expect(await readHolderIds(documentId)).toEqual([deputy.userId]);
  });

  it('is refused with a deputy who is away', async () => {
    const { signer, deputy, absence } = await createPendingDocument();
    await signer.call('setAbsence', absence);

    await expect(
      deputy.call('setAbsence', { ...absence, deputyId: signer.userId }),
    ).rejects.toMatchObject({ code: 'delegate_away' });
  });

  it('is refused with a date in the past', async () => {
    const { signer, absence } = await createPendingDocument();
    await expect(signer.call('setAbsence', { ...absence, until: 1 })).rejects.toMatchObject({
      code: 'absence_in_past',
    });
  });
});

it('a deadline that is changed twice is mailed once, and reminders follow it', async () => {
  const { team, signer, documentId } = await createPendingDocument();
  for (const dayCount of [9, 2]) {
    const deadline = team.server.clock.now() + dayCount * DAY_MS;
    await team.owner.call('changeDeadline', { documentId, deadline });
  }

  await team.deliverAfter();
  await team.deliverAfter(DAY_MS);

  expect(team.getSubjects(signer)).toEqual([
    'Deadline changed: Supply contract',
    'Due within a day: Supply contract',
  ]);
});
