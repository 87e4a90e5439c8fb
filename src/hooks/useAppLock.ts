import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { type Action, useAction } from './useAction';
import { useDevice } from './useAppParts';
import { MINUTE_MS } from '../../core/durations';
import { usePreferencesStore } from '../stores/preferencesStore';

/** On Android a picker or a permission dialog also puts the app in the background. */
const GRACE_PERIOD_MS = MINUTE_MS;

interface AppLock {
  isLocked: boolean;
  /** Also true in the background, so that no frame of content precedes the lock at the return. */
  isCovered: boolean;
  unlock: Action;
}

function hasGracePeriodEnded(backgroundedAt: number): boolean {
  const elapsedMs = Date.now() - backgroundedAt;
  // A negative duration means that the clock was set back.
  return elapsedMs < 0 || elapsedMs >= GRACE_PERIOD_MS;
}

/** If the setting is on, locks the app at launch and after the grace period in the background. */
export function useAppLock(): AppLock {
  const { t } = useTranslation();
  const { screenLock } = useDevice();
  const isEnabled = usePreferencesStore((store) => store.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundedAtRef = useRef<number>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && usePreferencesStore.getState().isAppLockEnabled) {
        backgroundedAtRef.current ??= Date.now();
        setIsInBackground(true);
      } else if (state === 'active') {
        const backgroundedAt = backgroundedAtRef.current;
        if (backgroundedAt !== null && hasGracePeriodEnded(backgroundedAt)) setIsLocked(true);
        backgroundedAtRef.current = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, []);

  async function unlockApp(): Promise<void> {
    // Only its owner can remove a phone's screen lock, and that must not lock them out for good.
    const needsPrompt = screenLock && (await screenLock.isConfigured());
    if (needsPrompt && !(await screenLock.authenticateOwner(t('phone.lock.prompt')))) return;
    // Android's passcode prompt is an activity of its own, and the time in it is not time away.
    backgroundedAtRef.current = null;
    setIsLocked(false);
  }

  const unlock = useAction(unlockApp, { needsConnection: false });
  return { isLocked, isCovered: isLocked || isInBackground, unlock };
}
