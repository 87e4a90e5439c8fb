import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppParts } from './useAppParts';

/** In the foreground the badge changes by itself, which a screen reader would not mention. */
export function usePushAnnouncements(): void {
  const { pushGateway } = useAppParts();
  useEffect(
    () =>
      pushGateway?.onReceive(({ title, body }) =>
        AccessibilityInfo.announceForAccessibility(`${title}: ${body}`),
      ),
    [pushGateway],
  );
}
