import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { createAccessFixture } from './accessFixture';
import { createClientRecords } from './clientRecords';
import { collections } from '../../core/collections';
import type { IsolatedServer } from '../support/isolatedServer';

/** Applies the real rules to the server's database. */
export async function loadRules({ projectId }: IsolatedServer) {
  setLogLevel('silent');
  const rules = await readFile('firestore.rules', 'utf8');
  return initializeTestEnvironment({ projectId, firestore: { rules } });
}

export function createUserFirestore(rules: RulesTestEnvironment, { userId }: { userId: string }) {
  const claims = { signedInAt: Date.now(), firebase: { sign_in_provider: 'custom' } } as const;
  return rules.authenticatedContext(userId, claims).firestore();
}

/** Every record of the database that the rules let `client` get, by path. */
export async function listReadableRecords(
  { db }: IsolatedServer,
  client: ReturnType<typeof createUserFirestore>,
) {
  const records: Record<string, object> = {};
  for (const collection of Object.keys(collections)) {
    const { docs } = await db.collection(collection).get();
    await Promise.all(
      docs.map(async (snapshot) => {
        const { path } = snapshot.ref;
        if (await isPermitted(client.doc(path).get())) records[path] = snapshot.data();
      }),
    );
  }
  return records;
}

/** The access fixture, with a Firestore client under the real rules for each kind of caller. */
export async function createRulesEnvironment() {
  const fixture = await createAccessFixture();
  const { server, claimsByCaller } = fixture;
  for (const { path, record } of Object.values(createClientRecords(fixture)))
    await server.db.doc(path).set(record);

  const environment = await loadRules(server);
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
