import { useTranslation } from 'react-i18next';

import { queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveList } from '../../hooks/useLiveList';
import { useMembership } from '../../hooks/useSession';

/** The steps to a first sent document. `draftId` names a draft that already has its file. */
export function FirstRunGuide({ draftId }: { draftId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { workspaceId, role } = useMembership();
  const { data: members = [] } = useLiveList(queryWorkspaceMemberships({ workspaceId }), {
    pageSize: 2,
  });
  const doneChip = <Chip tone="success" icon="checkmark" label={t('inbox.firstRun.stepDone')} />;

  function openRouteStep(): void {
    if (draftId) navigation.navigate('RouteEditor', { documentId: draftId });
    else navigation.navigate('NewDocument');
  }

  return (
    <Section title={t('inbox.firstRun.title')}>
      <Card isList>
        {role === 'admin' && (
          <ListRow
            icon="person-add-outline"
            title={t('inbox.firstRun.invite.title')}
            subtitle={t('inbox.firstRun.invite.message')}
            trailing={members.length > 1 ? doneChip : undefined}
            needsConnection
            onPress={() => navigation.navigate('Members')}
          />
        )}
        <ListRow
          icon="document-attach-outline"
          title={t('inbox.firstRun.upload.title')}
          subtitle={t('inbox.firstRun.upload.message')}
          trailing={draftId ? doneChip : undefined}
          needsConnection
          onPress={() => navigation.navigate('NewDocument')}
        />
        <ListRow
          icon="paper-plane-outline"
          title={t('inbox.firstRun.route.title')}
          subtitle={t('inbox.firstRun.route.message')}
          needsConnection
          onPress={openRouteStep}
        />
      </Card>
    </Section>
  );
}
