import { isDeepStrictEqual } from 'node:util';

import DataLoader from 'dataloader';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  WriteBatch,
} from 'firebase-admin/firestore';

import { toAdminQuery } from './toAdminQuery';
import type { CollectionName, RecordOf } from '../../../core/collections';
import { upgradeRecord } from '../../../core/format/upgradeRecord';
import type { QuerySpec } from '../../../core/queries/querySpec';

type StagedWrite = (batch: WriteBatch) => void;

/**
 * Optimistic concurrency over Firestore. Writes are staged and committed atomically, and a write to
 * a record that was read fails if that record has changed since. Unlike a transaction it takes no
 * locks, so concurrent signers of one document do not wait for lock timeouts.
 *
 * A record is looked up once, and concurrent look-ups share one request.
 */
export class UnitOfWork {
  /** After a conflict, `low` waits longer between attempts. */
  retryPriority: 'normal' | 'low' = 'normal';
  private readonly db: Firestore;
  /** Each record as it was at its first read, by path. */
  private readonly snapshots = new Map<string, DocumentSnapshot>();
  private readonly loader: DataLoader<string, DocumentSnapshot>;
  /** The last write that was staged for each path. */
  private readonly writes = new Map<string, StagedWrite>();
  private readonly afterCommitTasks: (() => Promise<void>)[] = [];

  constructor(db: Firestore) {
    this.db = db;
    this.loader = new DataLoader((paths) => db.getAll(...paths.map((path) => db.doc(path))));
  }

  createId(collection: CollectionName): string {
    return this.db.collection(collection).doc().id;
  }

  async get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    const [record] = await this.getMany(collection, [id]);
    return record ?? null;
  }

  /** The records that exist, in the order of `ids`. */
  async getMany<Name extends CollectionName>(
    collection: Name,
    ids: string[],
  ): Promise<RecordOf<Name>[]> {
    const paths = ids.map((id) => this.getReference(collection, id).path);
    // The loader's own cache would delay a hit until the request in progress has finished.
    const snapshots = paths.map(async (path) => this.snapshots.get(path) ?? this.loader.load(path));
    return this.trackReads(collection, await Promise.all(snapshots));
  }

  async list<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    limit: number,
  ): Promise<RecordOf<Name>[]> {
    const { docs } = await toAdminQuery(this.db, spec).limit(limit).get();
    return this.trackReads(spec.collection, docs);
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
    const snapshot = this.snapshots.get(reference.path);
    const lastUpdateTime = snapshot?.updateTime;
    this.writes.set(reference.path, (batch) => {
      if (!snapshot) batch.set(reference, fields);
      else if (!lastUpdateTime) batch.create(reference, fields);
      else batch.update(reference, pickChangedFields(snapshot, fields), { lastUpdateTime });
    });
  }

  delete(collection: CollectionName, id: string): void {
    const reference = this.getReference(collection, id);
    const lastUpdateTime = this.snapshots.get(reference.path)?.updateTime;
    this.writes.set(reference.path, (batch) =>
      batch.delete(reference, lastUpdateTime && { lastUpdateTime }),
    );
  }

  /**
   * Makes the commit fail if a record that was read, but is not written, has changed since.
   * Firestore keeps the update time when a write changes no field, so this check triggers no
   * listener, and two commits that require the same record do not conflict.
   */
  requireUnchanged(collection: CollectionName, id: string): void {
    const reference = this.getReference(collection, id);
    const snapshot = this.snapshots.get(reference.path);
    if (!snapshot) throw new Error(`requireUnchanged needs a prior read of ${reference.path}`);
    if (this.writes.has(reference.path)) return;

    const lastUpdateTime = snapshot.updateTime;
    this.writes.set(reference.path, (batch) => {
      if (lastUpdateTime) batch.update(reference, { id }, { lastUpdateTime });
      else batch.delete(reference, { exists: false });
    });
  }

  findWrittenPath(collection: CollectionName): string | undefined {
    return [...this.writes.keys()].find((path) => path.startsWith(`${collection}/`));
  }

  /** Defers `task` until the commit has succeeded. The call waits for it, and a repeated call skips it. */
  runAfterCommit(task: () => Promise<void>): void {
    this.afterCommitTasks.push(task);
  }

  async runDeferredTasks(): Promise<void> {
    for (const task of this.afterCommitTasks) await task();
  }

  async commit(): Promise<void> {
    if (this.writes.size === 0) return;
    const batch = this.db.batch();
    for (const addWrite of this.writes.values()) addWrite(batch);
    await batch.commit();
  }

  private getReference(collection: CollectionName, id: string): DocumentReference {
    return this.db.collection(collection).doc(id);
  }

  private trackReads<Name extends CollectionName>(
    collection: Name,
    snapshots: DocumentSnapshot[],
  ): RecordOf<Name>[] {
    for (const snapshot of snapshots) {
      if (!this.snapshots.has(snapshot.ref.path)) this.snapshots.set(snapshot.ref.path, snapshot);
    }
    return snapshots
      .flatMap((snapshot) => snapshot.data() ?? [])
      .map((stored) => upgradeRecord(collection, stored));
  }
}

/** The top-level fields that differ from `snapshot`, and `id`, because an update cannot be empty. */
function pickChangedFields(snapshot: DocumentSnapshot, fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => name === 'id' || !isDeepStrictEqual(value, snapshot.get(name)),
    ),
  );
}
