import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenceRow } from './AbsenceRow';
import { StorageRow } from './StorageRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { WorkspaceSwitcherRow } from '../../components/WorkspaceSwitcherRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useSession';
import { useWorkspaceChoices } from '../../hooks/workspaces/useWorkspaceChoices';
import { DeleteWorkspaceSheet } from '../workspaces/DeleteWorkspaceSheet';
import { LeaveWorkspaceSheet } from '../workspaces/LeaveWorkspaceSheet';
import { RenameWorkspaceSheet } from '../workspaces/RenameWorkspaceSheet';

export function WorkspaceLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, isGuest } = useMembership();
  const { invitations } = useWorkspaceChoices();
  const [sheet, setSheet] = useState<'rename' | 'leave' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <Section title={t('account.sections.workspace')}>
      <Card isList>
        <WorkspaceSwitcherRow
          icon="briefcase-outline"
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
        {!isGuest && <AbsenceRow />}
        {role === 'admin' && (
          <ListRow
            icon="people-outline"
            title={t('workspaces.members.title')}
            subtitle={t('workspaces.members.summary')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        {role === 'admin' && (
          <ListRow
            icon="create-outline"
            title={t('continuity.workspace.rename')}
            needsConnection
            onPress={() => setSheet('rename')}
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
          onPress={() => setSheet('leave')}
        />
        {role === 'admin' && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('continuity.workspace.delete')}
            subtitle={t('continuity.workspace.deleteHint')}
            trailing={null}
            needsConnection
            onPress={() => setSheet('delete')}
          />
        )}
      </Card>
      {sheet === 'rename' && <RenameWorkspaceSheet onClose={closeSheet} />}
      {sheet === 'leave' && <LeaveWorkspaceSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteWorkspaceSheet onClose={closeSheet} />}
    </Section>
  );
}
