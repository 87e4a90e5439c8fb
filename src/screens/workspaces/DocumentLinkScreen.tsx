import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationCard } from './InvitationCard';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useCall } from '../../hooks/useCall';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { clearPendingDocument, usePreferencesStore } from '../../stores/preferencesStore';
import { findLinkMembership } from '../../utils/findLinkMembership';

/**
 * Shown while the user has no active membership for a mailed link. `usePendingDocument` replaces
 * it with the document once they have.
 */
export function DocumentLinkScreen({ navigation }: ScreenProps<'DocumentLink'>) {
  const { t } = useTranslation();
  useEffect(() => navigation.addListener('beforeRemove', clearPendingDocument), [navigation]);
  const startScreen = useSession().membership ? 'Tabs' : 'Workspaces';
  return (
    <Screen title={t('guests.link.title')}>
      <LinkStatus onClose={() => navigation.popTo(startScreen)} />
    </Screen>
  );
}

function LinkStatus({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { user, memberships } = useSession();
  const recipient = usePreferencesStore((store) => store.linkRecipient);
  const signOut = useSignOut();
  const invitation = recipient && findLinkMembership(memberships, recipient);

  if (invitation?.isGuest) return <GuestAcceptance workspaceId={invitation.workspaceId} />;
  if (invitation) {
    return (
      <>
        <AppText isSecondary>{t('guests.link.acceptFirst')}</AppText>
        <InvitationCard invitation={invitation} />
      </>
    );
  }
  if (recipient && recipient.email !== user.email) {
    const addresses = { recipientEmail: recipient.email, email: user.email };
    return (
      <EmptyState
        icon="person-circle-outline"
        title={t('guests.link.otherAccountTitle')}
        message={t('guests.link.otherAccountMessage', addresses)}
      >
        <ActionError action={signOut} />
        <Button
          label={t('guests.link.switchAccount')}
          isBusy={signOut.isBusy}
          onPress={() => signOut.run()}
        />
        <Button label={t('guests.link.stay')} variant="text" onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="unlink-outline"
      title={t('guests.link.endedTitle')}
      message={t('guests.link.endedMessage')}
    >
      <Button label={t('guests.link.close')} variant="secondary" onPress={onClose} />
    </EmptyState>
  );
}

/** A guest accepts by following their link, because it gives them nothing but that document. */
function GuestAcceptance({ workspaceId }: { workspaceId: string }) {
  const acceptance = useCall('answerInvitation');
  const acceptInvitation = useEffectEvent(() => acceptance.run({ workspaceId, accept: true }));
  useEffect(() => acceptInvitation(), [workspaceId]);
  return acceptance.error ? (
    <ErrorState error={acceptance.error} onRetry={acceptance.retry} />
  ) : (
    <Skeleton />
  );
}
