import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { isPermitted } from './rulesEnvironment';
import { createScratchProjectId } from '../../dev/server/serveFunctions';
import { getAdminDb } from '../../dev/stack/adminApp';

const REVOKED_SIGN_IN = 1000;
const ACTIVE_SIGN_IN = 2000;
let environment: RulesTestEnvironment;

beforeAll(async () => {
  const projectId = createScratchProjectId();
  const rules = await readFile('firestore.rules', 'utf8');
  await getAdminDb(projectId)
    .doc('users/ada')
    .set({ sessionEpoch: 0, revokedSignIns: [REVOKED_SIGN_IN] });
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
});
afterAll(() => environment.cleanup());

function canReadProfile(signedInAt: number): Promise<boolean> {
  const claims = { sessionEpoch: 0, signedInAt, firebase: { sign_in_provider: 'custom' } } as const;
  const db = environment.authenticatedContext('ada', claims).firestore();
  return isPermitted(db.doc('users/ada').get());
}

it('refuses a session whose sign-in was revoked', async () => {
  expect(await canReadProfile(REVOKED_SIGN_IN)).toBe(false);
});

it("admits the user's other sessions", async () => {
  expect(await canReadProfile(ACTIVE_SIGN_IN)).toBe(true);
});
