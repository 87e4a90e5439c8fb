import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDevice } from '../hooks/useAppParts';

/** Asks before the user leaves a screen with unsaved work. After a save, leave by `replace` or `popTo`. */
export function LeaveGuard({
  hasUnsavedWork,
  title,
  message,
  onBack,
}: {
  hasUnsavedWork: boolean;
  title?: string;
  message?: string;
  /** Takes over Back while the screen has an earlier step of its own to return to. */
  onBack?: () => void;
}) {
  const navigation = useAppNavigation();
  const { guardUnload } = useDevice();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(() => (hasUnsavedWork ? guardUnload?.() : undefined), [hasUnsavedWork, guardUnload]);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (action.type === 'REPLACE' || action.type === 'POP_TO') navigation.dispatch(action);
    else if (onBack && (action.type === 'GO_BACK' || action.type === 'POP')) onBack();
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      title={title}
      message={message}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
