import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { UserClient } from '../../dev/client/UserClient';
import { createSignedDocument } from '../support/exports';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createPdf } from '../support/pdfs';
import { createPlacedStep, PLACEMENT } from '../support/placements';
import { createSequentialStep } from '../support/routes';
import { createTeam, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let signer: UserClient;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Ada Byron', 'Dov Levin'], server);
  [signer] = team.members;
});
afterAll(() => server.close());

describe('a placement', () => {
  it("is stored on the signer's participant record", async () => {
    const documentId = await team.sendDocument([createPlacedStep(signer)]);
    expect(await team.listRecords('participants', documentId)).toMatchObject([
      { placement: PLACEMENT },
    ]);
  });

  it('passes to a delegate with the turn', async () => {
    const { userId } = team.members[1];
    const documentId = await team.sendDocument([createPlacedStep(signer)]);
    await signer.call('delegateTurn', { documentId, userId });
    expect(await team.listRecords('participants', documentId)).toMatchObject([
      { userId, placement: PLACEMENT },
    ]);
  });

  it('is left out of the route that is offered for the next document', async () => {
    await team.sendDocument([createPlacedStep(signer)]);
    const { docs } = await server.db.collection('savedRoutes').get();
    expect(docs.map((route) => route.get('steps'))).toEqual([
      [createSequentialStep(['signer', signer])],
    ]);
  });

  it('that is null counts as absent', async () => {
    const participants = [{ userId: signer.userId, role: 'signer' as const, placement: null }];
    const documentId = await team.sendDocument([{ mode: 'sequential', participants }]);
    const { plan } = await team.readState(documentId);
    expect(plan.steps).toEqual([createSequentialStep(['signer', signer])]);
  });

  it.each([
    [{ page: 2 }, 'placement_off_page'],
    [{ x: 0.9 }, 'placement_off_page'],
    [{ page: 0 }, 'invalid_input'],
    [{ y: -0.1 }, 'invalid_input'],
    [{ width: 0 }, 'invalid_input'],
  ])('with %j is refused as %s', async (changes, code) => {
    await expect(team.sendDocument([createPlacedStep(signer, changes)])).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
      code,
    });
  });

  it('is dropped by the upload of another file', async () => {
    const documentId = await team.createDraft();
    await team.owner.call('saveRoutePlan', { documentId, steps: [createPlacedStep(signer)] });
    await team.owner.uploadFile(documentId, await createPdf({ text: 'Replacement' }));
    const { plan } = await team.readState(documentId);
    expect(plan.steps).toEqual([createSequentialStep(['signer', signer])]);
  });

  it('that was made on a replaced file is refused', async () => {
    const documentId = await team.createDraft();
    const { fileId } = (await team.readState(documentId)).file;
    await team.owner.uploadFile(documentId, await createPdf({ text: 'Replacement' }));
    await expect(
      team.owner.call('saveRoutePlan', { documentId, fileId, steps: [createPlacedStep(signer)] }),
    ).rejects.toMatchObject({ code: 'placement_file_replaced' });
  });
});

it('a signature keeps its drawing after the signer has drawn another', async () => {
  const user = server.db.doc(`users/${signer.userId}`);
  await user.update({ drawing: 'M10 10L90 40' });
  const documentId = await createSignedDocument(team, [signer]);
  await user.update({ drawing: 'M20 20L30 30' });
  expect(await team.listRecords('signatures', documentId)).toMatchObject([
    { drawing: 'M10 10L90 40' },
  ]);
});
