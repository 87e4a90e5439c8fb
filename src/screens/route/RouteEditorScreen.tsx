import { useTranslation } from 'react-i18next';

import { DocumentRouteForm, type DocumentRouteFormProps } from './DocumentRouteForm';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useMembersById } from '../../hooks/route/useMembersById';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

export function RouteEditorScreen({ route }: ScreenProps<'RouteEditor'>) {
  return <DocumentRouteEditor documentId={route.params.documentId} members={useMembersById()} />;
}

export function DocumentRouteEditor({
  documentId,
  ...props
}: Omit<DocumentRouteFormProps, 'state'> & { documentId: string }) {
  const { t } = useTranslation();
  const source = useDocumentState(documentId);
  return (
    <DocumentGate title={t('route.title')} documentId={documentId} source={source} operation="edit">
      {(state) => <DocumentRouteForm {...props} state={state} />}
    </DocumentGate>
  );
}
