import { AccessibilityInfo, BackHandler } from 'react-native';

import type { Device } from '../device';

export const captureFocus: Device['captureFocus'] = (heading, onDismiss) => {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onDismiss();
    return true;
  });
  return () => subscription.remove();
};
