import pLimit from 'p-limit';

import { toAdminQuery } from './toAdminQuery';
import type { CollectionName, RecordOf } from '../../../core/collections';
import { upgradeRecord } from '../../../core/format/upgradeRecord';
import type { QuerySpec } from '../../../core/queries/querySpec';
import type { ServerParts } from '../server/parts';

const PAGE_SIZE = 200;
const CONCURRENCY = 8;

/** Processes every match, a page at a time. One failure does not stop the rest; all are thrown at the end. */
export async function forEachRecord<Name extends CollectionName>(
  { db }: Pick<ServerParts, 'db'>,
  spec: QuerySpec<Name>,
  processRecord: (record: RecordOf<Name>) => Promise<unknown>,
): Promise<void> {
  const query = toAdminQuery(db, spec).limit(PAGE_SIZE);
  const errors: unknown[] = [];
  let page = await query.get();

  for (;;) {
    await pLimit(CONCURRENCY).map(page.docs, (snapshot) =>
      processRecord(upgradeRecord(spec.collection, snapshot.data())).catch((error: unknown) =>
        errors.push(error),
      ),
    );
    if (page.size < PAGE_SIZE) break;
    page = await query.startAfter(page.docs.at(-1)).get();
  }

  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `Processing failed for ${errors.length} records of ${spec.collection}`,
    );
}
