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
  /** The terms of `listIndexedTerms`. */
  prefixes: z.record(z.string(), z.literal(true)),
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

export const searchCriteriaSchema = z.object({
  workspaceId: idSchema,
  text: allowAbsent(optionalTitleSchema),
  kind: allowAbsent(documentKindSchema),
  status: allowAbsent(documentStatusSchema),
  /** A document matches if it has any of these, or `status`. */
  statuses: allowAbsent(z.array(documentStatusSchema).max(documentStatusSchema.options.length)),
  isAwaitingFiling: allowAbsent(z.boolean()),
  /** Both ends of a range are inclusive, and an absent end is open. A search takes one range. */
  createdFrom: allowAbsent(timestampSchema),
  createdTo: allowAbsent(timestampSchema),
  signedFrom: allowAbsent(timestampSchema),
  signedTo: allowAbsent(timestampSchema),
});
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export const searchCollections = { searchEntries: searchEntrySchema };
