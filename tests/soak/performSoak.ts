import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import pLimit from 'p-limit';

import { readStoreSnapshot, type RunEvidence } from './auditRun';
import { createFaultyNetwork } from './faultyNetwork';
import { startMailSink } from './mailSink';
import { type DocumentLedger, playScenario } from './playScenario';
import { createScenarios } from './scenarios';
import { createSoakParts, type SentPush } from './soakParts';
import { createWorkerPool } from './workerPool';
import { HOUR_MS } from '../../core/durations';
import type { UserClient } from '../../dev/client/UserClient';
import { createDevParts } from '../../dev/server/createDevParts';
import { createScratchProjectId } from '../../dev/server/serveFunctions';
import type { RegisterCleanup } from '../../dev/stack/runCommand';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import type { ServerParts } from '../../functions/src/server/parts';
import { resolveFromRoot } from '../../scripts/paths';
import { createTeam, createUser } from '../support/team';

interface SoakOptions {
  userCount: number;
  documentCount: number;
  /** Each cycle of this many documents has one killed process, and no mail server for its first half. */
  faultCycleLength: number;
  seed: number;
  hasPlantedFault?: boolean;
  /** This long after the first document, no further one is started. */
  durationMs?: number;
}

const DOCUMENT_CONCURRENCY = 6;
/** The sender of one document in so many leaves. Their number stays below the limit on invitations. */
const DOCUMENTS_PER_LEAVER = 25;
const MAX_LEAVER_COUNT = 40;
export const WORKER_LOG_PATH = resolveFromRoot('.cache/soak.log');

/** Plays the scenarios under faults, on an empty database, and lets the server recover. */
export async function performSoak(options: SoakOptions, registerCleanup: RegisterCleanup) {
  const {
    userCount,
    documentCount,
    faultCycleLength,
    seed,
    hasPlantedFault = false,
    durationMs = Infinity,
  } = options;
  const mailSink = await startMailSink();
  registerCleanup(mailSink.close);

  const projectId = createScratchProjectId();
  const config = { projectId, smtpPort: mailSink.port, startedAt: Date.now(), hasPlantedFault };
  const pushes: SentPush[] = [];
  const recordPush = async (push: SentPush) => void pushes.push(push);
  const parts = { ...createDevParts(), ...createSoakParts(config, recordPush) };
  registerCleanup(() => parts.db.terminate());

  await mkdir(path.dirname(WORKER_LOG_PATH), { recursive: true });
  await writeFile(WORKER_LOG_PATH, '');
  const pool = createWorkerPool(config, WORKER_LOG_PATH, recordPush);
  registerCleanup(pool.stop);
  await pool.start();

  const memberNames = Array.from({ length: userCount - 1 }, (_, index) => `Member ${index + 1}`);
  const team = await createTeam(memberNames, {
    ...parts,
    get functionsUrl() {
      return pool.getFunctionsUrl();
    },
  });
  const users = [team.owner, ...team.members];
  for (const user of users) await user.registerKey();

  const leavers = new Map<number, UserClient>();
  for (
    let index = 0;
    index < documentCount && leavers.size < MAX_LEAVER_COUNT;
    index += DOCUMENTS_PER_LEAVER
  ) {
    const leaver = await createUser(`Leaver ${leavers.size + 1}`, team.server);
    await team.owner.addMember(team.workspaceId, leaver);
    leavers.set(index, leaver);
  }

  const network = createFaultyNetwork();
  const limit = pLimit(DOCUMENT_CONCURRENCY);
  registerCleanup(limit.clearQueue);
  const scenarios = createScenarios(
    users.map(({ userId }) => userId),
    documentCount,
    seed,
  );
  let killedProcesses = 0;
  const ledgers: DocumentLedger[] = [];
  const stopAt = Date.now() + durationMs;
  await limit.map(scenarios, async (scenario, index) => {
    if (Date.now() > stopAt) return;
    const ledger = await playScenario(
      team,
      network,
      scenario,
      `Document ${index + 1}`,
      leavers.get(index),
    );
    const cycleIndex = ledgers.length % faultCycleLength;
    ledgers.push(ledger);
    // A short outage can fall between two mails, so the first one lasts until it has been met.
    mailSink.status.isDown = cycleIndex < faultCycleLength / 2 || !mailSink.hasGivenEachRefusal();
    if (cycleIndex === faultCycleLength - 1 && (await pool.replaceWorker())) killedProcesses++;
  });

  await pool.stop();
  mailSink.status.isDown = false;
  await runRecovery(parts, recordPush);

  const mails = mailSink.mails.filter(
    (mail, _, all) => mail === all.find(({ messageId }) => messageId === mail.messageId),
  );
  const evidence: RunEvidence = {
    store: await readStoreSnapshot(parts.db),
    ledgers,
    mails,
    pushes,
    log: await readFile(WORKER_LOG_PATH, 'utf8'),
  };
  return {
    evidence,
    faultCounts: {
      ...network.faultCounts,
      killedProcesses,
      ...mailSink.faultCounts,
    },
    serverErrorCount: network.getServerErrorCount(),
    repeatedMailCount: mailSink.mails.length - mails.length,
  };
}

/** Runs the schedule after every lease, hold and delay has ended. The second run sends what the first raises. */
async function runRecovery(
  parts: ServerParts,
  recordPush: (push: SentPush) => Promise<void>,
): Promise<void> {
  const now = () => parts.clock.now() + 2 * HOUR_MS;
  const laterParts: ServerParts = {
    ...parts,
    clock: { now },
    pushGateway: {
      send: (userId, title, body) => recordPush({ userId, title, body, sentAt: now() }),
    },
  };
  await runScheduledJobs(laterParts);
  await runScheduledJobs(laterParts);
}
