import { z } from 'zod';

import { defineContract } from './defineContract';
import { allowAbsent, idSchema, sha256Schema, timestampSchema } from '../schemas/fields';
import { fileNameSchema } from '../schemas/file';

const documentId = idSchema;
/** An earlier round; absent for the document's current file. */
const round = allowAbsent(z.int().positive());

export const fileContracts = {
  getUploadUrl: defineContract(
    'query',
    { documentId, fileName: fileNameSchema },
    z.object({ url: z.string() }),
  ),
  getFileUrl: defineContract(
    'query',
    { documentId, round },
    z.object({ url: z.string(), sha256: sha256Schema, serverTime: timestampSchema }),
  ),
  reportIntegrityFailure: defineContract(
    'mutation',
    { documentId, round },
    z.object({ isConfirmed: z.boolean() }),
  ),
};
