import type { DocumentKind } from '../schemas/document';
import type { SavedRoute } from '../schemas/savedRoute';

/** The route last sent for `kind`, then the named routes: those of that kind first, newest first. */
export function listSuggestedRoutes(routes: SavedRoute[], kind: DocumentKind): SavedRoute[] {
  const named = routes
    .filter((route) => route.name !== null)
    .sort((first, second) => second.usedAt - first.usedAt);
  return [
    ...routes.filter((route) => route.name === null && route.kind === kind),
    ...named.filter((route) => route.kind === kind),
    ...named.filter((route) => route.kind !== kind),
  ];
}
