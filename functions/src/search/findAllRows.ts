import { findEntries, loadRows } from './findEntries';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { DocumentRow } from '../../../core/schemas/document';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { isWorkspaceMigrating } from '../documents/getMigrationStatus';
import type { CallerContext } from '../server/context';

/** Projections of an earlier format version lack today's terms and the date signed, and a file cannot say so. */
export async function requireMigratedWorkspace(
  context: CallerContext,
  workspaceId: string,
): Promise<void> {
  assertThat(
    !(await isWorkspaceMigrating(context, workspaceId)),
    'migration_in_progress',
    `Workspace ${workspaceId} has documents of an earlier format version`,
  );
}

/** Every match of `criteria`, for an export. */
export async function findAllRows(
  context: CallerContext,
  criteria: SearchCriteria,
): Promise<DocumentRow[]> {
  const limit = LIMITS.registerRows;
  const entries = await findEntries(context, { ...criteria, cursor: null }, limit + 1);
  assertThat(
    entries.length <= limit,
    'register_too_large',
    `More than ${limit} documents match in workspace ${criteria.workspaceId}`,
  );
  return loadRows(context, entries);
}
