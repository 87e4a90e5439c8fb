import { z } from 'zod';

import { idSchema, sha256Schema, timestampSchema } from './fields';

/** The largest response of a Cloud Function, and so the largest export. */
export const MAX_EXPORT_BYTES = 32_000_000;

export const exportFormatSchema = z.enum(['signed-copy', 'evidence']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

/** `certificate` is the certificate alone, as an evidence pack holds it. */
export const sealedFileKindSchema = z.enum(['signed-copy', 'certificate']);
export type SealedFileKind = z.infer<typeof sealedFileKindSchema>;

/** A sealed PDF that the server has issued. Its id is its SHA-256; its bytes are not kept. */
const exportedFileSchema = z.object({
  id: sha256Schema,
  documentId: idSchema,
  round: z.int().positive(),
  kind: sealedFileKindSchema,
  exportedAt: timestampSchema,
});

export const exportCollections = { exportedFiles: exportedFileSchema };
