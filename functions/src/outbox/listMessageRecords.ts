import type { RecordOf } from '../../../core/collections';
import type { QuerySpec } from '../../../core/queries/querySpec';
import type { StoreContext } from '../server/context';

const MAX_RECORDS = 500;

/** The first matches of `spec`, up to the one that reaches `maxMessages`, so that a commit stays below 10 MiB. */
export async function listMessageRecords<Name extends 'outbox' | 'deliveries'>(
  { store }: StoreContext,
  spec: QuerySpec<Name>,
  maxMessages: number,
): Promise<RecordOf<Name>[]> {
  const records: RecordOf<Name>[] = [];
  let messageCount = 0;
  for (const record of await store.list(spec, MAX_RECORDS)) {
    if (messageCount >= maxMessages) break;
    records.push(record);
    messageCount += record.messages.length;
  }
  return records;
}
