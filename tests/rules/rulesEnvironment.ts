import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { createAccessFixture } from './accessFixture';
import { createClientRecords } from './accessTable';

/** The access fixture, with a Firestore client under the real rules for each kind of caller. */
export async function createRulesEnvironment() {
  const fixture = await createAccessFixture();
  const { server, claimsByCaller } = fixture;
  for (const { path, record } of Object.values(createClientRecords(fixture)))
    await server.db.doc(path).set(record);

  setLogLevel('silent');
  const rules = await readFile('firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules },
  });
  const entries = Object.entries(claimsByCaller).map(([name, claims]) => {
    const context = claims
      ? environment.authenticatedContext(claims.sub, claims)
      : environment.unauthenticatedContext();
    return [name, context.firestore()];
  });

  async function close() {
    await environment.cleanup();
    await server.close();
  }
  return { ...fixture, clients: Object.fromEntries(entries), close };
}

export type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;

/** False only for a refusal by the rules. Any other failure fails the test. */
export async function isPermitted(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
