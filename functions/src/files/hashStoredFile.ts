import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import { getChunkBytes, listChunkReferences } from './fileStore';
import type { FileCheck, FileInfo } from '../../../core/schemas/file';
import type { ServerParts } from '../server/parts';

/**
 * The SHA-256 of the bytes that are stored now. Only Firestore sets an update time, so the last hash
 * holds while every chunk keeps its own. A restore from a backup changes them, and costs one new hash.
 */
export async function hashStoredFile({ db }: ServerParts, file: FileInfo): Promise<string> {
  const headerReference = db.collection('files').doc(file.fileId);
  const chunkReferences = listChunkReferences(db, file);
  // The field mask leaves out the chunks' bytes.
  const [header, ...chunks] = await db.getAll(headerReference, ...chunkReferences, {
    fieldMask: ['lastCheck'],
  });
  const lastCheck = header?.get('lastCheck') as FileCheck | undefined;
  if (lastCheck && isDeepStrictEqual(lastCheck.chunkUpdateTimes, chunks.map(formatUpdateTime)))
    return lastCheck.sha256;

  const check = await hashChunks(chunkReferences);
  if (header?.exists) await headerReference.update({ lastCheck: check });
  return check.sha256;
}

/** Holds one chunk in memory at a time. */
async function hashChunks(references: DocumentReference[]): Promise<FileCheck> {
  const hash = createHash('sha256');
  const chunkUpdateTimes: FileCheck['chunkUpdateTimes'] = [];
  for (const reference of references) {
    const chunk = await reference.get();
    hash.update(getChunkBytes(chunk));
    chunkUpdateTimes.push(formatUpdateTime(chunk));
  }
  return { sha256: hash.digest('hex'), chunkUpdateTimes };
}

function formatUpdateTime({ updateTime }: DocumentSnapshot): string | null {
  return updateTime?.valueOf() ?? null;
}
