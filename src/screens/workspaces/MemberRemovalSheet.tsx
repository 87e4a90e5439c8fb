import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovalPreview } from './RemovalPreview';
import { isTransientError } from '../../../core/errors';
import type { Membership } from '../../../core/schemas/workspace';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MemberField } from '../../components/MemberField';
import { useCall } from '../../hooks/useCall';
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
  const [successorId, setSuccessorId] = useState<string>();
  const removal = useCall('removeMember', {
    onSuccess() {
      showToast(t(`workspaces.removal.${kind}.done`));
      onRemoved();
    },
  });

  function selectSuccessor(nextId: string): void {
    if (!isTransientError(removal.error)) removal.reset();
    setSuccessorId(nextId);
  }

  return (
    <ConfirmSheet
      title={t(`workspaces.removal.${kind}.question`, { fullName })}
      message={t(`workspaces.removal.${kind}.message`)}
      confirmLabel={t(`workspaces.removal.${kind}.confirm`)}
      isDestructive
      action={removal}
      onConfirm={() => removal.run({ workspaceId, userId, successorId })}
      onClose={onCancel}
    >
      <RemovalPreview person={member} counts={kind === 'active' ? ['held', 'owned'] : ['held']} />
      {kind === 'active' && (
        <MemberField
          label={t('continuity.succession.successor')}
          hint={t('continuity.succession.successorHint')}
          placeholder={t('continuity.succession.later')}
          userId={successorId}
          excludedUserIds={[userId]}
          onChange={selectSuccessor}
        />
      )}
    </ConfirmSheet>
  );
}
