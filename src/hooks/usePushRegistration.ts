import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppParts } from './useAppParts';
import { AppError } from '../../core/errors';
import { registerPushToken } from '../services/pushService';

/** Registers this device with the entry's push gateway, if it has handed one in. */
export function usePushRegistration(userId: string): void {
  const { pushGateway, crashReporter } = useAppParts();
  useEffect(() => {
    if (!pushGateway) return;
    // A failure is not shown: notices still arrive in the app and by mail, and the next launch retries.
    registerPushToken(pushGateway, userId).catch((error: unknown) => {
      if (!(error instanceof AppError)) crashReporter.reportError(error);
    });
    // In the foreground the badge changes by itself, which a screen reader would not mention.
    return pushGateway.onReceive(({ title, body }) =>
      AccessibilityInfo.announceForAccessibility(`${title}: ${body}`),
    );
  }, [pushGateway, crashReporter, userId]);
}
