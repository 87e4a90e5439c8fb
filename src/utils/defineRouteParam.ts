import type { z } from 'zod';

/** A route parameter can come from a URL, so a value that `schema` rejects counts as absent. */
export function defineRouteParam<Value>(schema: z.ZodType<Value>) {
  return schema.optional().catch(undefined);
}
