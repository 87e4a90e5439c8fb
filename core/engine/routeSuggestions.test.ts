import { describe, expect, it } from 'vitest';

import { listSuggestedRoutes } from './routeSuggestions';
import type { SavedRoute } from '../schemas/savedRoute';

function createRoute(name: string | null, kind: SavedRoute['kind'], usedAt: number): SavedRoute {
  return {
    id: `${name}_${kind}`,
    userId: 'user',
    workspaceId: 'workspace',
    steps: [],
    name,
    kind,
    usedAt,
  };
}

describe('listSuggestedRoutes', () => {
  it('puts the route last sent for the kind first', () => {
    const lastSent = createRoute(null, 'invoice', 1);
    const named = createRoute('Monthly', 'invoice', 2);
    expect(listSuggestedRoutes([named, lastSent], 'invoice')).toEqual([lastSent, named]);
  });

  it('omits the routes last sent for other kinds', () => {
    expect(listSuggestedRoutes([createRoute(null, 'contract', 1)], 'invoice')).toEqual([]);
  });

  it('orders named routes by matching kind, and then newest first', () => {
    const routes = [
      createRoute('Old', 'invoice', 1),
      createRoute('Legal', 'contract', 3),
      createRoute('New', 'invoice', 2),
    ];
    expect(listSuggestedRoutes(routes, 'invoice').map(({ name }) => name)).toEqual([
      'New',
      'Old',
      'Legal',
    ]);
  });
});
