import { useTranslation } from 'react-i18next';

import type { Folder } from '../../../core/schemas/folder';
import { NameSheet } from '../../components/NameSheet';
import { useCall } from '../../hooks/useCall';
import { useNameForm } from '../../hooks/useNameForm';
import { useMembership } from '../../hooks/useSession';

interface CreateFolderSheetProps {
  parent: Folder | null;
  onCreated?: (folderId: string) => void;
  onClose: () => void;
}

export function CreateFolderSheet({ parent, onCreated, onClose }: CreateFolderSheetProps) {
  const { t } = useTranslation();
  const { workspaceId } = useMembership();
  const nameForm = useNameForm();
  const creation = useCall('createFolder', {
    onSuccess({ folderId }) {
      onClose();
      onCreated?.(folderId);
    },
  });
  return (
    <NameSheet
      title={t('folders.create.title')}
      message={parent ? t('folders.create.inside', { name: parent.name }) : undefined}
      confirmLabel={t('folders.create.confirm')}
      nameForm={nameForm}
      field={{ label: t('folders.name') }}
      action={creation}
      onSubmit={(name) => creation.run({ workspaceId, parentId: parent?.id, name })}
      onClose={onClose}
    />
  );
}

export function RenameFolderSheet({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const { t } = useTranslation();
  const nameForm = useNameForm(folder.name);
  const renaming = useCall('renameFolder', { onSuccess: onClose });
  return (
    <NameSheet
      title={t('folders.rename')}
      confirmLabel={t('common.save')}
      nameForm={nameForm}
      field={{ label: t('folders.name') }}
      action={renaming}
      onSubmit={(name) => renaming.run({ folderId: folder.id, name })}
      onClose={onClose}
    />
  );
}
