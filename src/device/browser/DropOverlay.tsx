import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { DropOverlayProps } from '../fileAccess';

/** Lets the window accept dragged files, and covers it during the drag. */
export function DropOverlay(text: DropOverlayProps) {
  const styles = useStyles();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    function handleDragEvent(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // By default the browser would open the file in place of the app.
      event.preventDefault();
      const hasLeftWindow = event.type === 'dragleave' && event.relatedTarget === null;
      setIsDragging(event.type !== 'drop' && !hasLeftWindow);
    }

    const listeners = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, handleDragEvent, { signal: listeners.signal });
    }
    return () => listeners.abort();
  }, []);

  if (!isDragging) return null;
  return (
    <View style={styles.scrim}>
      <View style={styles.target}>
        <EmptyState icon="cloud-upload-outline" {...text} />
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
