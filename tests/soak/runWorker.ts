import { setTimeout as delay } from 'node:timers/promises';

import { sendMessage } from 'execa';

import { createSoakParts, type SoakConfig } from './soakParts';
import { SECOND_MS } from '../../core/durations';
import { serveFunctions } from '../../dev/server/serveFunctions';
import { createFunctions } from '../../functions/src/createFunctions';

// One function process. Every worker handles every trigger event, and all start the schedule at the
// same instants, so triggers repeat and the schedule overlaps itself.

const SCHEDULE_INTERVAL_MS = 2 * SECOND_MS;

const config = JSON.parse(process.argv[2] ?? '') as SoakConfig;
const { functionsUrl, db, parts } = await serveFunctions(
  createSoakParts(config, (push) => sendMessage({ push })),
);

// Like the platform, this process prints whatever a function throws.
const { dispatchOutbox, runSchedule } = createFunctions(() => parts);
type TriggerEvent = Parameters<typeof dispatchOutbox.run>[0];
db.collection('outbox').onSnapshot((snapshot) => {
  for (const { type, doc } of snapshot.docChanges()) {
    if (type === 'added')
      Promise.resolve(dispatchOutbox.run({ data: doc } as TriggerEvent)).catch(console.error);
  }
});

process.on('disconnect', () => process.exit());
await sendMessage({ functionsUrl });
for (;;) {
  await delay(SCHEDULE_INTERVAL_MS - (Date.now() % SCHEDULE_INTERVAL_MS));
  const scheduleTime = new Date().toISOString();
  await Promise.resolve(runSchedule.run({ scheduleTime })).catch(console.error);
}
