import { z } from 'zod';

import { idSchema } from './fields';

/** The result of a changing call, returned again when the call is repeated. */
const requestResultSchema = z.object({ id: idSchema, userId: idSchema, result: z.unknown() });

/** The times of the recent uses of one rate-limited action. */
const rateLimitSchema = z.object({ id: idSchema, usedAt: z.array(z.number()) });

/** One entry of a rate limit's `usedAt`, by which that use can be taken back. */
export const reservationSchema = z.object({ id: idSchema, time: z.number() });
export type Reservation = z.infer<typeof reservationSchema>;

export const requestCollections = {
  requestResults: requestResultSchema,
  rateLimits: rateLimitSchema,
};
