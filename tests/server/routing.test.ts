import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../core/durations';
import { signDocument } from '../../core/signing/documentSignature';
import type { UserClient } from '../../dev/client/UserClient';
import { createPdf } from '../support/pdfs';
import { createParallelStep, createSequentialStep } from '../support/routes';
import { createTeam, type Team } from '../support/team';

let team: Team;
let coordinator: UserClient;
let signer: UserClient;

beforeAll(async () => {
  team = await createTeam(['Ada', 'Ben', 'Cleo', 'Dov', 'Eva']);
  [coordinator, signer] = team.members;
});

function createTwoStepRoute() {
  return [
    createSequentialStep(['coordinator', coordinator]),
    createSequentialStep(['signer', signer]),
  ];
}

async function listActions(documentId: string) {
  return (await team.listRecords('auditEvents', documentId)).map(({ action }) => action);
}

describe('a route', () => {
  it('logs each action and each open, in order', async () => {
    const documentId = await team.sendDocument(createTwoStepRoute());
    await coordinator.call('logView', { documentId });
    await coordinator.act(documentId, 'approve');
    await signer.act(documentId, 'sign');
    await team.owner.call('completeDocument', { documentId });

    expect(await listActions(documentId)).toEqual([
      'created',
      'file_uploaded',
      'sent',
      'viewed',
      'approved',
      'signed',
      'completed',
    ]);
  });

  it('mirrors its state in the participants collection', async () => {
    const documentId = await team.sendDocument(createTwoStepRoute());
    await coordinator.act(documentId, 'approve');

    expect(await team.listRecords('participants', documentId)).toMatchObject([
      { userId: coordinator.userId, stepId: `${documentId}_1`, state: 'approved' },
      { userId: signer.userId, stepId: `${documentId}_2`, state: 'pending' },
    ]);
  });

  it('leaves the list row unwritten when someone only views the document', async () => {
    const documentId = await team.sendDocument(createTwoStepRoute());
    const row = team.server.db.doc(`documents/${documentId}`);
    const { updateTime } = await row.get();

    await signer.call('logView', { documentId });

    expect((await row.get()).updateTime).toEqual(updateTime);
  });

  it('keeps all five signatures when five signers sign at the same instant', async () => {
    const step = createParallelStep(...team.members.map((member) => ['signer', member] as const));
    const documentId = await team.sendDocument([step]);
    const inputs = await Promise.all(
      team.members.map((member) => member.prepareAction(documentId, 'sign')),
    );

    await Promise.all(team.members.map((member, index) => member.call('act', inputs[index])));

    const notices = await team.listRecords('notices', documentId);
    expect(await team.listRecords('signatures', documentId)).toHaveLength(5);
    expect((await listActions(documentId)).filter((action) => action === 'signed')).toHaveLength(5);
    expect(
      notices.filter(({ type, userId }) => type === 'signed' && userId === team.owner.userId),
    ).toHaveLength(1);
    expect((await team.readState(documentId)).status).toBe('signed');
  });

  it('stores one signature when the same request arrives three times', async () => {
    const documentId = await team.sendDocument([createSequentialStep(['signer', signer])]);
    const input = { ...(await signer.prepareAction(documentId, 'sign')), requestId: randomUUID() };

    await Promise.all([signer.call('act', input), signer.call('act', input)]);
    await signer.call('act', input);

    expect(await team.listRecords('signatures', documentId)).toHaveLength(1);
  });

  it('refuses the signer of step 2 during step 1, and changes nothing', async () => {
    const documentId = await team.sendDocument(createTwoStepRoute());
    const stateBefore = await team.readState(documentId);

    await expect(signer.act(documentId, 'sign')).rejects.toMatchObject({ code: 'not_your_turn' });

    expect(await team.readState(documentId)).toEqual(stateBefore);
  });

  it('refuses an approval of a file that has since been replaced and resent', async () => {
    const documentId = await team.sendDocument(createTwoStepRoute());
    const staleApproval = await coordinator.prepareAction(documentId, 'approve');
    await team.owner.call('recallDocument', { documentId, comment: 'Wrong price' });
    await team.owner.uploadFile(documentId, await createPdf({ text: 'Corrected' }));
    await team.owner.call('sendDocument', { documentId, steps: createTwoStepRoute() });

    await expect(coordinator.call('act', staleApproval)).rejects.toMatchObject({
      code: 'document_out_of_date',
    });
  });

  it('refuses a signature whose time is an hour off', async () => {
    const documentId = await team.sendDocument([createSequentialStep(['signer', signer])]);
    const input = await signer.prepareAction(documentId, 'sign');
    const signature = signDocument({ ...input, signedAt: Date.now() + HOUR_MS }, signer.secretKey);

    await expect(signer.call('act', { ...input, signature })).rejects.toMatchObject({
      code: 'signature_time_invalid',
    });
  });
});

describe('deleting', () => {
  it('removes a draft together with its events', async () => {
    const documentId = await team.createDraft();

    await team.owner.call('deleteDraft', { documentId });

    expect(await team.readState(documentId)).toBeUndefined();
    expect(await listActions(documentId)).toEqual([]);
  });

  it('is refused for a returned document, because it has been sent', async () => {
    const documentId = await team.sendDocument(createTwoStepRoute());
    await coordinator.act(documentId, 'return', 'Wrong price');

    await expect(team.owner.call('deleteDraft', { documentId })).rejects.toMatchObject({
      code: 'document_already_sent',
    });
  });
});
