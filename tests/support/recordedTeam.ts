import { onTestFinished, vi } from 'vitest';

import { startIsolatedServer } from './isolatedServer';
import { createTeam } from './team';
import type { PushMessage } from '../../core/pushGateway';
import type { UserClient } from '../../dev/client/UserClient';
import type { Mail } from '../../functions/src/server/parts';

/**
 * A team on an isolated server that records its mail and push, with the set-up's own mail already
 * gone. A test makes a send fail through `beforeMail` and `beforePush`.
 */
export async function createRecordedTeam(memberNames: string[]) {
  const mails: Mail[] = [];
  const pushes: { userId: string; message: PushMessage }[] = [];
  const beforeMail = vi.fn<(mail: Mail) => unknown>();
  const beforePush = vi.fn<() => unknown>();
  const server = await startIsolatedServer({
    mailer: {
      async send(mail) {
        await beforeMail(mail);
        mails.push(mail);
      },
    },
    pushGateway: {
      async send(userId, title, body) {
        await beforePush();
        pushes.push({ userId, message: { title, body } });
      },
    },
  });
  onTestFinished(() => server.close());

  /** No trigger fires here, so a second run sends what the first one has raised. */
  async function deliverAfter(durationMs = 0): Promise<void> {
    server.clock.advance(durationMs);
    await server.runSchedule();
    await server.runSchedule();
  }

  /** Deletes the unsent messages, which takes far fewer requests than a run of the schedule. */
  async function clearOutbox(): Promise<void> {
    const { docs } = await server.db.collection('outbox').get();
    const batch = server.db.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
  }

  /** Sends what is due, and resets the recordings. */
  async function discardMessages(): Promise<void> {
    await server.runSchedule();
    mails.length = 0;
    pushes.length = 0;
    beforeMail.mockClear();
  }

  const team = await createTeam(memberNames, server);
  await Promise.all(team.members.map((member) => member.registerKey()));
  await clearOutbox();

  const getMails = ({ profile }: UserClient) => mails.filter(({ to }) => to === profile.email);
  return {
    ...team,
    server,
    beforeMail,
    beforePush,
    deliverAfter,
    clearOutbox,
    discardMessages,
    getMails,
    getSubjects: (user: UserClient) => getMails(user).map(({ subject }) => subject),
    getPushes: (user: UserClient) =>
      pushes.filter(({ userId }) => userId === user.userId).map(({ message }) => message),
  };
}
