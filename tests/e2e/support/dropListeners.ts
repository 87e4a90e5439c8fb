import type { BrowserContext } from '@playwright/test';

import { collections } from '../../../core/collections';
import { getAdminDb } from '../../../dev/stack/adminApp';

/** Reports each user who signs in, whether by a test token, a code or a link. */
export function watchSignIns(context: BrowserContext, onSignIn: (userId: string) => void): void {
  context.on('request', (request) => {
    if (!request.url().includes('accounts:signInWithCustomToken')) return;
    const [, payload] = request.postDataJSON().token.split('.');
    onSignIn(JSON.parse(Buffer.from(payload, 'base64url').toString()).uid);
  });
}

/**
 * The Firestore emulator keeps query listeners that have ended, and reruns them at every commit,
 * until the rules refuse them. This revokes the users' sessions for one such run.
 */
export async function dropListeners(userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const db = getAdminDb();
  const snapshots = await db.getAll(...userIds.map((userId) => db.doc(`users/${userId}`)));
  const users = snapshots.filter(({ exists }) => exists);
  // A record in `outbox` would start its trigger.
  const probes = Object.keys(collections)
    .filter((name) => name !== 'outbox')
    .map((name) => db.collection(name).doc());

  const revocation = db.batch();
  for (const { ref } of users) revocation.update(ref, { sessionEpoch: -1 });
  for (const probe of probes) revocation.create(probe, {});
  await revocation.commit();

  const restoration = db.batch();
  for (const user of users)
    restoration.update(user.ref, { sessionEpoch: user.get('sessionEpoch') });
  for (const probe of probes) restoration.delete(probe);
  await restoration.commit();
}
