import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeclineInvitationSheet } from './DeclineInvitationSheet';
import { getMemberKind, type Membership } from '../../../core/schemas/workspace';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { SPACE } from '../../constants/theme';
import { useCall } from '../../hooks/useCall';

export function InvitationCard({
  invitation,
  onAccepted,
}: {
  invitation: Membership;
  onAccepted?: () => void;
}) {
  const { t } = useTranslation();
  const { workspaceId, workspaceName, inviterName } = invitation;
  const accept = useCall('answerInvitation', { onSuccess: onAccepted });
  const [isDeclining, setIsDeclining] = useState(false);

  return (
    <InfoCard
      icon="mail-unread-outline"
      tone="warning"
      title={workspaceName}
      text={t(`workspaces.invitation.as.${getMemberKind(invitation)}`, { inviterName })}
    >
      <ActionError action={accept} />
      <View style={styles.buttons}>
        <Button
          label={t('workspaces.invitation.decline')}
          aria-label={t('workspaces.invitation.declineLabel', { workspaceName })}
          variant="secondary"
          needsConnection
          disabled={accept.isBusy}
          onPress={() => setIsDeclining(true)}
          style={styles.button}
        />
        <Button
          label={t('workspaces.invitation.accept')}
          aria-label={t('workspaces.invitation.acceptLabel', { workspaceName })}
          needsConnection
          isBusy={accept.isBusy}
          onPress={() => accept.run({ workspaceId, accept: true })}
          style={styles.button}
        />
      </View>
      {isDeclining && (
        <DeclineInvitationSheet invitation={invitation} onClose={() => setIsDeclining(false)} />
      )}
    </InfoCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
