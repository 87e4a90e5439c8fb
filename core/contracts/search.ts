import { z } from 'zod';

import { defineContract } from './defineContract';
import { documentRowSchema } from '../schemas/document';
import { allowAbsent, idSchema, nameSchema } from '../schemas/fields';
import { searchCriteriaSchema } from '../schemas/searchEntry';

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
};
