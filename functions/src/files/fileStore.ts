import type { DocumentReference, Firestore, WriteBatch } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { hashBytes } from './hashBytes';
import { HOUR_MS } from '../../../core/durations';
import { assertThat } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import type { FileCheck, FileInfo, StoredFile } from '../../../core/schemas/file';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';

/** Stays below Firestore's limit of 1 MiB per record. */
const CHUNK_BYTES = 900 * 1024;
/** The client holds several copies of each chunk that is in flight. */
const CONCURRENT_CHUNK_WRITES = 4;
/** Longer than any request can run, so that an upload in progress is never deleted as an orphan. */
const UNATTACHED_FILE_LIFETIME_MS = HOUR_MS;
/** The `sweepAt` of a file whose chunks are being deleted. It can no longer be attached. */
export const DELETION_STARTED = 0;

export function listChunkIds(fileId: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${fileId}_${index}`);
}

function countChunks(byteCount: number): number {
  return Math.ceil(byteCount / CHUNK_BYTES);
}

export function listChunkReferences(
  db: Firestore,
  { fileId, byteCount }: FileInfo,
): DocumentReference[] {
  return listChunkIds(fileId, countChunks(byteCount)).map((id) =>
    db.collection('fileChunks').doc(id),
  );
}

/** Resolves to the update time of the batch's first write. */
async function commitChunk(batch: WriteBatch): Promise<string | null> {
  const [result] = await batch.commit();
  return result?.writeTime.valueOf() ?? null;
}

/** Stores `bytes` under a new id. The schedule deletes the file unless a commit calls `retainFile`. */
export async function writeFile(
  { db, clock }: ServerParts,
  documentId: string,
  bytes: Buffer,
): Promise<Pick<FileInfo, 'fileId' | 'sha256' | 'byteCount'>> {
  const reference = db.collection('files').doc();
  const fileId = reference.id;
  const chunkCount = countChunks(bytes.length);
  const header: StoredFile = {
    id: fileId,
    documentId,
    chunkCount,
    sweepAt: clock.now() + UNATTACHED_FILE_LIFETIME_MS,
  };

  const [firstBatch = db.batch(), ...laterBatches] = listChunkIds(fileId, chunkCount).map(
    (id, index) => {
      const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      return db.batch().set(db.collection('fileChunks').doc(id), { id, fileId, bytes: chunk });
    },
  );
  // The header comes first, so that an interrupted upload leaves no chunk without one.
  const chunkUpdateTimes = [
    await commitChunk(firstBatch.set(reference, header)),
    ...(await pLimit(CONCURRENT_CHUNK_WRITES).map(laterBatches, commitChunk)),
  ];
  const sha256 = hashBytes(bytes);
  await reference.update({ lastCheck: { sha256, chunkUpdateTimes } satisfies FileCheck });
  return { fileId, sha256, byteCount: bytes.length };
}

/** The bytes as they are stored now. A missing chunk is left out, which the hash check then exposes. */
export async function readFile({ db }: ServerParts, file: FileInfo): Promise<Buffer> {
  const chunks = await Promise.all(
    listChunkReferences(db, file).map((reference) => reference.get()),
  );
  const contents = chunks.map((chunk): unknown => chunk.get('bytes'));
  return Buffer.concat(contents.filter((bytes) => bytes instanceof Uint8Array));
}

/** Keeps the file for good, as part of the commit that attaches it. */
export async function retainFile({ store }: StoreContext, fileId: string): Promise<void> {
  const header = await store.get('files', fileId);
  assertThat(header && header.sweepAt !== DELETION_STARTED, 'not_found');
  store.save('files', { ...header, sweepAt: null });
}

/** Schedules the deletion of the document's file, as part of the commit that detaches it. A sent file stays. */
export async function releaseUnsentFile(
  { store, clock }: StoreContext,
  { file, sentFile }: DocumentState,
): Promise<void> {
  if (!file || file.fileId === sentFile?.fileId) return;
  const header = await store.get('files', file.fileId);
  if (header) store.save('files', { ...header, sweepAt: clock.now() });
}
