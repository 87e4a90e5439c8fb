import { useTranslation } from 'react-i18next';

import { CreateFolderSheet, RenameFolderSheet } from './FolderNameSheets';
import { HiddenDocumentsNote } from './HiddenDocumentsNote';
import { hasErrorCode } from '../../../core/errors';
import type { Folder } from '../../../core/schemas/folder';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

export type FolderOperation = 'create' | 'rename' | 'delete';

interface FolderOperationSheetProps {
  folder: Folder;
  operation: FolderOperation;
  onSubfolderCreated?: () => void;
  onDeleted?: () => void;
  onClose: () => void;
}

export function FolderOperationSheet({
  folder,
  operation,
  onSubfolderCreated,
  onDeleted,
  onClose,
}: FolderOperationSheetProps) {
  const { t } = useTranslation();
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
  return (
    <ConfirmSheet
      title={t('folders.delete.title', { name: folder.name })}
      message={t('folders.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      action={deletion}
      onConfirm={() => deletion.run({ folderId: folder.id })}
      onClose={onClose}
    >
      {hasErrorCode(deletion.error, 'folder_not_empty') && (
        <HiddenDocumentsNote folderId={folder.id} />
      )}
    </ConfirmSheet>
  );
}
