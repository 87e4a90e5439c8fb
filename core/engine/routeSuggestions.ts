import { findRouteLimitErrors } from './routeValidation';
import type { DocumentKind } from '../schemas/document';
import { type SavedRoute, savedRouteSchema } from '../schemas/savedRoute';

/** A team route was written by another client, and the rules cannot check its steps. */
export function isUsableRoute(route: SavedRoute): boolean {
  return (
    savedRouteSchema.safeParse(route).success && findRouteLimitErrors(route.steps).length === 0
  );
}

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
