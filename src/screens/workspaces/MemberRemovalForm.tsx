import { useTranslation } from 'react-i18next';

import type { Membership } from '../../../core/schemas/workspace';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

interface MemberRemovalFormProps {
  member: Membership;
  onRemoved: () => void;
  onCancel: () => void;
}

/** Confirms the removal of a member, or the revocation of an invitation. */
export function MemberRemovalForm({ member, onRemoved, onCancel }: MemberRemovalFormProps) {
  const { t } = useTranslation();
  const { workspaceId, userId, status } = member;
  const removal = useCall('removeMember', {
    onSuccess() {
      showToast(t(`workspaces.removal.${status}.done`));
      onRemoved();
    },
  });
  return (
    <>
      <AppText isSecondary>{t(`workspaces.removal.${status}.message`)}</AppText>
      <ActionError action={removal} />
      <Button
        label={t(`workspaces.removal.${status}.confirm`)}
        variant="danger"
        isBusy={removal.isBusy}
        onPress={() => removal.run({ workspaceId, userId })}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </>
  );
}
