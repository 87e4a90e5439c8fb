import { useState } from 'react';

import { useFolders } from './useFolders';
import { filterFolders, flattenTree, listPath } from '../../utils/folderTree';

/** Fewer folders than this are quicker to scan than to filter. */
const MIN_FILTERABLE_COUNT = 8;

export type FolderBrowser = ReturnType<typeof useFolderBrowser>;

/** The visible rows of the folder tree. At first, only the ancestors of `initialFolderId` are expanded. */
export function useFolderBrowser(initialFolderId: string | null = null) {
  const { tree, ...list } = useFolders();
  const [filterText, setFilterText] = useState('');
  const [changedExpandedIds, setExpandedIds] = useState<string[]>();
  const ancestors = listPath(tree, initialFolderId).slice(0, -1);
  const expandedIds = changedExpandedIds ?? ancestors.map(({ id }) => id);
  const isFiltered = filterText.trim() !== '';
  const rows = isFiltered ? filterFolders(tree, filterText) : flattenTree(tree, expandedIds);

  function setExpanded(folderId: string, isExpanded: boolean): void {
    const otherIds = expandedIds.filter((id) => id !== folderId);
    setExpandedIds(isExpanded ? [...otherIds, folderId] : otherIds);
  }

  return {
    tree,
    source: { ...list, data: list.data && rows },
    expandedIds,
    setExpanded,
    isFilterable: isFiltered || tree.foldersById.size >= MIN_FILTERABLE_COUNT,
    isFiltered,
    filterText,
    setFilterText,
  };
}
