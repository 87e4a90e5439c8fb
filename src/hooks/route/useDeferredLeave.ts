import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { areLeaveGuardsBypassed } from '../../utils/leaveGuardBypass';
import { useAppNavigation } from '../useAppNavigation';

/**
 * Holds Back until the save in flight has succeeded, and drops it if the save fails.
 * Returns whether a navigation is being held.
 */
export function useDeferredLeave(isSaving: boolean, hasSaveFailed: boolean): boolean {
  const navigation = useAppNavigation();
  const deferredActionRef = useRef<NavigationAction>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  if (isLeaving && !isSaving) setIsLeaving(false);

  usePreventRemove(isSaving, ({ data: { action } }) => {
    if (areLeaveGuardsBypassed()) return navigation.dispatch(action);
    // React Navigation marks `action` to skip this screen's guards, which must still ask about other input.
    const { type, payload, source, target } = action;
    deferredActionRef.current = { type, payload, source, target };
    setIsLeaving(true);
  });
  useEffect(() => {
    const action = deferredActionRef.current;
    if (!action || isSaving) return;
    deferredActionRef.current = null;
    if (!hasSaveFailed) navigation.dispatch(action);
  }, [isSaving, hasSaveFailed, navigation]);

  return isLeaving;
}
