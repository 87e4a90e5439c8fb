import type { QuerySpec } from './querySpec';

export function queryWorkspaceFolders({
  workspaceId,
}: {
  workspaceId: string;
}): QuerySpec<'folders'> {
  return { collection: 'folders', filters: [['workspaceId', '==', workspaceId]] };
}
