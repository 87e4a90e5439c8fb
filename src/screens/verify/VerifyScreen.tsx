import { useTranslation } from 'react-i18next';

import { VerificationResult } from './VerificationResult';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';

export function VerifyScreen({ route }: ScreenProps<'Verify'>) {
  const { t } = useTranslation();
  const document = useLiveRecord('documentStates', route.params.documentId);
  return (
    <Screen title={t('verify.title')} subtitle={document.data?.title} width="content">
      <Loaded source={document}>
        {(state) =>
          state?.sentFile ? (
            <VerificationResult state={state} sentFile={state.sentFile} />
          ) : (
            <EmptyState
              icon="shield-outline"
              title={t('verify.draft.title')}
              message={t('verify.draft.message')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
