import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentDetail } from './DocumentDetail';
import { DocumentGate } from './DocumentGate';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useDraftDeletion } from '../../hooks/document/useDraftDeletion';
import { useVisibleFile } from '../../hooks/document/useVisibleFile';
import type { ScreenProps } from '../../navigation/types';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  // A link can give the open screen another document, which must start with fresh state.
  return <DocumentLoader key={route.params.documentId} documentId={route.params.documentId} />;
}

function DocumentLoader({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const liveSource = useDocumentState(documentId);
  const deletion = useDraftDeletion();
  const source = deletion.draftSnapshot
    ? { ...liveSource, data: deletion.draftSnapshot, error: null }
    : liveSource;
  const file = useVisibleFile(documentId, source.data);
  // The first render of the detail is long. Deferred, it yields to the download's callbacks.
  const hasLoaded = useDeferredValue(source.data !== undefined);

  function refetchDocument(): void {
    source.refetch();
    file.refetch();
  }

  return (
    <DocumentGate
      title={t('document.title')}
      documentId={documentId}
      source={{ ...source, data: hasLoaded ? source.data : undefined, refetch: refetchDocument }}
    >
      {(state) => <DocumentDetail state={state} file={file} deletion={deletion} />}
    </DocumentGate>
  );
}
