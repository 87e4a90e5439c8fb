import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { placementSchema } from './signatureMark';
import { actorSchema } from './user';

export const stepModeSchema = z.enum(['sequential', 'parallel']);

export const routeRoleSchema = z.enum(['coordinator', 'signer', 'observer']);
export type RouteRole = z.infer<typeof routeRoleSchema>;

/** An undefined `placement` arrives as null, and is stored as absent. */
const planParticipantSchema = z
  .object({ userId: idSchema, role: routeRoleSchema, placement: placementSchema.nullish() })
  .transform(({ placement, ...participant }) => ({
    ...participant,
    ...(placement && { placement }),
  }));

/** A route as the initiator edits it. `findRouteErrors` decides whether it can be sent. */
export const routePlanSchema = z.array(
  z.object({
    mode: stepModeSchema,
    participants: z.array(planParticipantSchema),
  }),
);
export type RoutePlan = z.infer<typeof routePlanSchema>;

const participantSchema = actorSchema.extend({
  role: routeRoleSchema,
  state: z.enum(['waiting', 'pending', 'approved', 'signed', 'returned', 'declined']),
  actedAt: timestampSchema.nullable(),
  placement: placementSchema.optional(),
  /** When this guest last asked for changes. */
  changesRequestedAt: timestampSchema.optional(),
});
export type Participant = z.infer<typeof participantSchema>;

/** A step of a route that has been sent. */
export const stepSchema = z.object({
  mode: stepModeSchema,
  participants: z.array(participantSchema),
});
export type Step = z.infer<typeof stepSchema>;

export const routeActionSchema = z.enum(['approve', 'return', 'sign', 'decline']);
export type RouteAction = z.infer<typeof routeActionSchema>;

const orderedRecordFields = { id: idSchema, documentId: idSchema, order: z.int().positive() };

export const routeCollections = {
  routeSteps: z.object({ ...orderedRecordFields, mode: stepModeSchema }),
  participants: participantSchema.extend({ ...orderedRecordFields, stepId: idSchema }),
};
