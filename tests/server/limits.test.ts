import { randomBytes } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { LIMITS } from '../../core/limits';
import type { RoutePlan } from '../../core/schemas/route';
import { derivePublicKey } from '../../core/signing/ed25519';
import { postCallable } from '../../dev/client/postCallable';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { seedMembers } from '../support/members';
import { setRemainingQuota } from '../support/quotas';
import { createParallelStep } from '../support/routes';
import { createTeam, createUser, type Team } from '../support/team';

const COLLEAGUE_COUNT = LIMITS.routeParticipants + LIMITS.sharedObservers;

const sendPush = vi.fn(async () => undefined);
let server: IsolatedServer;
let team: Team;

beforeAll(async () => {
  server = await startIsolatedServer({
    mailer: { send: async () => undefined },
    pushGateway: { send: sendPush },
  });
  team = await createTeam([], server);
  await seedMembers(team, COLLEAGUE_COUNT + 1);
});
afterAll(() => server.close());

/** Distinct Han characters, which take three bytes each and give the most search prefixes. */
function createText(length: number): string {
  return String.fromCodePoint(...Array.from({ length }, (_, index) => 0x4e00 + index));
}

function createRoute(stepCount: number, signerCount: number): RoutePlan {
  const steps = Array.from({ length: stepCount }, () => createParallelStep());
  for (let index = 0; index < signerCount; index++)
    steps[index % stepCount].participants.push({ userId: `colleague${index + 1}`, role: 'signer' });
  return steps;
}

/** Seeded members have no profile, without which nothing is delivered to them. */
async function seedProfiles(): Promise<void> {
  const profile = (await server.db.doc(`users/${team.owner.userId}`).get()).data();
  const batch = server.db.batch();
  for (let index = 1; index <= COLLEAGUE_COUNT; index++)
    batch.set(server.db.doc(`users/colleague${index}`), { ...profile, id: `colleague${index}` });
  await batch.commit();
}

describe('a document at the limits of title, route and observers', () => {
  let documentId: string;

  function shareWithColleague(colleagueNumber: number) {
    return team.owner.call('shareDocument', { documentId, userId: `colleague${colleagueNumber}` });
  }

  beforeAll(async () => {
    documentId = await team.sendDocument(createRoute(LIMITS.routeSteps, LIMITS.routeParticipants), {
      title: createText(LIMITS.titleLength),
    });
    for (let count = 1; count <= LIMITS.sharedObservers; count++)
      await shareWithColleague(LIMITS.routeParticipants + count);
    await server.db.recursiveDelete(server.db.collection('outbox'));
  });

  it('delivers the longest comment to all 150 other readers', async () => {
    await seedProfiles();
    await team.owner.call('addComment', { documentId, text: createText(LIMITS.commentLength) });
    await server.runSchedule();
    expect(sendPush).toHaveBeenCalledTimes(COLLEAGUE_COUNT);
  });

  it('refuses one more observer', async () => {
    await expect(shareWithColleague(COLLEAGUE_COUNT + 1)).rejects.toMatchObject({
      code: 'observer_limit',
    });
  });
});

it.each([
  [
    'title',
    'updateDocument',
    { title: createText(LIMITS.titleLength + 1), kind: 'other' },
    'invalid_input',
  ],
  ['comment', 'addComment', { text: createText(LIMITS.commentLength + 1) }, 'invalid_input'],
  [
    'step count',
    'sendDocument',
    { steps: createRoute(LIMITS.routeSteps + 1, LIMITS.routeParticipants) },
    'route_too_many_steps',
  ],
  [
    'participant count',
    'sendDocument',
    { steps: createRoute(1, LIMITS.routeParticipants + 1) },
    'route_too_many_participants',
  ],
])(
  'a %s just over its limit is refused, and nothing is saved',
  async (_, callName, input, code) => {
    const documentId = await team.createDraft();
    const stateBefore = await team.readState(documentId);

    await expect(team.owner.call(callName, { documentId, ...input })).rejects.toMatchObject({
      code,
    });

    expect(await team.readState(documentId)).toEqual(stateBefore);
  },
);

it('an oversize input is refused before its text is normalized', async () => {
  const email = `a${'\u0301\u0316'.repeat(20_000)}@example.com`;
  await expect(postCallable(`${server.functionsUrl}/requestCode`, { email })).rejects.toThrow(
    'The input exceeds',
  );
});

it('the longest comment is accepted when JSON escapes every character', async () => {
  const input = { documentId: await team.createDraft(), text: '"'.repeat(LIMITS.commentLength) };
  await expect(team.owner.call('addComment', input)).resolves.toBeNull();
});

describe('in one day a person', () => {
  it('can create 100 workspaces and no more', async () => {
    const user = await createUser('Ada', server);
    await setRemainingQuota(server, { name: 'workspaces', maxCount: 100 }, user.userId, 1);
    const createWorkspace = () => user.call('createWorkspace', { name: 'Branch' });

    await createWorkspace();

    await expect(createWorkspace()).rejects.toMatchObject({ code: 'workspace_limit' });
  });

  it('can register 100 keys and no more', async () => {
    const user = await createUser('Ada', server);
    await setRemainingQuota(server, { name: 'keys', maxCount: 100 }, user.userId, 1);
    const registerKey = () =>
      user.call('registerKey', {
        publicKey: derivePublicKey(randomBytes(32)),
        deviceName: 'Phone',
      });

    await registerKey();

    await expect(registerKey()).rejects.toMatchObject({ code: 'key_limit' });
  });
});
