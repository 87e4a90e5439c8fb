import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';

import { toAdminQuery } from './toAdminQuery';
import type { CollectionName, RecordOf } from '../../../core/collections';
import type { QuerySpec } from '../../../core/queries/querySpec';

export type RecordKey = [collection: CollectionName, id: string];

/**
 * Optimistic concurrency over Firestore. Writes are staged and committed atomically, and a write to
 * a record that was read fails if that record has changed since. Unlike a transaction it takes no
 * locks, so concurrent signers of one document do not wait for lock timeouts.
 */
export class UnitOfWork {
  /** The records that `get` was asked for, which a retry can prefetch. */
  readonly requestedKeys: RecordKey[] = [];
  private readonly db: Firestore;
  private readonly batch: WriteBatch;
  /** The update time of each record at its first read, by path; null if it did not exist. */
  private readonly readVersions = new Map<string, Timestamp | null>();
  private readonly prefetched = new Map<string, DocumentSnapshot>();
  private readonly afterCommitTasks: (() => Promise<void>)[] = [];
  private hasWrites = false;

  constructor(db: Firestore) {
    this.db = db;
    this.batch = db.batch();
  }

  createId(collection: CollectionName): string {
    return this.db.collection(collection).doc().id;
  }

  /** Reads several records in one round trip. The next `get` of each one returns that version. */
  async prefetch(keys: RecordKey[]): Promise<void> {
    const references = keys
      .map((key) => this.getReference(...key))
      .filter(({ path }) => !this.prefetched.has(path));
    if (references.length === 0) return;
    const snapshots = await this.db.getAll(...references);
    for (const snapshot of snapshots) this.prefetched.set(snapshot.ref.path, snapshot);
  }

  /** Makes each later `get` read the current version. */
  discardPrefetched(): void {
    this.prefetched.clear();
  }

  async get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    this.requestedKeys.push([collection, id]);
    const { path } = this.getReference(collection, id);
    const snapshot = this.prefetched.get(path);
    this.prefetched.delete(path);
    const [record] = snapshot
      ? this.trackReads<RecordOf<Name>>([snapshot])
      : await this.getMany(collection, [id]);
    return record ?? null;
  }

  /** The records that exist, in the order of `ids`. */
  async getMany<Name extends CollectionName>(
    collection: Name,
    ids: string[],
  ): Promise<RecordOf<Name>[]> {
    if (ids.length === 0) return [];
    return this.trackReads(
      await this.db.getAll(...ids.map((id) => this.getReference(collection, id))),
    );
  }

  async list<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    limit: number,
  ): Promise<RecordOf<Name>[]> {
    return this.trackReads((await toAdminQuery(this.db, spec).limit(limit).get()).docs);
  }

  async count(spec: QuerySpec): Promise<number> {
    return (await toAdminQuery(this.db, spec).count().get()).data().count;
  }

  /** `deleteAt` sets the field of the collection's TTL policy. TTL deletion lags by up to a day. */
  save<Name extends CollectionName>(
    collection: Name,
    record: RecordOf<Name>,
    options?: { deleteAt: number },
  ): void {
    const reference = this.getReference(collection, record.id);
    const fields: object = options ? { ...record, deleteAt: new Date(options.deleteAt) } : record;
    const lastUpdateTime = this.readVersions.get(reference.path);
    if (lastUpdateTime) this.batch.update(reference, fields, { lastUpdateTime });
    else if (lastUpdateTime === null) this.batch.create(reference, fields);
    else this.batch.set(reference, fields);
    this.hasWrites = true;
  }

  delete(collection: CollectionName, id: string): void {
    const reference = this.getReference(collection, id);
    const lastUpdateTime = this.readVersions.get(reference.path);
    this.batch.delete(reference, lastUpdateTime ? { lastUpdateTime } : undefined);
    this.hasWrites = true;
  }

  /** Makes the commit fail if the record has been deleted. The write changes nothing and wakes no listener. */
  requireExists(collection: CollectionName, id: string): void {
    this.batch.update(this.getReference(collection, id), { id });
  }

  /** Defers `task` until the commit has succeeded. The call waits for it, and a repeated call skips it. */
  runAfterCommit(task: () => Promise<void>): void {
    this.afterCommitTasks.push(task);
  }

  async runDeferredTasks(): Promise<void> {
    for (const task of this.afterCommitTasks) await task();
  }

  async commit(): Promise<void> {
    if (this.hasWrites) await this.batch.commit();
  }

  private getReference(collection: CollectionName, id: string): DocumentReference {
    return this.db.collection(collection).doc(id);
  }

  private trackReads<Data>(snapshots: DocumentSnapshot[]): Data[] {
    for (const { ref, updateTime } of snapshots) {
      if (!this.readVersions.has(ref.path)) this.readVersions.set(ref.path, updateTime ?? null);
    }
    return snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => snapshot.data() as Data);
  }
}
