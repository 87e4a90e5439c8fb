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

interface RoundScope {
  documentId: string;
  round: number;
}

/** The only signatures that the rules let a guest list, if `round` is the current one. */
export function queryRoundSignatures({ documentId, round }: RoundScope): QuerySpec<'signatures'> {
  const spec = querySignatures({ documentId });
  return { ...spec, filters: [...spec.filters, ['round', '==', round]] };
}

export function querySignedEvents({ documentId, round }: RoundScope): QuerySpec<'auditEvents'> {
  return {
    collection: 'auditEvents',
    filters: [
      ['documentId', '==', documentId],
      ['round', '==', round],
      ['action', '==', 'signed'],
    ],
  };
}
