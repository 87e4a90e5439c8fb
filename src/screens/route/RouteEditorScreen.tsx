import { useTranslation } from 'react-i18next';

import { DocumentRouteForm } from './DocumentRouteForm';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useActiveMembers } from '../../hooks/route/useActiveMembers';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

export function RouteEditorScreen({ route }: ScreenProps<'RouteEditor'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const source = useDocumentState(documentId);
  const members = useActiveMembers();
  return (
    <DocumentGate title={t('route.title')} documentId={documentId} source={source} operation="edit">
      {(state) =>
        members.data ? (
          <DocumentRouteForm state={state} members={members.data} />
        ) : (
          <Screen title={t('route.title')}>
            <Loaded source={members}>{() => null}</Loaded>
          </Screen>
        )
      }
    </DocumentGate>
  );
}
