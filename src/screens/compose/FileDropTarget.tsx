import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevice } from '../../hooks/useAppParts';
import { createStylesHook } from '../../hooks/useTheme';
import type { RootParams } from '../../navigation/types';
import { useDroppedFileStore } from '../../stores/droppedFileStore';

/** A file that is dropped on the window starts a document, or replaces the file of the one being edited. */
export function FileDropTarget() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { files } = useDevice();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(
    () =>
      files.subscribeToDrops?.({
        onDragChange: setIsDragging,
        onDrop(file) {
          useDroppedFileStore.setState({ file });
          const currentRoute = navigation.getState().routes.at(-1);
          if (currentRoute?.name === 'EditDocument') return;
          const params =
            currentRoute?.name === 'Folder'
              ? (currentRoute.params as RootParams['Folder'])
              : undefined;
          navigation.navigate('NewDocument', params, { pop: true, merge: true });
        },
      }),
    [files, navigation],
  );

  if (!isDragging) return null;
  return (
    <View style={styles.scrim}>
      <View style={styles.target}>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('compose.drop.title')}
          message={t('compose.drop.message')}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: FIXED_COLORS.scrim,
    pointerEvents: 'none',
  },
  target: {
    width: '100%',
    maxWidth: 520,
    borderRadius: RADIUS.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
