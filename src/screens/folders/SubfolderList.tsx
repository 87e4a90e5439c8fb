import { FlatList, StyleSheet, View } from 'react-native';

import type { Folder } from '../../../core/schemas/folder';
import { Pill } from '../../components/Pill';
import { SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SubfolderList({ subfolders }: { subfolders: Folder[] }) {
  const navigation = useAppNavigation();
  if (subfolders.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={subfolders}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <Pill
            icon="folder"
            label={item.name}
            onPress={() => navigation.push('Folder', { folderId: item.id })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  item: { maxWidth: 260 },
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
});
