import { listChunkIds, DELETION_STARTED } from './fileStore';
import { addUsage } from './storageQuota';
import { queryOrphanedFiles } from '../../../core/queries/files';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Deletes the files that were never attached, were replaced before a Send, or belonged to a deleted draft. */
export function deleteOrphanedFiles(parts: ServerParts): Promise<void> {
  const { db, clock } = parts;
  return forEachRecord(
    parts,
    queryOrphanedFiles({ now: clock.now() }),
    async ({ id, chunkCount }) => {
      if (!(await claimFile(parts, id))) return;
      // Deleted records count towards the 10 MiB of a commit, so each chunk is deleted on its own.
      await Promise.all(
        listChunkIds(id, chunkCount).map((chunkId) =>
          db.collection('fileChunks').doc(chunkId).delete(),
        ),
      );
      await deleteHeader(parts, id);
    },
  );
}

/** False if the file has been attached or deleted since the query. */
function claimFile(parts: ServerParts, fileId: string): Promise<boolean> {
  return runUnitOfWork(parts, async ({ store }) => {
    const header = await store.get('files', fileId);
    if (!header || header.sweepAt === null) return false;
    store.save('files', { ...header, sweepAt: DELETION_STARTED });
    return true;
  });
}

function deleteHeader(parts: ServerParts, fileId: string): Promise<void> {
  return runUnitOfWork(parts, async (context) => {
    const charge = (await context.store.get('files', fileId))?.charge;
    if (charge) await addUsage(context, charge.usageIds, -charge.byteCount);
    context.store.delete('files', fileId);
  });
}
