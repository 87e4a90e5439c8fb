import type { PushMessage } from '../../core/pushGateway';
import { HOST } from '../../dev/addresses';
import { getAdminDb } from '../../dev/stack/adminApp';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import type { Mail, ServerParts } from '../../functions/src/server/parts';

/** Retries, leases and automatic completions fall due while the run lasts. */
const CLOCK_SPEED = 10;

/** What all processes of one run share. */
export interface SoakConfig {
  projectId: string;
  smtpPort: number;
  startedAt: number;
  /** Plants a bug that the audit must catch: the mailer reports success when a send has failed. */
  hasPlantedFault: boolean;
}

export type SentPush = PushMessage & { userId: string; sentAt: number };

export function createSoakParts(config: SoakConfig, recordPush: (push: SentPush) => Promise<void>) {
  const { projectId, smtpPort, startedAt, hasPlantedFault } = config;
  const mailer = createSmtpMailer({
    host: HOST,
    port: smtpPort,
    requireTLS: false,
    maxConnections: 3,
    // The audit tells the processes apart by their sender address.
    from: `process-${process.pid}@quillane.test`,
  });
  const faultyMailer = { send: (mail: Mail) => mailer.send(mail).catch(console.error) };
  const clock = { now: () => startedAt + (Date.now() - startedAt) * CLOCK_SPEED };
  return {
    db: getAdminDb(projectId),
    clock,
    mailer: hasPlantedFault ? faultyMailer : mailer,
    pushGateway: {
      send: (userId, title, body) => recordPush({ userId, title, body, sentAt: clock.now() }),
    },
  } satisfies Partial<ServerParts>;
}
