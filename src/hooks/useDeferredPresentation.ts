import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useSheetStore } from '../stores/sheetStore';

/** An unmounted modal emits no `onDismiss`, so the end of its dismissal cannot be observed. */
const DISMISSAL_DELAY_MS = 80;

/**
 * Registers an open sheet, and returns whether its modal may be presented. iOS can drop a
 * presentation that starts during a dismissal, so a sheet that replaces another one waits.
 */
export function useDeferredPresentation(): boolean {
  const [isDeferred, setIsDeferred] = useState(
    () => Platform.OS === 'ios' && useSheetStore.getState().openCount > 0,
  );

  useEffect(() => {
    // `KeyboardAvoidingView` ignores a keyboard that was open before its mount.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, []);

  useEffect(() => {
    if (!isDeferred) return;
    const timer = setTimeout(() => setIsDeferred(false), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDeferred]);

  return !isDeferred;
}
