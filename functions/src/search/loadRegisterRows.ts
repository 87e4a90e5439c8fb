import { canOpenRow, getSignedAt, listSignedParticipants } from '../../../core/engine/selectors';
import type { DocumentRow } from '../../../core/schemas/document';
import type { Step } from '../../../core/schemas/route';
import type { PersonLabel } from '../../../core/schemas/user';
import type { CallerContext } from '../server/context';

/** Bounds the number of routes that are in memory at once. */
const STATES_PER_READ = 500;

export interface RegisterRow extends DocumentRow {
  folderPath: string | null;
  /** Who has signed in the current round. Empty if the caller may not open the document. */
  signers: PersonLabel[];
}

/** Paths such as "Suppliers / 2026", by folder id. Reads only these folders and their ancestors. */
async function loadFolderPaths(
  context: CallerContext,
  folderIds: (string | null)[],
): Promise<Map<string | null, string>> {
  const uniqueIds = [...new Set(folderIds)].filter((id) => id !== null);
  if (uniqueIds.length === 0) return new Map();

  const folders = await context.store.getMany('folders', uniqueIds);
  const parentIds = folders.map(({ parentId }) => parentId);
  const parentPaths = await loadFolderPaths(context, parentIds);
  return new Map(
    folders.map(({ id, parentId, name }) => {
      const parentPath = parentPaths.get(parentId);
      return [id, parentPath ? `${parentPath} / ${name}` : name];
    }),
  );
}

/** The steps of each document, by its id, without the rest of its state. */
async function loadRoutes(
  { db }: CallerContext,
  rows: DocumentRow[],
): Promise<Map<string, Step[] | undefined>> {
  const references = rows.map(({ id }) => db.collection('documentStates').doc(id));
  const snapshots = await db.getAll(...references, { fieldMask: ['steps'] });
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.get('steps')]));
}

export async function loadRegisterRows(
  context: CallerContext,
  rows: DocumentRow[],
): Promise<RegisterRow[]> {
  const folderIds = rows.map(({ folderId }) => folderId);
  const folderPaths = await loadFolderPaths(context, folderIds);

  const registerRows: RegisterRow[] = [];
  for (let start = 0; start < rows.length; start += STATES_PER_READ) {
    const chunk = rows.slice(start, start + STATES_PER_READ);
    const routes = await loadRoutes(context, chunk);
    for (const row of chunk) {
      const route = { status: row.status, steps: routes.get(row.id) ?? [] };
      registerRows.push({
        ...row,
        folderPath: folderPaths.get(row.folderId) ?? null,
        // A row that awaits its migration has no date signed.
        signedAt: row.signedAt ?? getSignedAt(route),
        signers: canOpenRow(row, context.caller.id) ? listSignedParticipants(route) : [],
      });
    }
  }
  return registerRows;
}
