import { z } from 'zod';

import { filingStatusSchema } from './document';
import {
  allowEmpty,
  idSchema,
  nameSchema,
  optionalCommentSchema,
  timestampSchema,
  titleSchema,
} from './fields';
import { fileInfoSchema } from './file';
import { personSchema } from './user';

export const filingDetailsSchema = z.object({
  authority: titleSchema,
  /** A calendar date, which reads the same in every time zone. */
  filedOn: z.iso.date(),
  referenceNumber: nameSchema,
});
export type FilingDetails = z.infer<typeof filingDetailsSchema>;

export const filingOutcomeSchema = z.object({
  outcome: filingStatusSchema.extract(['accepted', 'rejected']),
  reason: allowEmpty(optionalCommentSchema),
});
export type FilingOutcome = z.infer<typeof filingOutcomeSchema>;

const entryFields = {
  id: idSchema,
  documentId: idSchema,
  receipt: fileInfoSchema.nullable(),
  recordedBy: personSchema,
  createdAt: timestampSchema,
};

/** One entry of a document's append-only filing log: a submission, or the authority's answer to it. */
const filingEntrySchema = z.union([
  filingDetailsSchema.extend(entryFields),
  filingOutcomeSchema.extend({
    ...entryFields,
    /** Set on an entry that replaces the outcome recorded before it. */
    isCorrection: z.literal(true).optional(),
  }),
]);
export type FilingEntry = z.infer<typeof filingEntrySchema>;

/** A stored receipt that no entry references yet. Its id is the file's. */
const receiptUploadSchema = z.object({ id: idSchema, documentId: idSchema, file: fileInfoSchema });

export const filingCollections = {
  filings: filingEntrySchema,
  receiptUploads: receiptUploadSchema,
};
