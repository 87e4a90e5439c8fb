import { useTranslation } from 'react-i18next';

import { VerificationResult } from './VerificationResult';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

export function VerifyScreen({ route }: ScreenProps<'Verify'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const source = useDocumentState(documentId);
  return (
    <DocumentGate title={t('verify.title')} documentId={documentId} source={source}>
      {(state) => (
        <Screen title={t('verify.title')} subtitle={state.title} width="content">
          {state.sentFile ? (
            <VerificationResult state={state} sentFile={state.sentFile} />
          ) : (
            <EmptyState
              icon="shield-outline"
              title={t('verify.draft.title')}
              message={t('verify.draft.message')}
            />
          )}
        </Screen>
      )}
    </DocumentGate>
  );
}
