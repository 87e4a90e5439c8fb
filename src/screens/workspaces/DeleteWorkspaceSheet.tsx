import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { useMembership } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';

/** The navigator shows Workspace select by itself once the membership is gone. */
export function DeleteWorkspaceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { workspaceId, workspaceName } = useMembership();
  const deletion = useCall('deleteWorkspace', {
    onSuccess() {
      showToast(t('continuity.workspace.deleted'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('continuity.workspace.deleteQuestion', { workspaceName })}
      message={t('continuity.workspace.deleteMessage')}
      confirmLabel={t('continuity.workspace.delete')}
      isDestructive
      action={deletion}
      onConfirm={() => deletion.run({ workspaceId })}
      onClose={onClose}
    />
  );
}
