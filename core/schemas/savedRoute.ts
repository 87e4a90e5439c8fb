import { z } from 'zod';

import { documentKindSchema } from './document';
import { idSchema, nameSchema, timestampSchema } from './fields';
import { routePlanSchema } from './route';

export const savedRouteSchema = z.object({
  id: idSchema,
  userId: idSchema,
  workspaceId: idSchema,
  /** Null on the automatic record of the route last sent for `kind`. */
  name: nameSchema.nullable(),
  kind: documentKindSchema,
  steps: routePlanSchema,
  /** A team route: every member of the workspace can read it. */
  isShared: z.boolean().optional(),
  usedAt: timestampSchema,
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

export const savedRouteCollections = { savedRoutes: savedRouteSchema };
