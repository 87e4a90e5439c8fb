import { loadStore } from './loadStore';
import { MINUTE_MS } from '../../core/durations';
import { UserClient } from '../../dev/client/UserClient';
import type { Mail } from '../../functions/src/server/parts';
import { startIsolatedServer } from '../support/isolatedServer';

/** Starts a server on a recorded store, with its clock just after the recording and each user signed in. */
export async function serveStore(fileName: string) {
  const sentMail: Mail[] = [];
  const server = await startIsolatedServer({
    mailer: { send: async (mail) => void sentMail.push(mail) },
  });
  const store = await loadStore(server, fileName);
  const recordedAt = Math.max(...store.auditEvents.map(({ at }) => at));
  server.clock.advance(recordedAt + MINUTE_MS - server.clock.now());

  const users = await Promise.all(store.users.map((user) => UserClient.signIn(server, user)));
  const clients: Record<string, UserClient> = Object.fromEntries(
    users.map((user) => [user.userId, user]),
  );
  return { ...server, clients, sentMail };
}

export type StoreServer = Awaited<ReturnType<typeof serveStore>>;
