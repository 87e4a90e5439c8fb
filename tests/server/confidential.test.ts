import { afterAll, beforeAll, expect, it } from 'vitest';

import { fetchFileUrl } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { parseRegister } from '../support/register';
import { createSequentialStep } from '../support/routes';
import { createTeam, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let initiator: UserClient;
let signer: UserClient;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Ines Initiator', 'Sam Signer'], server);
  [initiator, signer] = team.members;
});
afterAll(() => server.close());

function sendConfidential(title: string) {
  const steps = [createSequentialStep(['signer', signer])];
  return team.sendDocument(steps, { title, initiator, isConfidential: true });
}

async function countMatches(user: UserClient, text: string): Promise<number> {
  return (await user.call('searchDocuments', { workspaceId: team.workspaceId, text })).rows.length;
}

async function countRegisterRows(user: UserClient, text: string): Promise<number> {
  const { url } = await user.call('getRegisterUrl', { workspaceId: team.workspaceId, text });
  const bytes = Buffer.from(await (await fetchFileUrl(url)).arrayBuffer());
  return (await parseRegister(bytes)).length;
}

async function countUnsignedMatches(user: UserClient, text: string): Promise<number> {
  const list = await user.call('listSignedCopies', { workspaceId: team.workspaceId, text });
  return list.unsignedCount;
}

it.each([
  ['search', countMatches],
  ['register', countRegisterRows],
  ['download counts', countUnsignedMatches],
])("is in its readers' %s, and not in an admin's", async (title, countRows) => {
  await sendConfidential(title);

  const counts = [initiator, signer, team.owner].map((user) => countRows(user, title));

  expect(await Promise.all(counts)).toEqual([1, 1, 0]);
});

it('is found by someone with whom the initiator shares it', async () => {
  const documentId = await sendConfidential('Dismissal');

  await initiator.call('shareDocument', { documentId, userId: team.owner.userId });

  expect(await countMatches(team.owner, 'Dismissal')).toBe(1);
});

it('cannot be shared by a signer', async () => {
  const documentId = await sendConfidential('Offer');

  await expect(
    signer.call('shareDocument', { documentId, userId: team.owner.userId }),
  ).rejects.toMatchObject({ code: 'initiator_required' });
});

it('is found by every member once the switch is off', async () => {
  const documentId = await sendConfidential('Merger');

  await initiator.call('setConfidential', { documentId, isConfidential: false });

  expect(await countMatches(team.owner, 'Merger')).toBe(1);
});

it('audits each change of the switch, and not a repeat', async () => {
  const documentId = await sendConfidential('Bonus');

  await initiator.call('setConfidential', { documentId, isConfidential: false });
  await initiator.call('setConfidential', { documentId, isConfidential: false });

  const actions = (await team.listRecords('auditEvents', documentId)).map(({ action }) => action);
  expect(actions.filter((action) => action.startsWith('confidential'))).toEqual([
    'confidential_on',
    'confidential_off',
  ]);
});
