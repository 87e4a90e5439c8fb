import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { useMembership } from '../../hooks/useSession';

/** The navigator shows Workspace select by itself once the membership is gone. */
export function LeaveWorkspaceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { workspaceId, workspaceName, isGuest } = useMembership();
  const leave = useCall('leaveWorkspace', { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('workspaces.leave.question', { workspaceName })}
      message={t(isGuest ? 'workspaces.leave.guestMessage' : 'workspaces.leave.message')}
      confirmLabel={t('workspaces.leave.action')}
      isDestructive
      action={leave}
      onConfirm={() => leave.run({ workspaceId })}
      onClose={onClose}
    />
  );
}
