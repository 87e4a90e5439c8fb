import { RootNavigator } from './RootNavigator';
import { useLanguageSync } from '../hooks/account/useLanguageSync';
import { useTimeZoneSync } from '../hooks/account/useTimeZoneSync';
import { useOwnSignInLink } from '../hooks/auth/useOwnSignInLink';
import { useSignedInUserId } from '../hooks/auth/useSignedInUserId';
import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { usePushAnnouncements } from '../hooks/usePushAnnouncements';
import { SessionContext } from '../hooks/useSession';
import { useSessionState } from '../hooks/useSessionState';
import { LaunchScreen } from '../screens/system/LaunchScreen';

/** Mounts the navigator once it is known who is signed in, so that a link resolves against the right stack. */
export function SessionGate() {
  const userId = useSignedInUserId();
  useDeviceRegistration();
  if (userId === undefined) return <LaunchScreen />;
  return userId === null ? <RootNavigator /> : <SignedInNavigator key={userId} userId={userId} />;
}

function SignedInNavigator({ userId }: { userId: string }) {
  const session = useSessionState(userId);
  if (!session.data) return <LaunchScreen error={session.error} onRetry={session.refetch} />;
  return (
    <SessionContext value={session.data}>
      <SessionEffects />
      <RootNavigator />
    </SessionContext>
  );
}

/** A component of its own, so that the state of these hooks does not render the navigator again. */
function SessionEffects() {
  useLanguageSync();
  useTimeZoneSync();
  useOwnSignInLink();
  usePushAnnouncements();
  return null;
}
