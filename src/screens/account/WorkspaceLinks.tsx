import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageRow } from './StorageRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useSession';
import { useWorkspaceChoices } from '../../hooks/workspaces/useWorkspaceChoices';
import { LeaveWorkspaceSheet } from '../workspaces/LeaveWorkspaceSheet';

export function WorkspaceLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { workspaceName, role } = useMembership();
  const { invitations } = useWorkspaceChoices();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Section title={t('account.sections.workspace')}>
      <Card isList>
        <ListRow
          icon="briefcase-outline"
          title={workspaceName}
          subtitle={t('common.switchWorkspace')}
          onPress={() => navigation.navigate('Workspaces')}
        />
        {invitations.length > 0 && (
          <ListRow
            icon="mail-unread-outline"
            tone="warning"
            title={t('workspaces.invitation.waiting', { count: invitations.length })}
            onPress={() => navigation.navigate('Workspaces')}
          />
        )}
        {role === 'admin' && (
          <ListRow
            icon="people-outline"
            title={t('workspaces.members.title')}
            subtitle={t('workspaces.members.summary')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        {role === 'admin' && <StorageRow />}
        <ListRow
          icon="document-lock-outline"
          title={t('account.checkFile.title')}
          subtitle={t('account.checkFile.summary')}
          onPress={() => navigation.navigate('CheckFile')}
        />
        <ListRow
          icon="exit-outline"
          tone="neutral"
          title={t('workspaces.leave.action')}
          trailing={null}
          needsConnection
          onPress={() => setIsLeaving(true)}
        />
      </Card>
      {isLeaving && <LeaveWorkspaceSheet onClose={() => setIsLeaving(false)} />}
    </Section>
  );
}
