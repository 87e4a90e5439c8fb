import { randomUUID } from 'expo-crypto';

import { removePlacements } from '../../../core/engine/placements';
import { isUsableRoute, listSuggestedRoutes } from '../../../core/engine/routeSuggestions';
import { querySavedRoutes, queryTeamRoutes } from '../../../core/queries/savedRoutes';
import type { DocumentKind } from '../../../core/schemas/document';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { deleteRecord, saveRecord, updateRecord } from '../../services/recordService';
import type { PagedLoadable } from '../../types/loadable';
import { type ActionOptions, useAction } from '../useAction';
import { useCompleteList } from '../useCompleteList';
import { useMemberScope } from '../useSession';

/** The user's own routes and the workspace's team routes. */
export function useSuggestedRoutes(kind: DocumentKind): PagedLoadable<SavedRoute> {
  const scope = useMemberScope();
  const own = useCompleteList(querySavedRoutes(scope));
  const team = useCompleteList(queryTeamRoutes(scope));
  const othersRoutes = (team.data ?? []).filter(
    (route) => route.userId !== scope.userId && isUsableRoute(route),
  );
  return {
    ...own,
    data: own.data && listSuggestedRoutes([...own.data, ...othersRoutes], kind),
    refetch() {
      own.refetch();
      team.refetch();
    },
  };
}

/** With `id`, replaces that saved route. */
type RouteInput = Pick<SavedRoute, 'name' | 'kind' | 'steps' | 'isShared'> & { id?: string };

export function useRouteSaving(onSuccess: () => void) {
  const scope = useMemberScope();
  // The rules require an id that starts with the owner's user id.
  function saveRoute({ id = `${scope.userId}_${randomUUID()}`, ...fields }: RouteInput) {
    const steps = removePlacements(fields.steps);
    const route: SavedRoute = { id, ...scope, ...fields, steps, usedAt: Date.now() };
    return saveRecord(`savedRoutes/${id}`, route);
  }
  return useAction(saveRoute, { onSuccess });
}

type SharingInput = { id: string; isShared: boolean };

export function useRouteSharing(options: ActionOptions<SharingInput, void>) {
  return useAction(
    ({ id, isShared }: SharingInput) => updateRecord(`savedRoutes/${id}`, { isShared }),
    options,
  );
}

export function useRouteDeletion(onSuccess: () => void) {
  return useAction((routeId: string) => deleteRecord(`savedRoutes/${routeId}`), { onSuccess });
}
