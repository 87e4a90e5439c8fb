import { type Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import { type MockInstance, vi } from 'vitest';

function sumResults<Result>(
  spy: MockInstance<(...parameters: never[]) => Promise<Result>>,
  getCost: (result: Result) => number,
): number {
  return spy.mock.settledResults.reduce(
    (sum, { type, value }) => sum + (type === 'fulfilled' ? getCost(value) : 0),
    0,
  );
}

/**
 * The billed operations of `work`, on a server in this process. An empty query costs one read, and
 * a count costs one for each 1,000 records.
 */
export async function countOperations<Result>(db: Firestore, work: () => Promise<Result>) {
  const lookups = vi.spyOn(db, 'getAll');
  const queries = vi.spyOn(Query.prototype, 'get');
  // The Admin SDK exports AggregateQuery only as a type.
  const countQuery = db.collection('documents').count();
  const counts = vi.spyOn(Object.getPrototypeOf(countQuery) as typeof countQuery, 'get');
  const commits = vi.spyOn(WriteBatch.prototype, 'commit');
  try {
    const result = await work();
    return {
      result,
      readCount:
        sumResults(lookups, ({ length }) => length) +
        sumResults(queries, ({ size }) => size || 1) +
        sumResults(counts, (snapshot) => Math.ceil(snapshot.data().count / 1000) || 1),
      writeCount: sumResults(commits, ({ length }) => length),
    };
  } finally {
    for (const spy of [lookups, queries, counts, commits]) spy.mockRestore();
  }
}

export async function countReads(db: Firestore, work: () => Promise<unknown>): Promise<number> {
  return (await countOperations(db, work)).readCount;
}
