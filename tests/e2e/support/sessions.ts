import type { BrowserContext } from '@playwright/test';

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
 * The Firestore emulator keeps query listeners that have ended, and reruns them at every commit
 * until the rules refuse them. So a test's sessions end with it, and cannot be shared between tests.
 */
export async function endSessions(userIds: Set<string>): Promise<void> {
  for (const userId of userIds) {
    const user = await getAdminDb().doc(`users/${userId}`).get();
    if (user.exists) await user.ref.update({ sessionEpoch: user.get('sessionEpoch') + 1 });
  }
}
