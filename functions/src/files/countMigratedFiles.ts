import { measureStoredFile } from './fileStore';
import { addUsage, loadQuotas } from './storageQuota';
import { queryDocumentFiles, queryUncountedDocuments } from '../../../core/queries/files';
import type { StoredFile } from '../../../core/schemas/file';
import type { ServerParts } from '../server/parts';
import { fetchAllRecords } from '../store/fetchAllRecords';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Adds the files that format version 1 stored to `storageUsage`, whether or not they fit the quota. */
export function countMigratedFiles(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryUncountedDocuments(), async ({ id, workspaceId }) => {
    for (const file of await fetchAllRecords(parts, queryDocumentFiles({ documentId: id })))
      await countFile(parts, workspaceId, file);
    await parts.db.collection('uncountedDocuments').doc(id).delete();
  });
}

async function countFile(parts: ServerParts, workspaceId: string, file: StoredFile): Promise<void> {
  const byteCount = await measureStoredFile(parts, file);
  await runUnitOfWork(parts, async (context) => {
    const header = await context.store.get('files', file.id);
    if (!header || header.charge) return;
    const { usageIds } = await loadQuotas(context, workspaceId);
    await addUsage(context, usageIds, byteCount);
    context.store.save('files', { ...header, charge: { byteCount, usageIds } });
  });
}
