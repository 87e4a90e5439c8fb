import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { allowAbsent, idSchema } from '../schemas/fields';
import { fileNameSchema } from '../schemas/file';
import { filingDetailsSchema, filingOutcomeSchema } from '../schemas/filing';

/** The reply to a PUT at the URL from `getReceiptUploadUrl`. */
export const receiptUploadReplySchema = z.object({ receiptId: idSchema });

const entryFields = { documentId: idSchema, receiptId: allowAbsent(idSchema) };
const urlOutput = z.object({ url: z.string() });

export const filingContracts = {
  recordFiling: defineContract(
    'mutation',
    { ...entryFields, ...filingDetailsSchema.shape },
    noOutput,
  ),
  recordFilingOutcome: defineContract(
    'mutation',
    {
      ...entryFields,
      ...filingOutcomeSchema.shape,
      /** Replaces the recorded outcome. Without it, a second outcome is refused. */
      isCorrection: allowAbsent(z.boolean()),
    },
    noOutput,
  ),
  getReceiptUploadUrl: defineContract(
    'query',
    { documentId: idSchema, fileName: fileNameSchema },
    urlOutput,
  ),
  getReceiptUrl: defineContract('query', { filingId: idSchema }, urlOutput),
};
