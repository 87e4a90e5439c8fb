import type { QuerySpec } from './querySpec';

export function queryFilings({ documentId }: { documentId: string }): QuerySpec<'filings'> {
  return {
    collection: 'filings',
    filters: [['documentId', '==', documentId]],
    orderBy: ['createdAt', 'desc'],
  };
}
