import type { QuerySpec } from './querySpec';

interface HashScope {
  sha256: string;
  userId: string;
}

export function queryDocumentsByHash({ sha256, userId }: HashScope): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [['sentSha256', '==', sha256]],
    anyOf: [
      ['readerIds', 'array-contains', userId],
      ['guestIds', 'array-contains', userId],
    ],
    orderBy: ['updatedAt', 'desc'],
  };
}

export function queryRoundsByHash({ sha256, userId }: HashScope): QuerySpec<'rounds'> {
  return {
    collection: 'rounds',
    filters: [
      ['file.sha256', '==', sha256],
      ['readerIds', 'array-contains', userId],
    ],
    orderBy: ['sentAt', 'desc'],
  };
}

/** The chain up to `sequence`, without the events that have been appended since. */
export function queryAuditEventsUpTo({
  documentId,
  sequence,
}: {
  documentId: string;
  sequence: number;
}): QuerySpec<'auditEvents'> {
  return {
    collection: 'auditEvents',
    filters: [
      ['documentId', '==', documentId],
      ['sequence', '<=', sequence],
    ],
    orderBy: ['sequence', 'desc'],
  };
}
