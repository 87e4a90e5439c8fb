import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { allowAbsent, idSchema } from '../schemas/fields';
import { folderDetailsSchema } from '../schemas/folder';

export const folderContracts = {
  createFolder: defineContract(
    'mutation',
    { workspaceId: idSchema, parentId: allowAbsent(idSchema), ...folderDetailsSchema.shape },
    z.object({ folderId: idSchema }),
  ),
  renameFolder: defineContract(
    'mutation',
    { folderId: idSchema, ...folderDetailsSchema.shape },
    noOutput,
  ),
  deleteFolder: defineContract('mutation', { folderId: idSchema }, noOutput),
};
