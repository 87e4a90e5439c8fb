import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreateFolderSheet, RenameFolderSheet } from './FolderNameSheets';
import { canAddSubfolder, canChangeFolder } from '../../../core/folderPermissions';
import type { Folder } from '../../../core/schemas/folder';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SPACE } from '../../constants/theme';
import { useCall } from '../../hooks/useCall';
import { useMembership } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';

interface FolderMenuSheetProps {
  folder: Folder;
  onSubfolderCreated?: () => void;
  onDeleted?: () => void;
  onClose: () => void;
}

/** The operations on one folder. The chosen one's sheet replaces the menu. */
export function FolderMenuSheet({
  folder,
  onSubfolderCreated,
  onDeleted,
  onClose,
}: FolderMenuSheetProps) {
  const { t } = useTranslation();
  const canChange = canChangeFolder(folder, useMembership());
  const [operation, setOperation] = useState<'create' | 'rename' | 'delete'>();
  const deletion = useCall('deleteFolder', {
    onSuccess() {
      showToast(t('folders.delete.done'));
      onClose();
      onDeleted?.();
    },
  });

  if (operation === 'create')
    return <CreateFolderSheet parent={folder} onCreated={onSubfolderCreated} onClose={onClose} />;
  if (operation === 'rename') return <RenameFolderSheet folder={folder} onClose={onClose} />;
  if (operation === 'delete') {
    return (
      <ConfirmSheet
        title={t('folders.delete.title', { name: folder.name })}
        message={t('folders.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        action={deletion}
        onConfirm={() => deletion.run({ folderId: folder.id })}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={folder.name} onClose={onClose}>
      <View style={styles.rows}>
        <ListRow
          icon="add"
          title={t('folders.create.subfolder')}
          disabled={!canAddSubfolder(folder)}
          needsConnection
          onPress={() => setOperation('create')}
        />
        <ListRow
          icon="create-outline"
          title={t('folders.rename')}
          disabled={!canChange}
          needsConnection
          onPress={() => setOperation('rename')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('folders.delete.action')}
          disabled={!canChange}
          needsConnection
          onPress={() => setOperation('delete')}
        />
      </View>
      {!canAddSubfolder(folder) && <Callout message={t('errors.folder_too_deep')} />}
      {!canChange && <Callout message={t('errors.folder_owner_required')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });
