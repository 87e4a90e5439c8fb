import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';

import { useIsLocked } from './useIsLocked';
import { useNetworkStore } from '../stores/networkStore';
import { isUnderTapShield, raiseTapShield } from '../stores/tapShieldStore';
import { showToast } from '../stores/toastStore';

export interface PressProps {
  onPress: () => void;
  disabled?: boolean;
  /** Offline, the control looks disabled and a tap on it shows "Connection needed". */
  needsConnection?: boolean;
  /** Each tap of a quick series counts, as on a zoom button. */
  isRepeatable?: boolean;
}

/** What all controls do with a press: nothing on a double tap's second tap, in a locked form or offline. */
export function usePressHandler({ onPress, disabled, needsConnection, isRepeatable }: PressProps) {
  const { t } = useTranslation();
  const isDisabled = useIsLocked() || disabled === true;
  const isBlockedOffline = useNetworkStore((store) => store.isOffline && needsConnection === true);

  function handlePress(event?: GestureResponderEvent): void {
    if (isDisabled) return;
    if (isBlockedOffline) return showToast(t('errors.connection_needed'));

    // A press by keyboard or screen reader has no position, and in a browser may have no `nativeEvent`.
    if (event?.nativeEvent?.pageX) {
      const position = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
      // A phone queues touches while JavaScript is busy, so they can precede the shield's render.
      if (isUnderTapShield(position)) return;
      if (!isRepeatable) raiseTapShield(position);
    }
    onPress();
  }

  return { handlePress, isDisabled, isBlockedOffline };
}
