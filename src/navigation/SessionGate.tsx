import { RootNavigator } from './RootNavigator';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { SessionContext } from '../hooks/useSession';
import { useSessionState, useSignedInUserId } from '../hooks/useSessionState';
import { LaunchScreen } from '../screens/system/LaunchScreen';

/** Mounts the navigator once it is known who is signed in, so that a link resolves against the right stack. */
export function SessionGate() {
  const userId = useSignedInUserId();
  if (userId === undefined) return <LaunchScreen />;
  return userId === null ? <RootNavigator /> : <SignedInNavigator key={userId} userId={userId} />;
}

function SignedInNavigator({ userId }: { userId: string }) {
  const session = useSessionState(userId);
  usePushRegistration(userId);
  if (!session.data) return <LaunchScreen error={session.error} onRetry={session.refetch} />;
  return (
    <SessionContext value={session.data}>
      <RootNavigator />
    </SessionContext>
  );
}
