import { useMemo } from 'react';

import { queryWorkspaceFolders } from '../../../core/queries/folders';
import { buildFolderTree } from '../../utils/folderTree';
import { useCompleteList } from '../useCompleteList';
import { useMemberScope } from '../useSession';

/** The workspace's folders. `tree` is empty until they have loaded. */
export function useFolders() {
  const list = useCompleteList(queryWorkspaceFolders(useMemberScope()));
  const tree = useMemo(() => buildFolderTree(list.data ?? []), [list.data]);
  return { ...list, tree };
}
