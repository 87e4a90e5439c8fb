import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreateFolderSheet } from './FolderNameSheets';
import { FolderTreeEmptyState } from './FolderTreeEmptyState';
import { FolderTreeRow } from './FolderTreeRow';
import type { Folder } from '../../../core/schemas/folder';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SPACE } from '../../constants/theme';
import { useFolderBrowser } from '../../hooks/folders/useFolderBrowser';
import type { Action } from '../../hooks/useAction';

interface FolderPickerSheetProps {
  title: string;
  selectedId: string | null;
  /** The action that `onPick` runs, for its progress and its error. */
  action?: Pick<Action, 'isBusy' | 'error' | 'retry'>;
  onPick: (folderId: string | null) => void;
  onClose: () => void;
}

export function FolderPickerSheet({
  title,
  selectedId,
  action,
  onPick,
  onClose,
}: FolderPickerSheetProps) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating)
    return (
      <CreateFolderSheet parent={null} onCreated={onPick} onClose={() => setIsCreating(false)} />
    );

  const footer = (
    <>
      {action && <ActionError action={action} />}
      <Button
        label={t(action?.isBusy ? 'folders.saving' : 'folders.create.title')}
        icon="add"
        variant="secondary"
        isBusy={action?.isBusy}
        needsConnection
        onPress={() => setIsCreating(true)}
      />
    </>
  );

  return (
    <Sheet title={title} action={action} onClose={onClose} isScrollable={false} footer={footer}>
      <FolderOptions selectedId={selectedId} onPick={onPick} />
    </Sheet>
  );
}

function FolderOptions({
  selectedId,
  onPick,
}: Pick<FolderPickerSheetProps, 'selectedId' | 'onPick'>) {
  const { t } = useTranslation();
  const browser = useFolderBrowser(selectedId);

  function renderRow(folder: Folder | null) {
    const folderId = folder?.id ?? null;
    return (
      <FolderTreeRow
        folder={folder}
        browser={browser}
        isSelected={folderId === selectedId}
        onPress={() => onPick(folderId)}
      />
    );
  }

  return (
    <>
      {browser.isFilterable && (
        <View style={styles.filter}>
          <SearchField
            label={t('folders.filter')}
            value={browser.filterText}
            onChangeText={browser.setFilterText}
          />
        </View>
      )}
      <PagedList
        source={browser.source}
        rowGap={SPACE.sm}
        header={browser.isFiltered ? undefined : renderRow(null)}
        renderItem={renderRow}
        empty={<FolderTreeEmptyState isFiltered={browser.isFiltered} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: SPACE.gutter } });
