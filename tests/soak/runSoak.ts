import { parseArgs } from 'node:util';

import pTimeout from 'p-timeout';
import { z } from 'zod';

import { auditRun } from './auditRun';
import { performSoak, WORKER_LOG_PATH } from './performSoak';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { runCommand } from '../../dev/stack/runCommand';
import { ensureStack, selectTestPorts } from '../support/testStack';

// Usage: npm run soak [-- --documents 1000 --seed 1 --minutes 5 --plant-fault]
// With --minutes, the run starts no document after that time, and audits those that it has played.

const USER_COUNT = 50;
const FAULT_CYCLE_LENGTH = 20;
/** Below the hour for which an ID token is valid. */
const RUN_TIMEOUT_MS = 45 * MINUTE_MS;
const MAX_PRINTED_PROBLEMS = 20;

runCommand(async (registerCleanup) => {
  const { values: flags } = parseArgs({
    options: {
      documents: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
      minutes: { type: 'string' },
      'plant-fault': { type: 'boolean' },
    },
  });
  const countSchema = z.coerce.number().int().positive();
  const options = {
    userCount: USER_COUNT,
    faultCycleLength: FAULT_CYCLE_LENGTH,
    documentCount: countSchema.parse(flags.documents),
    seed: countSchema.parse(flags.seed),
    durationMs: flags.minutes ? countSchema.parse(flags.minutes) * MINUTE_MS : undefined,
    hasPlantedFault: flags['plant-fault'],
  };

  selectTestPorts();
  await ensureStack(registerCleanup);
  console.log(`Running ${options.documentCount} documents; the server's log is ${WORKER_LOG_PATH}`);
  const startedAt = Date.now();
  const { evidence, faultCounts, serverErrorCount, repeatedMailCount } = await pTimeout(
    performSoak(options, registerCleanup),
    {
      milliseconds: RUN_TIMEOUT_MS,
    },
  );

  const problems = auditRun(evidence);
  for (const problem of problems.slice(0, MAX_PRINTED_PROBLEMS)) console.log(problem);
  const { store, ledgers, mails } = evidence;
  const countEvents = (name: string) =>
    store.auditEvents.filter(({ action }) => action === name).length;
  const figures = {
    people: store.users.length,
    documents: ledgers.length,
    actions: ledgers.flatMap(({ actions }) => actions).length,
    signatures: store.signatures.length,
    delegations: countEvents('delegated'),
    'deadline changes': countEvents('deadline_changed'),
    transfers: countEvents('transferred'),
    notices: store.notices.length,
    mails: mails.length,
    'processes killed': faultCounts.killedProcesses,
    'replies dropped': faultCounts.droppedReplies,
    'uploads broken': faultCounts.brokenUploads,
    'costly PDFs refused': faultCounts.costlyPdfs,
    'SMTP outage replies': faultCounts.outageReplies,
    'refusals of the sender': faultCounts.senderRefusals,
    'mails repeated under one Message-ID': repeatedMailCount,
    'server errors retried': serverErrorCount,
    problems: problems.length,
    seconds: Math.round((Date.now() - startedAt) / SECOND_MS),
  };
  const summary = Object.entries(figures).map(([name, value]) => `${value} ${name}`);
  console.log(`Soak ${problems.length === 0 ? 'passed' : 'FAILED'}: ${summary.join(', ')}`);
  if (problems.length > 0) process.exitCode = 1;
});
