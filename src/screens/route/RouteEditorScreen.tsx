import { useTranslation } from 'react-i18next';

import { DocumentRouteForm, type DocumentRouteFormProps } from './DocumentRouteForm';
import { hasErrorCode } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useMembersById } from '../../hooks/route/useMembersById';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

export function RouteEditorScreen({ route }: ScreenProps<'RouteEditor'>) {
  return <DocumentRouteEditor documentId={route.params.documentId} members={useMembersById()} />;
}

interface DocumentRouteEditorProps extends Omit<DocumentRouteFormProps, 'state'> {
  documentId: string;
  /** Shown until the listener reports. */
  initialState?: DocumentState;
}

export function DocumentRouteEditor({
  documentId,
  initialState,
  ...props
}: DocumentRouteEditorProps) {
  const { t } = useTranslation();
  const liveSource = useDocumentState(documentId);
  const isLoading = !liveSource.data && !hasErrorCode(liveSource.error, 'not_found');
  const source = isLoading && initialState ? { ...liveSource, data: initialState } : liveSource;
  return (
    <DocumentGate title={t('route.title')} documentId={documentId} source={source} operation="edit">
      {(state) => <DocumentRouteForm {...props} state={state} />}
    </DocumentGate>
  );
}
