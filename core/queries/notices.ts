import type { MemberScope } from './inbox';
import type { QuerySpec } from './querySpec';

export function queryNotices({ workspaceId, userId }: MemberScope): QuerySpec<'notices'> {
  return {
    collection: 'notices',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['userId', '==', userId],
    ],
    orderBy: ['createdAt', 'desc'],
  };
}

export function queryUnreadNotices(scope: MemberScope): QuerySpec<'notices'> {
  const spec = queryNotices(scope);
  return { ...spec, filters: [...spec.filters, ['readAt', '==', null]] };
}

export function queryUnreadDocumentNotices({
  documentId,
  userId,
}: {
  documentId: string;
  userId: string;
}): QuerySpec<'notices'> {
  return {
    collection: 'notices',
    filters: [
      ['documentId', '==', documentId],
      ['userId', '==', userId],
      ['readAt', '==', null],
    ],
  };
}
