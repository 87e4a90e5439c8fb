import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from './FolderPickerSheet';
import { AppText } from '../../components/AppText';
import { Field, getInputBoxStyle } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import { useFolders } from '../../hooks/folders/useFolders';
import { createStylesHook } from '../../hooks/useTheme';
import { formatPath } from '../../utils/folderTree';

interface FolderFieldProps {
  folderId: string | null;
  onChange: (folderId: string | null) => void;
}

/** A labelled form field that shows the chosen folder and opens the folder picker. */
export function FolderField({ folderId, onChange }: FolderFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <Field label={t('folders.field')}>
      <Touchable
        aria-label={t('folders.fieldValue', { name: getValueText() })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.control}
      >
        <Icon name="folder-outline" />
        <AppText style={styles.value}>{getValueText()}</AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isPickerOpen && (
        <FolderPickerSheet
          title={t('folders.choose')}
          selectedId={folderId}
          onPick={pickFolder}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    ...getInputBoxStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  value: { flex: 1 },
}));
