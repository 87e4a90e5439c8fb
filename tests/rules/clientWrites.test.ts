import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { listAllowedCallers } from './accessFixture';
import { createClientRecords } from './clientRecords';
import { createRulesEnvironment, isPermitted, type RulesEnvironment } from './rulesEnvironment';
import { LIMITS } from '../../core/limits';

let environment: RulesEnvironment;
let paths: Record<string, string>;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  const { userId } = environment.initiator;
  const notices = await environment.server.db
    .collection('notices')
    .where('userId', '==', userId)
    .get();
  const ownPaths = Object.entries(createClientRecords(environment)).map(([name, { path }]) => [
    name,
    path,
  ]);
  paths = {
    ...Object.fromEntries(ownPaths),
    user: `users/${userId}`,
    notice: notices.docs[0].ref.path,
  };
});
afterAll(() => environment.close());

function tryOwnerUpdate(recordName: string, changes: object): Promise<boolean> {
  return isPermitted(environment.clients.initiator.doc(paths[recordName]).update(changes));
}

it.each([
  ['user', { fullName: 'Пётр Dvořák 陈', position: 'Юрист', phone: '+79991234567' }],
  ['user', { language: 'ru', emailNoticesEnabled: false }],
  ['user', { timeZone: 'America/Port-au-Prince' }],
  ['company', { taxId: '500100732259' }],
  ['company', { address: '1 Quay Street\nBristol' }],
  ['notice', { readAt: 1 }],
  ['teamRoute', { isShared: false }],
])('the owner of a %s record can store %j', async (recordName, changes) => {
  expect(await tryOwnerUpdate(recordName, changes)).toBe(true);
});

it.each([
  ['user', { email: 'other@example.com' }],
  ['user', { publicKey: 'other' }],
  ['user', { sessionEpoch: 7 }],
  ['user', { revokedSignIns: [] }],
  ['user', { fullName: ' ' }],
  ['user', { fullName: 'One\nTwo' }],
  ['user', { fullName: 'Dana\u202E' }],
  ['user', { fullName: 7 }],
  ['user', { phone: 'none' }],
  ['user', { language: 'xx' }],
  ['user', { timeZone: 3 }],
  ['user', { timeZone: 'x'.repeat(65) }],
  ['user', { emailNoticesEnabled: 'yes' }],
  ['bank', { accountNumber: '123' }],
  ['bank', { bankCode: 144525225 }],
  ['bank', { userId: 'other' }],
  ['company', { taxId: '12345' }],
  ['company', { address: '\n' }],
  ['company', { address: 'Quay\n\u202E' }],
  ['company', { taxId: '12345678901' }],
  ['notice', { readAt: 'now' }],
  ['notice', { documentTitle: 'Other' }],
  ['pushToken', { userId: 'other' }],
  ['pushToken', { platform: 7 }],
  ['savedRoute', { workspaceId: 'other' }],
  ['savedRoute', { steps: 'none' }],
  ['savedRoute', { isShared: 'yes' }],
  ['teamRoute', { userId: 'other' }],
])('the owner of a %s record cannot store %j', async (recordName, changes) => {
  expect(await tryOwnerUpdate(recordName, changes)).toBe(false);
});

describe.each(['user', 'bank', 'company', 'notice', 'pushToken', 'savedRoute'])(
  'a %s record',
  (recordName) => {
    it.each([{ role: 'admin' }, { isGuest: false }, { plan: 'pro' }])(
      'cannot be given the field %j',
      async (changes) => {
        expect(await tryOwnerUpdate(recordName, changes)).toBe(false);
      },
    );
  },
);

it.each([
  ['user', 'fullName', LIMITS.nameLength],
  ['user', 'position', LIMITS.nameLength],
  ['bank', 'bankName', LIMITS.titleLength],
  ['company', 'legalName', LIMITS.titleLength],
  ['company', 'address', LIMITS.addressLength],
  ['savedRoute', 'name', LIMITS.nameLength],
  ['pushToken', 'token', 4096],
])('%s.%s holds at most %d characters', async (recordName, field, maxLength) => {
  expect(await tryOwnerUpdate(recordName, { [field]: 'я'.repeat(maxLength) })).toBe(true);
  expect(await tryOwnerUpdate(recordName, { [field]: 'я'.repeat(maxLength + 1) })).toBe(false);
});

it('a saved route holds at most 20 steps', async () => {
  const steps = Array(LIMITS.routeSteps).fill(environment.steps[0]);
  expect(await tryOwnerUpdate('savedRoute', { steps })).toBe(true);
  expect(await tryOwnerUpdate('savedRoute', { steps: [...steps, steps[0]] })).toBe(false);
});

it("only its owner can write a user's drawing", async () => {
  const allowedCallers = await listAllowedCallers(environment, (caller) =>
    isPermitted(environment.clients[caller].doc(paths.user).update({ drawing: 'M1 1L2 2' })),
  );
  expect(allowedCallers).toEqual(new Set(['initiator']));
});

it("nobody else can list a user's private details", async () => {
  const allowedCallers = await listAllowedCallers(environment, (caller) =>
    isPermitted(environment.clients[caller].collection(`${paths.user}/private`).get()),
  );
  expect([...allowedCallers].filter((caller) => caller !== 'initiator')).toEqual([]);
});

it('nobody can list private details across users', async () => {
  const allowedCallers = await listAllowedCallers(environment, (caller) =>
    isPermitted(environment.clients[caller].collectionGroup('private').get()),
  );
  expect(allowedCallers).toEqual(new Set());
});

describe.each(['bank', 'company'])('%s details', (recordName) => {
  it.each(['get', 'set', 'delete'])('allow %s to their owner alone', async (method) => {
    const { path, record } = createClientRecords(environment)[recordName];
    const methodArguments = method === 'set' ? [record] : [];
    const allowedCallers = await listAllowedCallers(environment, (caller) =>
      isPermitted(environment.clients[caller].doc(path)[method](...methodArguments)),
    );
    await environment.server.db.doc(path).set(record);
    expect(allowedCallers).toEqual(new Set(['initiator']));
  });
});
