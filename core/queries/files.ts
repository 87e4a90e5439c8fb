import type { QuerySpec } from './querySpec';

export function queryOrphanedFiles({ now }: { now: number }): QuerySpec<'files'> {
  return { collection: 'files', filters: [['sweepAt', '<=', now]], orderBy: ['sweepAt', 'asc'] };
}

export function queryDocumentFiles({ documentId }: { documentId: string }): QuerySpec<'files'> {
  return { collection: 'files', filters: [['documentId', '==', documentId]] };
}

export function queryUncountedDocuments(): QuerySpec<'uncountedDocuments'> {
  return { collection: 'uncountedDocuments', filters: [] };
}
