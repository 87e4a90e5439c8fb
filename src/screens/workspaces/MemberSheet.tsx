import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemovalKind, MemberRemovalSheet } from './MemberRemovalSheet';
import { RolePicker } from './RolePicker';
import type { Membership, WorkspaceRole } from '../../../core/schemas/workspace';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { MailProblemLabel } from '../../components/MailProblemLabel';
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
  const { workspaceId, userId, email, fullName, status, isGuest } = member;
  const isCurrentUser = useSession().user.id === userId;
  const [selectedRole, setSelectedRole] = useState<WorkspaceRole>();
  const role = selectedRole ?? member.role;
  const [isRemoving, setIsRemoving] = useState(false);
  const invitation = useInvitation(onClose);
  const roleChange = useCall('changeMemberRole', {
    onSuccess() {
      showToast(t('workspaces.members.roleChanged'));
      onClose();
    },
  });

  /** An earlier failure, and its Retry, were about another role. */
  function selectRole(nextRole: WorkspaceRole): void {
    setSelectedRole(nextRole);
    roleChange.reset();
    invitation.reset();
  }

  if (isRemoving) {
    return (
      <MemberRemovalSheet
        member={member}
        onRemoved={onClose}
        onCancel={() => setIsRemoving(false)}
      />
    );
  }
  return (
    <Sheet title={fullName} action={roleChange.isBusy ? roleChange : invitation} onClose={onClose}>
      <AppText isSecondary selectable>
        {status === 'invited' && !isGuest && !member.mailProblem
          ? t('workspaces.members.invitedOn', { date: formatDate(member.createdAt) })
          : email}
      </AppText>
      <MailProblemLabel member={member} />
      {isGuest ? (
        <Callout
          tone="neutral"
          title={t('workspaces.roles.guest')}
          message={t('workspaces.roleHints.guest')}
        />
      ) : (
        <>
          <RolePicker kinds={['member', 'admin']} value={role} onChange={selectRole} />
          <ActionError action={roleChange.error ? roleChange : invitation} />
          <Button
            label={t('workspaces.members.changeRole')}
            disabled={role === member.role}
            isBusy={roleChange.isBusy}
            onPress={() => roleChange.run({ workspaceId, userId, role })}
          />
        </>
      )}
      {status === 'invited' && !isGuest && (
        <Button
          label={t('workspaces.invite.resend')}
          variant="secondary"
          isBusy={invitation.isBusy}
          onPress={() => invitation.run({ workspaceId, email, role })}
        />
      )}
      {!isCurrentUser && (
        <Button
          label={t(`workspaces.removal.${getRemovalKind(member)}.action`)}
          variant="dangerText"
          onPress={() => setIsRemoving(true)}
        />
      )}
    </Sheet>
  );
}
