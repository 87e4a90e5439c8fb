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

export function queryTeamRoutes({
  workspaceId,
}: {
  workspaceId: string;
}): QuerySpec<'savedRoutes'> {
  return {
    collection: 'savedRoutes',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['isShared', '==', true],
    ],
  };
}

export function queryOwnedTeamRoutes(scope: MemberScope): QuerySpec<'savedRoutes'> {
  const spec = queryTeamRoutes(scope);
  return { ...spec, filters: [...spec.filters, ['userId', '==', scope.userId]] };
}
