import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateWorkspaceSheet } from './CreateWorkspaceSheet';
import { InvitationCard } from './InvitationCard';
import { WorkspaceCard } from './WorkspaceCard';
import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { Section } from '../../components/Section';
import { useSession } from '../../hooks/useSession';
import { useOpenWorkspace } from '../../hooks/workspaces/useOpenWorkspace';
import { useWaitingCounts } from '../../hooks/workspaces/useWaitingCounts';
import { useWorkspaceChoices } from '../../hooks/workspaces/useWorkspaceChoices';

export function WorkspaceChooser() {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const { memberships, invitations } = useWorkspaceChoices();
  const { getBadge } = useWaitingCounts();
  const openWorkspace = useOpenWorkspace();
  const [isCreating, setIsCreating] = useState(false);
  const isEmpty = memberships.length + invitations.length === 0;

  const createButton = (
    <Button
      label={t('workspaces.create.action')}
      icon="add"
      variant={isEmpty ? 'primary' : 'secondary'}
      needsConnection
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <>
      {invitations.length > 0 && (
        <Section title={t('workspaces.invitation.section')}>
          {invitations.map((invitation) => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              onAccepted={() => openWorkspace(invitation.workspaceId)}
            />
          ))}
        </Section>
      )}
      {memberships.length > 0 && (
        <Section title={t('workspaces.section')}>
          {memberships.map((membership) => (
            <WorkspaceCard
              key={membership.id}
              membership={membership}
              badge={getBadge(membership.workspaceId)}
              onPress={() => openWorkspace(membership.workspaceId)}
            />
          ))}
        </Section>
      )}
      {isEmpty ? (
        <InfoCard
          icon="briefcase-outline"
          title={t('workspaces.empty.title')}
          text={t('workspaces.empty.text', { email })}
        >
          {createButton}
        </InfoCard>
      ) : (
        createButton
      )}
      {isCreating && (
        <CreateWorkspaceSheet onCreated={openWorkspace} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
