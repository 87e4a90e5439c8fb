import type { Firestore } from 'firebase-admin/firestore';

import { buildDemoWorkspace } from './buildDemoWorkspace';
import { DAY_MS, HOUR_MS } from '../../core/durations';
import { processDueDocuments } from '../../functions/src/documents/processDueDocuments';
import { createScratchProjectId, serveFunctions } from '../server/serveFunctions';
import { getAdminDb } from '../stack/adminApp';
import { runCommand } from '../stack/runCommand';

const UNREAD_NOTICE_AGE_MS = 2 * DAY_MS;
/** The mail inbox should start empty, and the target may have service-wide counters of its own. */
const SKIPPED_COLLECTIONS = ['outbox', 'rateLimits'];

async function markOldNoticesRead(db: Firestore): Promise<void> {
  const readAt = Date.now() - UNREAD_NOTICE_AGE_MS;
  const { docs } = await db.collection('notices').where('createdAt', '<', readAt).get();
  const batch = db.batch();
  for (const { ref } of docs) batch.update(ref, { readAt });
  await batch.commit();
}

async function copyRecords(source: Firestore, target: Firestore): Promise<void> {
  const batch = target.batch();
  for (const collection of await source.listCollections()) {
    if (SKIPPED_COLLECTIONS.includes(collection.id)) continue;
    for (const snapshot of (await collection.get()).docs)
      batch.create(target.doc(snapshot.ref.path), snapshot.data());
  }
  await batch.commit();
}

// The workspace is built on a scratch database, by a server whose clock is set back, and then copied
// in one commit. So it has weeks of history, and an interrupted start leaves nothing half made.
runCommand(async (registerCleanup) => {
  const [emailPrefix = ''] = process.argv.slice(2);
  let ageMs = 0;
  const server = await serveFunctions({
    db: getAdminDb(createScratchProjectId()),
    clock: { now: () => Date.now() - ageMs },
  });
  registerCleanup(server.close);

  function setClock(hoursAgo: number): void {
    ageMs = Math.round(hoursAgo * HOUR_MS);
  }

  await buildDemoWorkspace(server, setClock, emailPrefix);
  ageMs = 0;
  await processDueDocuments(server.parts);
  await markOldNoticesRead(server.db);
  await copyRecords(server.db, getAdminDb());
});
