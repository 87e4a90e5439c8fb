import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FolderMenu } from './FolderMenu';
import { CreateFolderSheet } from './FolderNameSheets';
import { type FolderOperation, FolderOperationSheet } from './FolderOperationSheet';
import { FolderPane } from './FolderPane';
import { NO_FOLDER_ID } from './FolderScreen';
import { FolderTreeEmptyState } from './FolderTreeEmptyState';
import { FolderTreeRow } from './FolderTreeRow';
import type { Folder } from '../../../core/schemas/folder';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { HeroScreen } from '../../components/HeroScreen';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SPACE } from '../../constants/theme';
import { useFolderBrowser } from '../../hooks/folders/useFolderBrowser';
import { useFolderDocuments } from '../../hooks/folders/useFolderDocuments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsMigrating } from '../../hooks/useIsMigrating';
import { useIsWide } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import type { TabParams } from '../../navigation/types';
import { listChildren } from '../../utils/folderTree';

export function FoldersScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Folders'>) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { workspaceName } = useMembership();
  const isWide = useIsWide();
  const requestedId = route.params?.folderId ?? NO_FOLDER_ID;
  const browser = useFolderBrowser(requestedId);
  const isMigrating = useIsMigrating();
  const hasRootDocuments =
    Boolean(useFolderDocuments(null, { pageSize: 1 }).data?.length) || isMigrating;
  const [isCreating, setIsCreating] = useState(false);
  const [menuChoice, setMenuChoice] = useState<{ folder: Folder; operation: FolderOperation }>();
  const [firstFolder] = listChildren(browser.tree, null);
  const defaultFolder = hasRootDocuments ? null : firstFolder;
  // Null is the documents that are in no folder. Undefined shows no pane.
  const paneFolder = isWide
    ? (browser.tree.foldersById.get(requestedId) ?? defaultFolder)
    : undefined;

  function openFolder(folderId: string): void {
    if (isWide) navigation.setParams({ folderId });
    else navigate('Folder', { folderId });
  }

  function renderRow(folder: Folder | null) {
    return (
      <FolderTreeRow
        folder={folder}
        browser={browser}
        isOpen={folder === paneFolder}
        onPress={() => openFolder(folder?.id ?? NO_FOLDER_ID)}
        action={
          folder && (
            <FolderMenu
              folder={folder}
              onSelect={(operation) => setMenuChoice({ folder, operation })}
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
      listKey={browser.filterText}
      isScrollable={false}
      actions={<AddButton label={t('folders.create.title')} onPress={() => setIsCreating(true)} />}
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
      <View style={styles.panes}>
        <View style={styles.tree}>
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
        </View>
        {paneFolder !== undefined && <FolderPane folder={paneFolder} />}
      </View>
      {isCreating && <CreateFolderSheet parent={null} onClose={() => setIsCreating(false)} />}
      {menuChoice && (
        <FolderOperationSheet
          folder={browser.tree.foldersById.get(menuChoice.folder.id) ?? menuChoice.folder}
          operation={menuChoice.operation}
          onSubfolderCreated={() => browser.setExpanded(menuChoice.folder.id, true)}
          onClose={() => setMenuChoice(undefined)}
        />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  tree: { flex: 2, minWidth: 300 },
});
