import { type Firestore, Query } from 'firebase-admin/firestore';
import { vi } from 'vitest';

/** The billed document reads of `work`, on a server in this process. An empty query costs one read. */
export async function countReads(db: Firestore, work: () => Promise<unknown>): Promise<number> {
  const lookups = vi.spyOn(db, 'getAll');
  const queries = vi.spyOn(Query.prototype, 'get');
  try {
    await work();
    const querySizes = queries.mock.settledResults.map(({ value }) => Math.max(value.size, 1));
    return querySizes.reduce((sum, size) => sum + size, lookups.mock.calls.flat().length);
  } finally {
    lookups.mockRestore();
    queries.mockRestore();
  }
}
