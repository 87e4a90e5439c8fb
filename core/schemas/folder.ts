import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from './fields';

const folderSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  parentId: idSchema.nullable(),
  name: nameSchema,
  /** 1 for a top-level folder. */
  depth: z.int().positive(),
  /** Incremented whenever an item is added, so that a concurrent delete fails its precondition. */
  revision: z.int(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Folder = z.infer<typeof folderSchema>;

export const folderCollections = { folders: folderSchema };
