import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentDetail } from './DocumentDetail';
import { DocumentGate } from './DocumentGate';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useDraftDeletion } from '../../hooks/document/useDraftDeletion';
import { useVisibleFile } from '../../hooks/document/useVisibleFile';
import { useIsStale } from '../../hooks/useIsStale';
import type { RootParams, ScreenProps } from '../../navigation/types';

export function DocumentScreen({ route: { params } }: ScreenProps<'Document'>) {
  // A link can give the open screen another document, which must start with fresh state.
  return <DocumentLoader key={params.documentId} params={params} />;
}

function DocumentLoader({ params }: { params: RootParams['Document'] }) {
  const { t } = useTranslation();
  const liveSource = useDocumentState(params.documentId);
  const deletion = useDraftDeletion();
  const source = deletion.draftSnapshot
    ? { ...liveSource, data: deletion.draftSnapshot, error: null }
    : liveSource;
  const file = useVisibleFile(params, source);
  const isStale = useIsStale(source);
  // The detail's first render is long. A deferred one yields to the requests for the file.
  const isDetailShown = useDeferredValue(source.data !== undefined);
  const gateSource = isDetailShown ? source : { ...source, data: undefined };

  return (
    <DocumentGate title={t('document.title')} documentId={params.documentId} source={gateSource}>
      {(state) => (
        <DocumentDetail state={state} isStale={isStale} file={file} deletion={deletion} />
      )}
    </DocumentGate>
  );
}
