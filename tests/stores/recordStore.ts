import { writeFile } from 'node:fs/promises';

import type { Firestore } from 'firebase-admin/firestore';

import { fillStore } from './fillStore';
import { collections } from '../../core/collections';
import { FORMAT_VERSION } from '../../core/schemas/document';
import { runCommand } from '../../dev/stack/runCommand';
import { startIsolatedServer } from '../support/isolatedServer';
import { ensureStack, selectTestPorts } from '../support/testStack';

/** The records of each collection, and under `privateSections` the users' subcollections by path. */
async function serializeStore(db: Firestore): Promise<string> {
  const store = {};
  for (const name of Object.keys(collections)) {
    store[name] = (await db.collection(name).get()).docs.map((snapshot) => ({
      ...snapshot.data(),
      bytes: snapshot.get('bytes')?.toString('base64'),
      deleteAt: snapshot.get('deleteAt')?.toDate(),
    }));
  }
  const { docs } = await db.collectionGroup('private').get();
  const sections = docs.map((snapshot) => [snapshot.ref.path, snapshot.data()]);
  return JSON.stringify({ ...store, privateSections: Object.fromEntries(sections) });
}

// Records the store of a new format version. It never overwrites the store of an existing one.
runCommand(async (registerCleanup) => {
  selectTestPorts();
  await ensureStack(registerCleanup);
  const server = await startIsolatedServer();
  registerCleanup(() => server.close());
  await fillStore(server);
  const filePath = `tests/stores/format-${FORMAT_VERSION}.json`;
  await writeFile(filePath, await serializeStore(server.db), { flag: 'wx' });
});
