import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { Membership } from '../../../core/schemas/workspace';
import { ActionError } from '../../components/ActionError';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { useRemovalPreview } from '../../hooks/workspaces/useRemovalPreview';
import { showToast } from '../../stores/toastStore';

interface MemberRemovalSheetProps {
  member: Membership;
  onRemoved: () => void;
  onCancel: () => void;
}

export function getRemovalKind({ isGuest, status }: Membership) {
  return isGuest ? 'guest' : status;
}

/** Confirms the removal of a member or a guest, or the revocation of an invitation. */
export function MemberRemovalSheet({ member, onRemoved, onCancel }: MemberRemovalSheetProps) {
  const { t } = useTranslation();
  const { workspaceId, userId, fullName } = member;
  const kind = getRemovalKind(member);
  const removal = useCall('removeMember', {
    onSuccess() {
      showToast(t(`workspaces.removal.${kind}.done`));
      onRemoved();
    },
  });
  return (
    <ConfirmSheet
      title={t(`workspaces.removal.${kind}.question`, { fullName })}
      message={t(`workspaces.removal.${kind}.message`)}
      confirmLabel={t(`workspaces.removal.${kind}.confirm`)}
      isDestructive
      action={removal}
      onConfirm={() => removal.run({ workspaceId, userId })}
      onClose={onCancel}
    >
      {member.isGuest && <CopyWarning guest={member} />}
    </ConfirmSheet>
  );
}

function CopyWarning({ guest }: { guest: Membership }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useRemovalPreview(guest);
  if (error) return <ActionError action={{ error, retry: () => void refetch() }} />;
  if (!data) return <ActivityIndicator aria-label={t('common.loading')} />;
  return (
    data.isAwaitingCopy && (
      <Callout
        tone="warning"
        icon="warning-outline"
        message={t('workspaces.removal.awaitingCopy')}
      />
    )
  );
}
