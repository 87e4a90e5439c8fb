import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { areLeaveGuardsBypassed } from '../../utils/leaveGuardBypass';
import { useAppNavigation } from '../useAppNavigation';

/**
 * Holds Back until the save in flight has succeeded, and drops it if the save fails.
 * Returns whether a navigation is being held.
 */
export function useDeferredLeave(isSaving: boolean, hasSaveFailed: boolean): boolean {
  const navigation = useAppNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  if (deferredAction && hasSaveFailed) setDeferredAction(null);

  usePreventRemove(isSaving, ({ data: { action } }) => {
    if (areLeaveGuardsBypassed()) return navigation.dispatch(action);
    // React Navigation marks `action` to skip this screen's guards, which must still ask about other input.
    const { type, payload, source, target } = action;
    setDeferredAction({ type, payload, source, target });
  });
  useEffect(() => {
    if (deferredAction && !isSaving) navigation.dispatch(deferredAction);
  }, [deferredAction, isSaving, navigation]);

  return deferredAction !== null && isSaving;
}
