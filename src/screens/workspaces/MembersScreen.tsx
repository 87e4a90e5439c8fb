import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { EmptyState } from '../../components/EmptyState';
import { FooterButton } from '../../components/FooterButton';
import { Screen } from '../../components/Screen';
import { useMembership } from '../../hooks/useSession';

export function MembersScreen() {
  const { t } = useTranslation();
  const { role, workspaceName } = useMembership();
  const [isInviting, setIsInviting] = useState(false);

  if (role !== 'admin') {
    return (
      <Screen title={t('workspaces.members.title')} subtitle={workspaceName}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('workspaces.members.adminOnlyTitle')}
          message={t('workspaces.members.adminOnlyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('workspaces.members.title')}
      subtitle={workspaceName}
      isScrollable={false}
      footer={
        <FooterButton
          label={t('workspaces.invite.action')}
          icon="person-add-outline"
          needsConnection
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <MemberList />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
