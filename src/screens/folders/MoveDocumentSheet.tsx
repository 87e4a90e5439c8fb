import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from './FolderPickerSheet';
import type { DocumentState } from '../../../core/schemas/document';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

export function MoveDocumentSheet({
  state,
  onClose,
}: {
  state: DocumentState;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const move = useCall('moveDocument', {
    onSuccess() {
      showToast(t('folders.move.done'));
      onClose();
    },
  });

  function pickFolder(folderId: string | null): void {
    if (folderId === state.folderId) onClose();
    else move.run({ documentId: state.id, folderId });
  }

  return (
    <FolderPickerSheet
      title={t('folders.move.title')}
      selectedId={state.folderId}
      action={move}
      onPick={pickFolder}
      onClose={onClose}
    />
  );
}
