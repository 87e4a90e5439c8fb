import { z } from 'zod';

import { documentKindSchema, documentStatusSchema, filingStatusSchema } from './document';
import { idSchema } from './fields';

/** The `audience` of a sent document. A draft's audience is its initiator's user id. */
export const ALL_MEMBERS = 'members';

const searchEntrySchema = z.object({
  id: idSchema,
  documentId: idSchema,
  workspaceId: idSchema,
  audience: idSchema,
  kind: documentKindSchema,
  status: documentStatusSchema,
  filingStatus: filingStatusSchema.nullable(),
  prefixes: z.record(z.string(), z.literal(true)),
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

export const searchCollections = { searchEntries: searchEntrySchema };
