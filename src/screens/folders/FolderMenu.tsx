import { useTranslation } from 'react-i18next';

import type { FolderOperation } from './FolderOperationSheet';
import { canAddSubfolder, canChangeFolder } from '../../../core/folderPermissions';
import type { Folder } from '../../../core/schemas/folder';
import { Menu } from '../../components/Menu';
import { useMembership } from '../../hooks/useSession';

interface FolderMenuProps {
  folder: Folder;
  onSelect: (operation: FolderOperation) => void;
}

export function FolderMenu({ folder, onSelect }: FolderMenuProps) {
  const { t } = useTranslation();
  const canChange = canChangeFolder(folder, useMembership());
  const notes = [
    ...(canAddSubfolder(folder) ? [] : [t('errors.folder_too_deep')]),
    ...(canChange ? [] : [t('errors.folder_owner_required')]),
  ];
  return (
    <Menu
      label={t('folders.menu', { name: folder.name })}
      note={notes.join(' ')}
      items={[
        {
          label: t('folders.create.subfolder'),
          icon: 'add',
          disabled: !canAddSubfolder(folder),
          needsConnection: true,
          onPress: () => onSelect('create'),
        },
        {
          label: t('folders.rename'),
          icon: 'create-outline',
          disabled: !canChange,
          needsConnection: true,
          onPress: () => onSelect('rename'),
        },
        {
          label: t('folders.delete.action'),
          icon: 'trash-outline',
          isDestructive: true,
          disabled: !canChange,
          needsConnection: true,
          onPress: () => onSelect('delete'),
        },
      ]}
    />
  );
}
