import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FolderDocumentList } from './FolderDocumentList';
import type { Folder } from '../../../core/schemas/folder';
import { AddDocumentButton } from '../../components/AddDocumentButton';
import { AppText } from '../../components/AppText';
import { SPACE } from '../../constants/theme';

/** The open folder's documents, beside the tree in a wide window. */
export function FolderPane({ folder }: { folder: Folder | null }) {
  const { t } = useTranslation();
  const folderId = folder?.id ?? null;
  return (
    <View style={styles.pane}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {folder?.name ?? t('folders.noFolder')}
        </AppText>
        <AddDocumentButton folderId={folderId} variant="secondary" isCompact />
      </View>
      <FolderDocumentList key={folderId} folderId={folderId} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The tree's own gutter already separates the two lists.
  pane: { flex: 5, marginLeft: -SPACE.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
  },
  title: { flex: 1, paddingLeft: SPACE.xs },
});
