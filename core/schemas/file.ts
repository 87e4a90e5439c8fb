import { z } from 'zod';

import { idSchema, sha256Schema, singleLineSchema, timestampSchema } from './fields';

export const fileNameSchema = singleLineSchema.min(1).max(255);

/** A stored PDF, as the record that it is attached to describes it. */
export const fileInfoSchema = z.object({
  fileId: idSchema,
  fileName: fileNameSchema,
  sha256: sha256Schema,
  pageCount: z.int().positive(),
  byteCount: z.int().positive(),
});
export type FileInfo = z.infer<typeof fileInfoSchema>;

/** The header of a stored file. Its bytes are in `fileChunks`. */
const storedFileSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  chunkCount: z.int().positive(),
  /** When the schedule may delete the file; null while it is attached. */
  sweepAt: timestampSchema.nullable(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

const fileChunkSchema = z.object({
  id: idSchema,
  fileId: idSchema,
  bytes: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
});

export const fileCollections = { files: storedFileSchema, fileChunks: fileChunkSchema };
