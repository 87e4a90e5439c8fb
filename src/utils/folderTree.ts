import { compareNames } from './compareNames';
import type { Folder } from '../../core/schemas/folder';
import { containsSearchText } from '../../core/search/folding';

export interface FolderTree {
  /** In name order. */
  foldersById: Map<string, Folder>;
  /** The key null holds the top-level folders. */
  childrenByParentId: Map<string | null, Folder[]>;
}

export function buildFolderTree(folders: Folder[]): FolderTree {
  const sorted = [...folders].sort((first, second) => compareNames(first.name, second.name));
  const childrenByParentId: FolderTree['childrenByParentId'] = new Map();
  for (const folder of sorted) {
    const siblings = childrenByParentId.get(folder.parentId) ?? [];
    siblings.push(folder);
    childrenByParentId.set(folder.parentId, siblings);
  }
  return { foldersById: new Map(sorted.map((folder) => [folder.id, folder])), childrenByParentId };
}

export function listChildren(tree: FolderTree, parentId: string | null): Folder[] {
  return tree.childrenByParentId.get(parentId) ?? [];
}

/** The folders from the top level down to `folderId`; empty if there is no such folder. */
export function listPath(tree: FolderTree, folderId: string | null): Folder[] {
  const folder = folderId === null ? undefined : tree.foldersById.get(folderId);
  return folder ? [...listPath(tree, folder.parentId), folder] : [];
}

export function formatPath(tree: FolderTree, folderId: string | null): string {
  return listPath(tree, folderId)
    .map(({ name }) => name)
    .join(' / ');
}

/** The rows of the tree, depth first, without the descendants of collapsed folders. */
export function flattenTree(
  tree: FolderTree,
  expandedIds: string[],
  parentId: string | null = null,
): Folder[] {
  return listChildren(tree, parentId).flatMap((folder) =>
    expandedIds.includes(folder.id)
      ? [folder, ...flattenTree(tree, expandedIds, folder.id)]
      : folder,
  );
}

/** The folders, at any depth, whose name contains `text`. */
export function filterFolders(tree: FolderTree, text: string): Folder[] {
  return [...tree.foldersById.values()].filter(({ name }) => containsSearchText(name, text));
}
