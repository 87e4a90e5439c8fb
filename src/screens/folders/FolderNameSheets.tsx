import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Folder, folderDetailsSchema } from '../../../core/schemas/folder';
import type { ConfirmSheetProps } from '../../components/ConfirmSheet';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import type { Action } from '../../hooks/useAction';
import { useCall } from '../../hooks/useCall';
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
      initialName=""
      action={creation}
      onSubmit={(name) => creation.run({ workspaceId, parentId: parent?.id, name })}
      onClose={onClose}
    />
  );
}

export function RenameFolderSheet({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const { t } = useTranslation();
  const renaming = useCall('renameFolder', { onSuccess: onClose });
  return (
    <FolderNameSheet
      title={t('folders.rename')}
      confirmLabel={t('common.save')}
      initialName={folder.name}
      action={renaming}
      onSubmit={(name) => renaming.run({ folderId: folder.id, name })}
      onClose={onClose}
    />
  );
}

interface FolderNameSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  action: Omit<Action, 'run'>;
  initialName: string;
  onSubmit: (name: string) => void;
}

function FolderNameSheet({ initialName, onSubmit, ...sheetProps }: FolderNameSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(folderDetailsSchema),
    defaultValues: { name: initialName },
  });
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
