import { useTranslation } from 'react-i18next';

import { RouteEditor } from './RouteEditor';
import type { DocumentState } from '../../../core/schemas/document';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { type ActiveMembers, useActiveMembers } from '../../hooks/route/useActiveMembers';
import { useRoutePlan } from '../../hooks/route/useRoutePlan';
import type { ScreenProps } from '../../navigation/types';
import type { Loadable } from '../../types/loadable';
import { DocumentGate } from '../document/DocumentGate';

export function RouteEditorScreen({ route }: ScreenProps<'RouteEditor'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const source = useDocumentState(documentId);
  const members = useActiveMembers();
  return (
    <DocumentGate title={t('route.title')} documentId={documentId} source={source} operation="edit">
      {(state) => <PlanLoader state={state} members={members} />}
    </DocumentGate>
  );
}

function PlanLoader({
  state,
  members,
}: {
  state: DocumentState;
  members: Loadable<ActiveMembers>;
}) {
  const { t } = useTranslation();
  const { plan, setPlan } = useRoutePlan(state);
  if (plan && members.data)
    return <RouteEditor state={state} members={members.data} plan={plan} onChange={setPlan} />;
  return (
    <Screen title={t('route.title')}>
      <Loaded source={members}>{() => <Skeleton />}</Loaded>
    </Screen>
  );
}
