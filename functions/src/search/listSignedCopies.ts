import { findAllRows, requireMigratedWorkspace } from './findAllRows';
import { canOpenRow } from '../../../core/engine/selectors';
import type { DocumentRow } from '../../../core/schemas/document';
import type { CallHandler } from '../server/context';
import { requireMembership } from '../workspaces/memberships';

/** A coordinator can still be pending after the last signature. */
function hasSignedCopy(row: DocumentRow): row is DocumentRow & { signedAt: number } {
  return row.signedAt !== null && row.pendingIds.length === 0;
}

export const listSignedCopies: CallHandler<'listSignedCopies'> = async (context) => {
  const { input, caller } = context;
  await requireMembership(context, input.workspaceId);
  await requireMigratedWorkspace(context, input.workspaceId);

  const rows = await findAllRows(context, input);
  const signedRows = rows.filter(hasSignedCopy);
  const accessibleRows = signedRows.filter((row) => canOpenRow(row, caller.id));
  return {
    documents: accessibleRows.map(({ id, title, signedAt }) => ({ id, title, signedAt })),
    unsignedCount: rows.length - signedRows.length,
    inaccessibleCount: signedRows.length - accessibleRows.length,
  };
};
