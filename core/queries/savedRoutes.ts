import type { MemberScope } from './inbox';
import type { QuerySpec } from './querySpec';

export function querySavedRoutes({ workspaceId, userId }: MemberScope): QuerySpec<'savedRoutes'> {
  return {
    collection: 'savedRoutes',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['userId', '==', userId],
    ],
  };
}
