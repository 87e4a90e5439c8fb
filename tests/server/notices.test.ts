import { afterAll, beforeAll, expect, test } from 'vitest';

import type { UserClient } from '../../dev/client/UserClient';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createParallelStep } from '../support/routes';
import { createTeam, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let signer: UserClient;
let otherSigner: UserClient;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Ada', 'Ben'], server);
  [signer, otherSigner] = team.members;
});
afterAll(() => server.close());

function sendDocument(): Promise<string> {
  return team.sendDocument([createParallelStep(['signer', signer], ['signer', otherSigner])]);
}

async function listUnreadTypes(documentId: string, user: UserClient): Promise<string[]> {
  return (await team.listRecords('notices', documentId))
    .filter(({ userId, readAt }) => userId === user.userId && readAt === null)
    .map(({ type }) => type);
}

test("opening a document marks the reader's notices about it read", async () => {
  const documentId = await sendDocument();
  await team.owner.call('addComment', { documentId, text: 'See clause 4.' });

  await signer.call('logView', { documentId });

  expect(await listUnreadTypes(documentId, signer)).toEqual([]);
});

test('opening a document leaves other readers and other documents unread', async () => {
  const [documentId, otherId] = await Promise.all([sendDocument(), sendDocument()]);

  await signer.call('logView', { documentId });

  expect(await listUnreadTypes(documentId, otherSigner)).toEqual(['signature_required']);
  expect(await listUnreadTypes(otherId, signer)).toEqual(['signature_required']);
});

test.each([null, 'morning'])('an action with batchId %s marks them read', async (batchId) => {
  const documentId = await sendDocument();

  await signer.call('act', { ...(await signer.prepareAction(documentId, 'sign')), batchId });

  expect(await listUnreadTypes(documentId, signer)).toEqual([]);
});
