import { z } from 'zod';

import { defineContract } from './defineContract';
import { documentKindSchema, documentStatusSchema } from '../schemas/document';
import { exportFormatSchema, sealedFileKindSchema } from '../schemas/exportedFile';
import { allowAbsent, idSchema, sha256Schema } from '../schemas/fields';
import { signatureSchema } from '../schemas/signature';

/** One round of one document whose file, or sealed export, has the requested hash. */
const fileMatchSchema = z.object({
  documentId: idSchema,
  title: z.string(),
  kind: documentKindSchema,
  status: documentStatusSchema,
  round: z.int().positive(),
  fileKind: z.enum(['original', ...sealedFileKindSchema.options]),
  verdict: z.enum(['signed', 'in_progress', 'interrupted', 'earlier_round', 'invalid']),
  /** Empty if `verdict` is `invalid`. */
  signatures: z.array(
    signatureSchema.pick({
      id: true,
      fullName: true,
      position: true,
      isGuest: true,
      signedAt: true,
    }),
  ),
});
export type FileMatch = z.infer<typeof fileMatchSchema>;

export const exportContracts = {
  getExportUrl: defineContract(
    'query',
    {
      documentId: idSchema,
      format: exportFormatSchema,
      /** IANA zone of the certificate's times. An absent or unknown zone gives UTC. */
      timeZone: allowAbsent(z.string().max(64)),
    },
    z.object({ url: z.string() }),
  ),
  checkFile: defineContract(
    'query',
    { sha256: sha256Schema },
    z.object({ matches: z.array(fileMatchSchema), hasMore: z.boolean() }),
  ),
};
