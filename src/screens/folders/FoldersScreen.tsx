import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderMenuSheet } from './FolderMenuSheet';
import { CreateFolderSheet } from './FolderNameSheets';
import { NO_FOLDER_ID } from './FolderScreen';
import { FolderTreeEmptyState } from './FolderTreeEmptyState';
import { FolderTreeRow } from './FolderTreeRow';
import type { Folder } from '../../../core/schemas/folder';
import { Button } from '../../components/Button';
import { HeroScreen } from '../../components/HeroScreen';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SPACE } from '../../constants/theme';
import { useFolderBrowser } from '../../hooks/folders/useFolderBrowser';
import { useFolderDocuments } from '../../hooks/folders/useFolderDocuments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useSession';

export function FoldersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { workspaceName } = useMembership();
  const browser = useFolderBrowser();
  const hasRootDocuments = Boolean(useFolderDocuments(null, { pageSize: 1 }).data?.length);
  const [isCreating, setIsCreating] = useState(false);
  const [menuFolder, setMenuFolder] = useState<Folder | null>(null);

  function renderRow(folder: Folder | null) {
    return (
      <FolderTreeRow
        folder={folder}
        browser={browser}
        onPress={() => navigation.navigate('Folder', { folderId: folder?.id ?? NO_FOLDER_ID })}
        action={
          folder && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('folders.menu', { name: folder.name })}
              onPress={() => setMenuFolder(folder)}
            />
          )
        }
      />
    );
  }

  return (
    <HeroScreen
      title={t('common.tabs.Folders')}
      subtitle={workspaceName}
      isScrollable={false}
      actions={
        <IconButton
          icon="add"
          variant="accent"
          label={t('folders.create.title')}
          needsConnection
          onPress={() => setIsCreating(true)}
        />
      }
      headerContent={
        browser.isFilterable && (
          <SearchField
            label={t('folders.filter')}
            value={browser.filterText}
            onChangeText={browser.setFilterText}
          />
        )
      }
    >
      <PagedList
        source={browser.source}
        rowGap={SPACE.sm}
        header={hasRootDocuments && !browser.isFiltered ? renderRow(null) : undefined}
        renderItem={renderRow}
        empty={
          <FolderTreeEmptyState isFiltered={browser.isFiltered}>
            <Button
              label={t('folders.emptyTree.action')}
              icon="add"
              needsConnection
              onPress={() => setIsCreating(true)}
            />
          </FolderTreeEmptyState>
        }
      />
      {isCreating && <CreateFolderSheet parent={null} onClose={() => setIsCreating(false)} />}
      {menuFolder && (
        <FolderMenuSheet
          folder={menuFolder}
          onSubfolderCreated={() => browser.setExpanded(menuFolder.id, true)}
          onClose={() => setMenuFolder(null)}
        />
      )}
    </HeroScreen>
  );
}
