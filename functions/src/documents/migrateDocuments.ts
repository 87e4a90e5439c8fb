import pLimit from 'p-limit';

import { storeState } from './storeTransition';
import { queryOutdatedStates } from '../../../core/queries/format';
import { FORMAT_VERSION } from '../../../core/schemas/document';
import { logFailure } from '../logging/logFailure';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';
import { toAdminQuery } from '../store/toAdminQuery';

/** Few enough to end before the schedule's next run, which would take the same documents. */
const DOCUMENTS_PER_RUN = 2000;
const CONCURRENCY = 16;

/**
 * Rewrites documents of an earlier format version, with all of their projections. The query is
 * the job's only progress record, so it resumes after a crash and also finds restored documents.
 */
export async function migrateDocuments(parts: ServerParts): Promise<void> {
  const query = toAdminQuery(parts.db, queryOutdatedStates()).select().limit(DOCUMENTS_PER_RUN);
  await pLimit(CONCURRENCY).map((await query.get()).docs, ({ id }) =>
    migrateDocument(parts, id).catch((error: unknown) => {
      logFailure(`Migration of document ${id} failed; the next run repeats it`, { error });
    }),
  );
}

export function migrateDocument(parts: ServerParts, documentId: string): Promise<void> {
  return runUnitOfWork(parts, async (context) => {
    const state = await context.store.get('documentStates', documentId);
    if (state && state.formatVersion < FORMAT_VERSION) storeState(context, state, state);
  });
}
