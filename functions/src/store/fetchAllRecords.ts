import { toAdminQuery } from './toAdminQuery';
import type { CollectionName, RecordOf } from '../../../core/collections';
import { upgradeRecord } from '../../../core/format/upgradeRecord';
import type { QuerySpec } from '../../../core/queries/querySpec';
import type { ServerParts } from '../server/parts';

/** Reads every match. The records get no commit precondition. */
export async function fetchAllRecords<Name extends CollectionName>(
  { db }: ServerParts,
  spec: QuerySpec<Name>,
): Promise<RecordOf<Name>[]> {
  const { docs } = await toAdminQuery(db, spec).get();
  return docs.map((snapshot) => upgradeRecord(spec.collection, snapshot.data()));
}
