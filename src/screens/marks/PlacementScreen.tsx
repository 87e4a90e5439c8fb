import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacementEditor } from './PlacementEditor';
import { listPlanSigners } from '../../../core/engine/placements';
import type { DocumentState } from '../../../core/schemas/document';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

export function PlacementScreen({ route }: ScreenProps<'Placement'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const source = useDocumentState(documentId);
  return (
    <DocumentGate
      title={t('marks.placement.title')}
      documentId={documentId}
      source={source}
      operation="edit"
    >
      {(state) => <DocumentPlacements state={state} />}
    </DocumentGate>
  );
}

function DocumentPlacements({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { file, plan } = state;
  const [initialFileId] = useState(file?.fileId);
  if (!file || listPlanSigners(plan.steps).length === 0) {
    return (
      <Screen title={t('marks.placement.title')} subtitle={state.title}>
        <EmptyState
          icon="pencil-outline"
          title={t('marks.placement.emptyTitle')}
          message={t('marks.placement.emptyMessage')}
        />
      </Screen>
    );
  }
  const isFileReplaced = initialFileId !== undefined && initialFileId !== file.fileId;
  return (
    <PlacementEditor key={file.fileId} state={state} file={file} isFileReplaced={isFileReplaced} />
  );
}
