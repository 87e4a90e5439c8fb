import type { MemberScope } from './inbox';
import type { QuerySpec } from './querySpec';

export function queryUnreadNotices({ workspaceId, userId }: MemberScope): QuerySpec<'notices'> {
  return {
    collection: 'notices',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['userId', '==', userId],
      ['readAt', '==', null],
    ],
  };
}
