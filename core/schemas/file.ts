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

/** The hash of a file's chunks, with the update time that each had then; null for a missing one. */
const fileCheckSchema = z.object({
  sha256: sha256Schema,
  chunkUpdateTimes: z.array(z.string().nullable()),
});
export type FileCheck = z.infer<typeof fileCheckSchema>;

/** What a file counts for, and in which `storageUsage` records. */
const storageChargeSchema = z.object({
  byteCount: z.int().nonnegative(),
  usageIds: z.array(idSchema),
});
export type StorageCharge = z.infer<typeof storageChargeSchema>;

/** The header of a stored file. Its bytes are in `fileChunks`. */
const storedFileSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  chunkCount: z.int().positive(),
  /** When the schedule may delete the file; null while it is attached. */
  sweepAt: timestampSchema.nullable(),
  /** Absent until the file has been hashed. */
  lastCheck: fileCheckSchema.optional(),
  /** Absent until the file has been counted. */
  charge: storageChargeSchema.optional(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

const fileChunkSchema = z.object({
  id: idSchema,
  fileId: idSchema,
  bytes: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
});

/** A reader's latest logged view of a file. The id joins the reader's and the file's. */
const unpairedViewSchema = z.object({
  id: idSchema,
  source: z.enum(['logView', 'download', 'text']),
  /** Until then, the other half of the open shares the event. */
  expiresAt: timestampSchema,
  /** Until then, a read of the file's text shares the event. */
  coversTextUntil: timestampSchema,
});
export type ViewSource = z.infer<typeof unpairedViewSchema>['source'];

/** The files of one workspace (`workspace_ID`), or of all that one person created (`creator_ID`). */
const storageUsageSchema = z.object({
  id: idSchema,
  usedBytes: z.int().nonnegative(),
  /** Only the operator sets it. Null means the default in `LIMITS`. */
  limitBytes: z.int().nonnegative().nullable(),
});
export type StorageUsage = z.infer<typeof storageUsageSchema>;

/** A document from format version 1 whose files are not yet in `storageUsage`. The id is the document's. */
const uncountedDocumentSchema = z.object({ id: idSchema, workspaceId: idSchema });

export const fileCollections = {
  files: storedFileSchema,
  fileChunks: fileChunkSchema,
  storageUsage: storageUsageSchema,
  uncountedDocuments: uncountedDocumentSchema,
  unpairedViews: unpairedViewSchema,
};
