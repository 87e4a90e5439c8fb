import { forEachRecord } from './forEachRecord';
import type { QuerySpec } from '../../../core/queries/querySpec';
import type { ServerParts } from '../server/parts';

/** Deletes every match, one at a time and not atomically. */
export function deleteRecords(parts: ServerParts, spec: QuerySpec): Promise<void> {
  return forEachRecord(parts, spec, ({ id }) =>
    parts.db.collection(spec.collection).doc(id).delete(),
  );
}
