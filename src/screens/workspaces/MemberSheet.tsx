import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRemovalForm } from './MemberRemovalForm';
import { RolePicker } from './RolePicker';
import type { Membership, WorkspaceRole } from '../../../core/schemas/workspace';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useInvitation } from '../../hooks/workspaces/useInvitation';
import { showToast } from '../../stores/toastStore';

/** What an admin can do with one member or invitation. */
export function MemberSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { workspaceId, userId, email, fullName, status } = member;
  const isCurrentUser = useSession().user.id === userId;
  const [role, setRole] = useState<WorkspaceRole>(member.role);
  const [isRemoving, setIsRemoving] = useState(false);
  const invitation = useInvitation(onClose);
  const roleChange = useCall('changeMemberRole', {
    onSuccess() {
      showToast(t('workspaces.members.roleChanged'));
      onClose();
    },
  });

  if (isRemoving) {
    return (
      <Sheet title={t(`workspaces.removal.${status}.question`, { fullName })} onClose={onClose}>
        <MemberRemovalForm
          member={member}
          onRemoved={onClose}
          onCancel={() => setIsRemoving(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={fullName} onClose={onClose}>
      <AppText isSecondary selectable>
        {status === 'invited'
          ? t('workspaces.members.invitedOn', { date: formatDate(member.createdAt) })
          : email}
      </AppText>
      <RolePicker value={role} onChange={setRole} />
      <ActionError action={roleChange.error ? roleChange : invitation} />
      <Button
        label={t('workspaces.members.changeRole')}
        disabled={role === member.role}
        isBusy={roleChange.isBusy}
        onPress={() => roleChange.run({ workspaceId, userId, role })}
      />
      {status === 'invited' && (
        <Button
          label={t('workspaces.invite.resend')}
          variant="secondary"
          isBusy={invitation.isBusy}
          onPress={() => invitation.run({ workspaceId, email, role })}
        />
      )}
      {!isCurrentUser && (
        <Button
          label={t(`workspaces.removal.${status}.action`)}
          variant="dangerText"
          onPress={() => setIsRemoving(true)}
        />
      )}
    </Sheet>
  );
}
