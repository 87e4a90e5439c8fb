import {
  and,
  collection,
  doc,
  type FirestoreError,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  type Query,
  runTransaction,
  type Transaction,
  where,
} from 'firebase/firestore';

import { getBackend, waitForIdToken } from './backend';
import { createConnectionError } from './networkService';
import type { CollectionName, RecordOf } from '../../core/collections';
import { AppError } from '../../core/errors';
import { upgradeRecord } from '../../core/format/upgradeRecord';
import type { QuerySpec } from '../../core/queries/querySpec';

const CONNECTION_ERROR_CODES: FirestoreError['code'][] = ['unavailable', 'deadline-exceeded'];

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

export function toClientQuery(spec: QuerySpec): Query {
  const filters = spec.filters.map((filter) => where(...filter));
  const alternatives = spec.anyOf ? [or(...spec.anyOf.map((filter) => where(...filter)))] : [];
  const order = spec.orderBy ? [orderBy(...spec.orderBy)] : [];
  return query(
    collection(getBackend().db, spec.collection),
    and(...filters, ...alternatives),
    ...order,
  );
}

/** The rules give the same answer for a missing record and a hidden one. */
export function toRecordError(error: FirestoreError): Error {
  if (error.code === 'permission-denied')
    return new AppError('not_found', 'Firestore refused the request with `permission-denied`');
  return CONNECTION_ERROR_CODES.includes(error.code) ? createConnectionError() : error;
}

function rethrowRecordError(error: FirestoreError): never {
  throw toRecordError(error);
}

/** Reports only what the server has confirmed. `onData` receives null for a record that does not exist. */
export function subscribeToRecord<Data>(
  path: string,
  { onData, onError }: Observer<Data | null>,
): () => void {
  let hasServerSnapshot = false;
  return onSnapshot(
    doc(getBackend().db, path),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) {
        hasServerSnapshot = true;
        onData((snapshot.data() as Data | undefined) ?? null);
      } else if (hasServerSnapshot || !snapshot.exists())
        onError(new AppError('connection_needed', 'The record snapshot has `fromCache` set'));
    },
    (error) => onError(toRecordError(error)),
  );
}

export async function fetchRecord<Name extends CollectionName>(
  name: Name,
  id: string,
): Promise<RecordOf<Name> | null> {
  const snapshot = await getDocFromServer(doc(getBackend().db, name, id)).catch(rethrowRecordError);
  return snapshot.exists() ? upgradeRecord(name, snapshot.data()) : null;
}

export async function fetchRecords<Name extends CollectionName>(
  spec: QuerySpec<Name>,
): Promise<RecordOf<Name>[]> {
  const { docs } = await getDocsFromServer(toClientQuery(spec)).catch(rethrowRecordError);
  return docs.map((snapshot) => upgradeRecord(spec.collection, snapshot.data()));
}

/** Stops counting at `maxCount`. Up to 1,000, a count is billed as one read. */
export async function countRecords(spec: QuerySpec, maxCount: number): Promise<number> {
  const snapshot = await getCountFromServer(query(toClientQuery(spec), limit(maxCount))).catch(
    rethrowRecordError,
  );
  return snapshot.data().count;
}

export type RecordWrite =
  { type: 'set' | 'merge'; path: string; fields: object } | { type: 'delete'; path: string };

/**
 * Commits `writes` atomically, or fails. Without a connection, a plain write would hang in the SDK's
 * queue and be stored later. A transaction is a single request, which times out after 15 seconds.
 */
export async function commitWrites(writes: RecordWrite[]): Promise<void> {
  if (writes.length === 0) return;
  const { db } = getBackend();
  await waitForIdToken().catch(() => {
    throw createConnectionError();
  });

  async function stageWrites(transaction: Transaction): Promise<void> {
    for (const write of writes) {
      const reference = doc(db, write.path);
      if (write.type === 'delete') transaction.delete(reference);
      else transaction.set(reference, write.fields, { merge: write.type === 'merge' });
    }
  }
  await runTransaction(db, stageWrites, { maxAttempts: 1 }).catch(rethrowRecordError);
}

export function saveRecord(path: string, record: object): Promise<void> {
  return commitWrites([{ type: 'set', path, fields: record }]);
}

export function updateRecord(path: string, changes: object): Promise<void> {
  return commitWrites([{ type: 'merge', path, fields: changes }]);
}

export function deleteRecord(path: string): Promise<void> {
  return commitWrites([{ type: 'delete', path }]);
}
