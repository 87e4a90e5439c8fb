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
    { documentId, round, checkStoredCopy: allowAbsent(z.boolean()) },
    z.object({
      url: z.string(),
      /** The hash that was recorded at upload. */
      sha256: sha256Schema,
      /** The hash of the bytes that are stored now; null unless `checkStoredCopy` is set. */
      storedSha256: sha256Schema.nullable(),
      serverTime: timestampSchema,
    }),
  ),
  getStorageUsage: defineContract(
    'query',
    { workspaceId: idSchema },
    z.object({
      usedBytes: z.int(),
      limitBytes: z.int(),
      /** Less than the difference when the quota of the workspace's creator has less left. */
      freeBytes: z.int(),
    }),
  ),
  reportIntegrityFailure: defineContract(
    'mutation',
    { documentId, round },
    z.object({ isConfirmed: z.boolean() }),
  ),
};
