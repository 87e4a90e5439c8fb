import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

interface FolderTreeEmptyStateProps {
  isFiltered: boolean;
  /** The button that creates the first folder. */
  children?: ReactNode;
}

export function FolderTreeEmptyState({ isFiltered, children }: FolderTreeEmptyStateProps) {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('folders.noMatch.title')}
      message={t('folders.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon="folder-open-outline"
      title={t('folders.emptyTree.title')}
      message={t('folders.emptyTree.message')}
    >
      {children}
    </EmptyState>
  );
}
