import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from './fields';

export const folderDetailsSchema = z.object({ name: nameSchema });

const folderSchema = folderDetailsSchema.extend({
  id: idSchema,
  workspaceId: idSchema,
  parentId: idSchema.nullable(),
  /** 1 for a top-level folder. */
  depth: z.int().positive(),
  /** Incremented whenever an item is added, so that a concurrent delete fails its precondition. */
  revision: z.int(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Folder = z.infer<typeof folderSchema>;

/** A unique index on the names of sibling folders. The id is a hash of the parent and the name. */
const folderNameSchema = z.object({ id: idSchema, workspaceId: idSchema });

export const folderCollections = { folders: folderSchema, folderNames: folderNameSchema };
