import { z } from 'zod';

import { documentKindSchema, documentStatusSchema } from './document';
import { allowAbsent, idSchema, optionalTitleSchema, timestampSchema } from './fields';

/** The `audience` of a sent document. That of a draft or a confidential one is its initiator's user id. */
export const ALL_MEMBERS = 'members';

const searchEntrySchema = z.object({
  id: idSchema,
  documentId: idSchema,
  workspaceId: idSchema,
  audience: idSchema,
  /** Those who find a confidential document. Empty for any other. */
  confidentialReaderIds: z.array(idSchema),
  kind: documentKindSchema,
  status: documentStatusSchema,
  /** Also true after a rejection, because the document must be filed again. */
  isAwaitingFiling: z.boolean(),
  prefixes: z.record(z.string(), z.literal(true)),
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

export const searchCriteriaSchema = z.object({
  workspaceId: idSchema,
  text: allowAbsent(optionalTitleSchema),
  kind: allowAbsent(documentKindSchema),
  status: allowAbsent(documentStatusSchema),
  isAwaitingFiling: allowAbsent(z.boolean()),
  /** Both ends of the range are inclusive. */
  createdFrom: allowAbsent(timestampSchema),
  createdTo: allowAbsent(timestampSchema),
});
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export const searchCollections = { searchEntries: searchEntrySchema };
