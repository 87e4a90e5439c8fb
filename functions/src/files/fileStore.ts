import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { hashBytes } from './hashBytes';
import { reserveStorage } from './storageQuota';
import { HOUR_MS } from '../../../core/durations';
import { assertThat } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import type { FileCheck, FileInfo, StoredFile } from '../../../core/schemas/file';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** The document that a file is stored for. */
export type FileParent = Pick<DocumentState, 'id' | 'workspaceId'>;

/** Stays below Firestore's limit of 1 MiB per record. */
const CHUNK_BYTES = 900 * 1024;
/** The client holds several copies of each chunk that is in flight. */
const CONCURRENT_CHUNK_WRITES = 4;
/** Longer than any request can run, so that an upload in progress is never deleted as an orphan. */
const UNATTACHED_FILE_LIFETIME_MS = HOUR_MS;
/** The `sweepAt` of a file whose chunks are being deleted. It can no longer be attached. */
export const DELETION_STARTED = 0;

function getChunkId(fileId: string, index: number): string {
  return `${fileId}_${index}`;
}

/** Empty for a missing or malformed chunk, which the hash check then exposes. */
export function getChunkBytes(chunk: DocumentSnapshot): Uint8Array {
  const bytes: unknown = chunk.get('bytes');
  return bytes instanceof Uint8Array ? bytes : new Uint8Array();
}

export function listChunkIds(fileId: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkId(fileId, index));
}

function countChunks(byteCount: number): number {
  return Math.ceil(byteCount / CHUNK_BYTES);
}

export function listChunkReferences(
  db: Firestore,
  { fileId, byteCount }: Pick<FileInfo, 'fileId' | 'byteCount'>,
): DocumentReference[] {
  return listChunkIds(fileId, countChunks(byteCount)).map((id) =>
    db.collection('fileChunks').doc(id),
  );
}

/** Stores `bytes` under a new id. The schedule deletes the file unless a commit calls `retainFile`. */
export async function writeFile(
  parts: ServerParts,
  parent: FileParent,
  bytes: Buffer,
): Promise<Pick<FileInfo, 'fileId' | 'sha256' | 'byteCount'>> {
  const { db } = parts;
  const byteCount = bytes.length;
  // The header comes first, so that an interrupted upload leaves no chunk without one.
  const fileId = await createHeader(parts, parent, byteCount);
  const chunkUpdateTimes = await pLimit(CONCURRENT_CHUNK_WRITES).map(
    listChunkReferences(db, { fileId, byteCount }),
    async (reference, index) => {
      const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      return (await reference.set({ id: reference.id, fileId, bytes: chunk })).writeTime.valueOf();
    },
  );
  const lastCheck: FileCheck = { sha256: hashBytes(bytes), chunkUpdateTimes };
  await db.collection('files').doc(fileId).update({ lastCheck });
  return { fileId, sha256: lastCheck.sha256, byteCount };
}

/** Commits a new file's header together with its charge against the quota, and returns its id. */
async function createHeader(
  parts: ServerParts,
  parent: FileParent,
  byteCount: number,
): Promise<string> {
  const { id } = parts.db.collection('files').doc();
  await runUnitOfWork(parts, async (context) => {
    // The SDK repeats a commit whose reply was lost, and the repeat then looks like a conflict.
    if (await context.store.get('files', id)) return;
    context.store.save('files', {
      id,
      documentId: parent.id,
      chunkCount: countChunks(byteCount),
      sweepAt: parts.clock.now() + UNATTACHED_FILE_LIFETIME_MS,
      charge: await reserveStorage(context, parent.workspaceId, byteCount),
    });
  });
  return id;
}

/** The size of a file whose header does not state it. Every chunk but the last is full. */
export async function measureStoredFile(
  { db }: ServerParts,
  { id, chunkCount }: StoredFile,
): Promise<number> {
  const lastIndex = chunkCount - 1;
  const lastChunk = await db.collection('fileChunks').doc(getChunkId(id, lastIndex)).get();
  return lastIndex * CHUNK_BYTES + getChunkBytes(lastChunk).length;
}

/** The bytes as they are stored now. */
export async function readFile({ db }: ServerParts, file: FileInfo): Promise<Buffer> {
  const chunks = await Promise.all(
    listChunkReferences(db, file).map((reference) => reference.get()),
  );
  return Buffer.concat(chunks.map(getChunkBytes));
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
