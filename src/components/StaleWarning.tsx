import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Callout } from './Callout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../stores/networkStore';

/** For data whose listener is disconnected. Offline, the app's banner already says so. */
export function StaleWarning({
  message,
  style,
}: {
  message: string;
  style?: StyleProp<ViewStyle>;
}) {
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? null : message);
  if (isOffline) return null;
  return (
    <View role="status" style={style}>
      <Callout tone="warning" icon="cloud-offline-outline" message={message} />
    </View>
  );
}
