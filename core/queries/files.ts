import type { QuerySpec } from './querySpec';

export function queryOrphanedFiles({ now }: { now: number }): QuerySpec<'files'> {
  return { collection: 'files', filters: [['sweepAt', '<=', now]], orderBy: ['sweepAt', 'asc'] };
}
