import { onSnapshot } from 'firebase/firestore';
import { Platform } from 'react-native';

import type { PushGateway, PushMessage } from '../../core/pushGateway';
import { queryUserPushTokens } from '../../core/queries/accounts';
import { subscribeToUserId } from '../../src/services/authService';
import { toClientQuery } from '../../src/services/recordService';
import type { LocalPushRecord } from '../server/localPushSender';

function subscribeToMessages(userId: string, handler: (message: PushMessage) => void): () => void {
  let lastMessageId: string | undefined;
  return onSnapshot(
    toClientQuery(queryUserPushTokens({ userId })),
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        const { lastMessage } = doc.data() as LocalPushRecord;
        // An added record holds a message from before this session.
        if (type !== 'modified' || !lastMessage || lastMessage.id === lastMessageId) continue;
        lastMessageId = lastMessage.id;
        handler({ title: lastMessage.title, body: lastMessage.body });
      }
    },
    (error) => {
      // The rules close the listener when the session ends.
      if (error.code !== 'permission-denied') console.error(error);
    },
  );
}

/** The app's half of the push stand-in. It receives what `createLocalPushSender` writes. */
export const localPushGateway: Pick<PushGateway, 'register' | 'onReceive'> = {
  register: async () => `local-${Platform.OS}`,
  onReceive(handler) {
    let unsubscribeFromMessages: (() => void) | undefined;
    const unsubscribeFromUser = subscribeToUserId((userId) => {
      unsubscribeFromMessages?.();
      unsubscribeFromMessages = userId ? subscribeToMessages(userId, handler) : undefined;
    });
    return () => {
      unsubscribeFromUser();
      unsubscribeFromMessages?.();
    };
  },
};
