import type { CollectionName } from '../collections';
import type { QuerySpec } from './querySpec';

function defineDocumentQuery<Name extends CollectionName>(
  collection: Name,
  orderBy: QuerySpec['orderBy'],
) {
  return ({ documentId }: { documentId: string }): QuerySpec<Name> => ({
    collection,
    filters: [['documentId', '==', documentId]],
    orderBy,
  });
}

export const queryAuditEvents = defineDocumentQuery('auditEvents', ['sequence', 'desc']);
export const queryComments = defineDocumentQuery('comments', ['createdAt', 'desc']);
export const queryRounds = defineDocumentQuery('rounds', ['round', 'desc']);
export const querySignatures = defineDocumentQuery('signatures', ['signedAt', 'asc']);
