import { useTranslation } from 'react-i18next';

import type { Membership } from '../../../core/schemas/workspace';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

interface MemberRemovalSheetProps {
  member: Membership;
  onRemoved: () => void;
  onCancel: () => void;
}

/** Confirms the removal of a member, or the revocation of an invitation. */
export function MemberRemovalSheet({ member, onRemoved, onCancel }: MemberRemovalSheetProps) {
  const { t } = useTranslation();
  const { workspaceId, userId, fullName, status } = member;
  const removal = useCall('removeMember', {
    onSuccess() {
      showToast(t(`workspaces.removal.${status}.done`));
      onRemoved();
    },
  });
  return (
    <ConfirmSheet
      title={t(`workspaces.removal.${status}.question`, { fullName })}
      message={t(`workspaces.removal.${status}.message`)}
      confirmLabel={t(`workspaces.removal.${status}.confirm`)}
      isDestructive
      action={removal}
      onConfirm={() => removal.run({ workspaceId, userId })}
      onClose={onCancel}
    />
  );
}
