import { randomUUID } from 'expo-crypto';

import { removePlacements } from '../../../core/engine/placements';
import { listSuggestedRoutes } from '../../../core/engine/routeSuggestions';
import { querySavedRoutes } from '../../../core/queries/savedRoutes';
import type { DocumentKind } from '../../../core/schemas/document';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { deleteRecord, saveRecord } from '../../services/recordService';
import type { PagedLoadable } from '../../types/loadable';
import { useAction } from '../useAction';
import { useCompleteList } from '../useCompleteList';
import { useMemberScope } from '../useSession';

export function useSuggestedRoutes(kind: DocumentKind): PagedLoadable<SavedRoute> {
  const { data, ...list } = useCompleteList(querySavedRoutes(useMemberScope()));
  return { ...list, data: data && listSuggestedRoutes(data, kind) };
}

/** With `id`, replaces that saved route. */
type RouteInput = Pick<SavedRoute, 'name' | 'kind' | 'steps'> & { id?: string };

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

export function useRouteDeletion(onSuccess: () => void) {
  return useAction((routeId: string) => deleteRecord(`savedRoutes/${routeId}`), { onSuccess });
}
