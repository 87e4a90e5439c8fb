import type { QuerySpec } from './querySpec';

export function queryDueOutboxEntries({ now }: { now: number }): QuerySpec<'outbox'> {
  return { collection: 'outbox', filters: [['dueAt', '<=', now]], orderBy: ['dueAt', 'asc'] };
}

export function queryBatchEntries({ batchKey }: { batchKey: string }): QuerySpec<'outbox'> {
  return { collection: 'outbox', filters: [['batchKey', '==', batchKey]] };
}

export function queryDueDeliveries({ now }: { now: number }): QuerySpec<'deliveries'> {
  return { collection: 'deliveries', filters: [['dueAt', '<=', now]], orderBy: ['dueAt', 'asc'] };
}

export function queryQueuedDeliveries({ queueId }: { queueId: string }): QuerySpec<'deliveries'> {
  return { collection: 'deliveries', filters: [['queueId', '==', queueId]] };
}
