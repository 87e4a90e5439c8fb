import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { PushGateway, PushMessage } from '../../core/pushGateway';
import { queryUserPushTokens } from '../../core/queries/accounts';
import { toAdminQuery } from '../../functions/src/store/toAdminQuery';

/** What the local gateway adds to a `pushTokens` record. The id tells two equal messages apart. */
export interface LocalPushRecord {
  lastMessage?: PushMessage & { id: string };
}

/**
 * Stands in for a push vendor: logs a line, and writes the message onto each of the user's token
 * records, which the dev app listens to.
 */
export function createLocalPushSender(db: Firestore): Pick<PushGateway, 'send'> {
  return {
    async send(userId, title, body) {
      // The body is a document's title, which no server log may hold.
      console.log(`Push to ${userId}: ${title}`);
      const changes = { lastMessage: { id: randomUUID(), title, body } } satisfies LocalPushRecord;
      const { docs } = await toAdminQuery(db, queryUserPushTokens({ userId })).get();
      await Promise.all(docs.map(({ ref }) => ref.update(changes)));
    },
  };
}
