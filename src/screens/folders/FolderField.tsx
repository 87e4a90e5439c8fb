import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from './FolderPickerSheet';
import { PickerField } from '../../components/PickerField';
import { useFolders } from '../../hooks/folders/useFolders';
import { formatPath } from '../../utils/folderTree';

interface FolderFieldProps {
  folderId: string | null;
  onChange: (folderId: string | null) => void;
}

/** A labelled form field that shows the chosen folder and opens the folder picker. */
export function FolderField({ folderId, onChange }: FolderFieldProps) {
  const { t } = useTranslation();
  const { tree, data: folders } = useFolders();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getValueText(): string {
    if (folderId === null) return t('folders.noFolder');
    if (!folders) return t('common.loading');
    return formatPath(tree, folderId) || t('folders.choose');
  }

  function pickFolder(pickedId: string | null): void {
    setIsPickerOpen(false);
    onChange(pickedId);
  }

  return (
    <PickerField
      label={t('folders.field')}
      icon="folder-outline"
      valueText={getValueText()}
      onPress={() => setIsPickerOpen(true)}
    >
      {isPickerOpen && (
        <FolderPickerSheet
          title={t('folders.choose')}
          selectedId={folderId}
          onPick={pickFolder}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}
