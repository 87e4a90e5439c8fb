import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../core/errors';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import type { SaveScan } from '../../hooks/scanner/useSaveScan';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';

/** Why the scan was not saved. If its folder is gone, it offers another one. */
export function SaveFailure({ save }: { save: SaveScan }) {
  const { t } = useTranslation();
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  return (
    <>
      <ActionError action={save} />
      {hasErrorCode(save.error, 'folder_not_found') && (
        <Button
          label={t('folders.choose')}
          icon="folder-outline"
          variant="onDark"
          isCompact
          onPress={() => setIsPickingFolder(true)}
        />
      )}
      {isPickingFolder && (
        <FolderPickerSheet
          title={t('folders.choose')}
          selectedId={null}
          onPick={save.saveInFolder}
          onClose={() => setIsPickingFolder(false)}
        />
      )}
    </>
  );
}
