import { expect, it } from 'vitest';

import { buildFolderTree, filterFolders, flattenTree, formatPath } from './folderTree';
import type { Folder } from '../../core/schemas/folder';

function createFolder(name: string, parentId: string | null = null) {
  return { id: name, name, parentId } as Folder;
}

const tree = buildFolderTree([
  createFolder('Taxes'),
  createFolder('Lot 10', 'clients'),
  createFolder('clients'),
  createFolder('Отчёты', 'Lot 2'),
  createFolder('Lot 2', 'clients'),
]);

function listNames(folders: Folder[]): string[] {
  return folders.map(({ name }) => name);
}

it('hides every descendant of a collapsed folder', () => {
  expect(listNames(flattenTree(tree, ['Lot 2']))).toEqual(['clients', 'Taxes']);
});

it('lists expanded folders depth first, with siblings in natural order', () => {
  expect(listNames(flattenTree(tree, ['clients', 'Lot 2']))).toEqual([
    'clients',
    'Lot 2',
    'Отчёты',
    'Lot 10',
    'Taxes',
  ]);
});

it('filters folders at any depth by a part of the name', () => {
  expect(listNames(filterFolders(tree, ' ЧЕТ '))).toEqual(['Отчёты']);
});

it('formats the path from the top level', () => {
  expect(formatPath(tree, 'Отчёты')).toBe('clients / Lot 2 / Отчёты');
});
