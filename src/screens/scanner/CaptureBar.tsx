import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

interface CaptureBarProps {
  /** Without a shutter, adding photos takes its place as the main action. */
  shutter: ReactNode;
  canFinish: boolean;
  onAddPhotos: () => void;
  /** Absent during a retake. */
  onDone?: () => void;
}

export function CaptureBar({ shutter, canFinish, onAddPhotos, onDone }: CaptureBarProps) {
  const { t } = useTranslation();
  const LibraryButton = shutter ? IconButton : Button;
  return (
    <>
      <View style={styles.start}>
        <LibraryButton
          icon="images-outline"
          label={t('scanner.addFromLibrary')}
          variant="onDark"
          onPress={onAddPhotos}
        />
      </View>
      {shutter}
      <View style={shutter ? styles.end : undefined}>
        {onDone && (
          <Button
            label={t('common.done')}
            variant={canFinish ? 'accent' : 'onDark'}
            disabled={!canFinish}
            needsConnection
            onPress={onDone}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ start: { flex: 1 }, end: { flex: 1, alignItems: 'flex-end' } });
