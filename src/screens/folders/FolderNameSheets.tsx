import { useTranslation } from 'react-i18next';

import { type Folder, folderDetailsSchema } from '../../../core/schemas/folder';
import type { ConfirmSheetProps } from '../../components/ConfirmSheet';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import type { Action } from '../../hooks/useAction';
import { useCall } from '../../hooks/useCall';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useMembership } from '../../hooks/useSession';

interface CreateFolderSheetProps {
  parent: Folder | null;
  onCreated?: (folderId: string) => void;
  onClose: () => void;
}

export function CreateFolderSheet({ parent, onCreated, onClose }: CreateFolderSheetProps) {
  const { t } = useTranslation();
  const { workspaceId } = useMembership();
  const creation = useCall('createFolder', {
    onSuccess({ folderId }) {
      onClose();
      onCreated?.(folderId);
    },
  });
  return (
    <FolderNameSheet
      title={t('folders.create.title')}
      message={parent ? t('folders.create.inside', { name: parent.name }) : undefined}
      confirmLabel={t('folders.create.confirm')}
      storedName=""
      action={creation}
      onSubmit={(name) => creation.run({ workspaceId, parentId: parent?.id, name })}
      onClose={onClose}
    />
  );
}

export function RenameFolderSheet({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const { t } = useTranslation();
  const renaming = useCall('renameFolder', { onSuccess: onClose });

  function saveName(name: string): void {
    if (name === folder.name) onClose();
    else renaming.run({ folderId: folder.id, name });
  }

  return (
    <FolderNameSheet
      title={t('folders.rename')}
      confirmLabel={t('common.save')}
      storedName={folder.name}
      action={renaming}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}

interface FolderNameSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  action: Omit<Action, 'run'>;
  storedName: string;
  onSubmit: (name: string) => void;
}

function FolderNameSheet({ storedName, onSubmit, ...sheetProps }: FolderNameSheetProps) {
  const { t } = useTranslation();
  const { form } = useRecordForm(folderDetailsSchema, { name: storedName });
  const submitName = ({ name }: { name: string }) => onSubmit(name);
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={submitName}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('folders.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(submitName)}
      />
    </FormSheet>
  );
}
