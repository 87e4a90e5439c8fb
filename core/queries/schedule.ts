import type { QuerySpec } from './querySpec';

export function queryDueDocuments({ now }: { now: number }): QuerySpec<'documents'> {
  return { collection: 'documents', filters: [['dueAt', '<=', now]], orderBy: ['dueAt', 'asc'] };
}
