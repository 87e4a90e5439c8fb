import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Folder } from '../../../core/schemas/folder';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import type { FolderBrowser } from '../../hooks/folders/useFolderBrowser';
import { createStylesHook } from '../../hooks/useTheme';
import { formatPath, listChildren } from '../../utils/folderTree';

/** Deeper levels get a narrow indent, so that the tenth still fits a small phone. */
const WIDE_INDENT_LEVELS = 3;

interface FolderTreeRowProps {
  /** Null for the row of the documents that are in no folder. */
  folder: Folder | null;
  browser: FolderBrowser;
  /** Set in a picker, where the row is a radio button. */
  isSelected?: boolean;
  /** Marks the folder whose documents are shown beside the tree. */
  isOpen?: boolean;
  onPress: () => void;
  /** An icon button at the end of the row. */
  action?: ReactNode;
}

export function FolderTreeRow({
  folder,
  browser,
  isSelected,
  isOpen,
  onPress,
  action,
}: FolderTreeRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tree, isFiltered } = browser;
  const isNested = folder !== null && !isFiltered;
  const level = isNested ? folder.depth - 1 : 0;
  const childCount = isNested ? listChildren(tree, folder.id).length : 0;
  const isExpanded = isNested && browser.expandedIds.includes(folder.id);
  const marginLeft = level * SPACE.xs + Math.min(level, WIDE_INDENT_LEVELS) * SPACE.md;
  const icon = folder ? 'folder' : 'documents-outline';
  const parentPath = folder && isFiltered ? formatPath(tree, folder.parentId) : '';
  const subtitle = childCount > 0 ? t('folders.subfolders', { count: childCount }) : parentPath;

  return (
    <View style={[styles.row, (isSelected || isOpen) && styles.selectedRow, { marginLeft }]}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.main}
      >
        <IconTile icon={isSelected ? 'checkmark' : icon} size={level === 0 ? 40 : 32} />
        <View style={styles.titles}>
          <AppText variant={level === 0 ? 'strong' : 'label'}>
            {folder?.name ?? t('folders.noFolder')}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="caption" isSecondary>
              {subtitle}
            </AppText>
          )}
        </View>
      </Touchable>
      {folder && childCount > 0 && (
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'folders.collapse' : 'folders.expand', { name: folder.name })}
          onPress={() => browser.setExpanded(folder.id, !isExpanded)}
        />
      )}
      {action}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.primary, backgroundColor: tones.primary.fill },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  titles: { flex: 1 },
}));
