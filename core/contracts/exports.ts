import { z } from 'zod';

import { defineContract } from './defineContract';
import { documentKindSchema, documentStatusSchema } from '../schemas/document';
import { exportFormatSchema, sealedFileKindSchema } from '../schemas/exportedFile';
import { allowAbsent, idSchema, sha256Schema, timestampSchema } from '../schemas/fields';
import { fileInfoSchema } from '../schemas/file';
import { signatureSchema } from '../schemas/signature';

/** Who signed a checked file, and when. */
export const checkedSignatureSchema = signatureSchema
  .pick({ id: true, fullName: true, position: true, signedAt: true })
  .extend({
    isGuest: z.boolean().default(false),
    email: allowAbsent(z.string()),
    onBehalfOf: allowAbsent(z.object({ fullName: z.string() })),
  });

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
  signatures: z.array(checkedSignatureSchema),
});
export type FileMatch = z.infer<typeof fileMatchSchema>;

/** What anyone learns about an exported file. Each field is printed on its certificate. */
export const certifiedCopySchema = z.object({
  verdict: z.literal('signed'),
  fileKind: sealedFileKindSchema,
  title: z.string(),
  workspaceName: allowAbsent(z.string()),
  /** The original that was signed. */
  file: fileInfoSchema.pick({ sha256: true, pageCount: true }),
  exportedAt: timestampSchema,
  signers: z.array(checkedSignatureSchema.omit({ id: true })),
});
export type CertifiedCopy = z.infer<typeof certifiedCopySchema>;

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
  checkSignedCopy: defineContract(
    'public',
    { sha256: sha256Schema },
    z.union([certifiedCopySchema, z.object({ verdict: z.enum(['invalid', 'unknown']) })]),
  ),
};
