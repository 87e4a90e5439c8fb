import { listChunkIds } from './fileStore';
import { querySweepableFiles } from '../../../core/queries/files';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Deletes the files that were never attached, were replaced before a Send, or belonged to a deleted draft. */
export function sweepFiles(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, querySweepableFiles({ now: parts.clock.now() }), ({ id }) =>
    runUnitOfWork(parts, async ({ store }) => {
      const header = await store.get('files', id);
      if (!header || header.sweepAt === null) return;
      for (const chunkId of listChunkIds(id, header.chunkCount))
        store.delete('fileChunks', chunkId);
      store.delete('files', id);
    }),
  );
}
