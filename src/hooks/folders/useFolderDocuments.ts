import { queryVisibleFolderDocuments } from '../../../core/queries/folders';
import { useLiveList } from '../useLiveList';
import { useMemberScope } from '../useSession';

/** A null `folderId` lists the documents that are in no folder. */
export function useFolderDocuments(folderId: string | null, options?: { pageSize: number }) {
  const spec = queryVisibleFolderDocuments({ ...useMemberScope(), folderId });
  return useLiveList(spec, { ...options, keepOffline: true });
}
