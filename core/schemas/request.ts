import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

/** The result of a changing call, returned again when the call is repeated. */
const requestResultSchema = z.object({ id: idSchema, userId: idSchema, result: z.unknown() });

/** The times of the recent uses of one rate-limited action. */
const rateLimitSchema = z.object({ id: idSchema, usedAt: z.array(timestampSchema) });

export const requestCollections = {
  requestResults: requestResultSchema,
  rateLimits: rateLimitSchema,
};
