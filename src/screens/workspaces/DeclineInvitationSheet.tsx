import { useTranslation } from 'react-i18next';

import type { Membership } from '../../../core/schemas/workspace';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

interface DeclineInvitationSheetProps {
  invitation: Membership;
  onClose: () => void;
}

export function DeclineInvitationSheet({ invitation, onClose }: DeclineInvitationSheetProps) {
  const { t } = useTranslation();
  const { workspaceId, workspaceName } = invitation;
  const decline = useCall('answerInvitation', {
    onSuccess() {
      showToast(t('workspaces.invitation.declined'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('workspaces.invitation.declineQuestion')}
      message={t('workspaces.invitation.declineMessage', { workspaceName })}
      confirmLabel={t('workspaces.invitation.declineConfirm')}
      isDestructive
      action={decline}
      onConfirm={() => decline.run({ workspaceId, accept: false })}
      onClose={onClose}
    />
  );
}
