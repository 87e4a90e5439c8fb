import { z } from 'zod';

import { defineContract } from './defineContract';
import { documentRowSchema } from '../schemas/document';
import { allowAbsent, idSchema, nameSchema, timestampSchema } from '../schemas/fields';
import { searchCriteriaSchema } from '../schemas/searchEntry';

export const REGISTER_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const signedCopyListSchema = z.object({
  /** The matches whose signed copy the caller may export. */
  documents: z.array(z.object({ id: idSchema, title: z.string(), signedAt: timestampSchema })),
  /** The matches whose route has not finished with every signature. */
  unsignedCount: z.int().nonnegative(),
  /** The signed matches that the caller may see in a list, but not open. */
  inaccessibleCount: z.int().nonnegative(),
});
export type SignedCopyList = z.infer<typeof signedCopyListSchema>;

export const searchContracts = {
  searchDocuments: defineContract(
    'query',
    { ...searchCriteriaSchema.shape, cursor: allowAbsent(idSchema) },
    z.object({ rows: z.array(documentRowSchema), nextCursor: idSchema.nullable() }),
  ),
  getRegisterUrl: defineContract(
    'query',
    {
      ...searchCriteriaSchema.shape,
      /** An IANA name. An absent or unknown one gives times in UTC. */
      timeZone: allowAbsent(nameSchema),
    },
    z.object({ url: z.string() }),
  ),
  listSignedCopies: defineContract('query', searchCriteriaSchema.shape, signedCopyListSchema),
};
