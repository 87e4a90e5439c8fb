import { accountJobs } from './accounts';
import { delegationJobs } from './delegation';
import { documentJobs } from './documents';
import { fileJobs } from './files';
import { outboxJobs } from './outbox';
import type { ServerParts } from './server/parts';
import { workspaceJobs } from './workspaces';

/** Each job queries only what is due, and is safe to run concurrently with itself. */
const scheduledJobs: ((parts: ServerParts) => Promise<void>)[] = [
  ...accountJobs,
  ...delegationJobs,
  ...documentJobs,
  ...fileJobs,
  ...outboxJobs,
  ...workspaceJobs,
];

export async function runScheduledJobs(parts: ServerParts): Promise<void> {
  const results = await Promise.allSettled(scheduledJobs.map((runJob) => runJob(parts)));
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }) => reason as unknown);
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} scheduled jobs failed`);
}
