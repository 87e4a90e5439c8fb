import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { LocalFile } from '../../device/fileAccess';
import { useDroppedFileStore } from '../../stores/droppedFileStore';

/** Passes a file that was dropped on the window to `onDropped`, once this screen has the focus. */
export function useDroppedFile(onDropped: (file: LocalFile) => void): void {
  const isFocused = useIsFocused();
  const droppedFile = useDroppedFileStore((store) => store.file);
  const handleDrop = useEffectEvent(onDropped);
  useEffect(() => {
    if (!droppedFile || !isFocused) return;
    useDroppedFileStore.setState({ file: null });
    handleDrop(droppedFile);
  }, [droppedFile, isFocused]);
}
