import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilingDetailsSheet } from './FilingDetailsSheet';
import { FilingEntryCard } from './FilingEntryCard';
import { FilingOutcomeSheet } from './FilingOutcomeSheet';
import { FilingStatusCard } from './FilingSummary';
import { isAllowed } from '../../../core/engine/permissions';
import { queryFilings } from '../../../core/queries/filings';
import type { DocumentState, FilingStatus } from '../../../core/schemas/document';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { FooterButton } from '../../components/FooterButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useLiveList } from '../../hooks/useLiveList';
import { useMemberScope } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

const OPERATIONS = ['recordFiling', 'recordFilingOutcome', 'correctFilingOutcome'] as const;

export function FilingScreen({ route }: ScreenProps<'Filing'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const source = useDocumentState(documentId);
  return (
    <DocumentGate title={t('filing.title')} documentId={documentId} source={source}>
      {(state) => <FilingTracker state={state} />}
    </DocumentGate>
  );
}

function FilingTracker({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const [openSheet, setOpenSheet] = useState<(typeof OPERATIONS)[number] | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const buttons = OPERATIONS.filter((name) => isAllowed(state, userId, name)).map((name) => (
    <FooterButton
      key={name}
      label={t(`filing.${name}`)}
      icon="create-outline"
      variant={name === 'correctFilingOutcome' ? 'text' : 'primary'}
      needsConnection
      onPress={() => setOpenSheet(name)}
    />
  ));

  return (
    <Screen
      title={t('filing.title')}
      subtitle={state.title}
      footer={buttons.length > 0 && buttons}
      isScrollable={false}
    >
      {state.filingStatus ? (
        <FilingLog documentId={state.id} status={state.filingStatus} />
      ) : (
        <EmptyState
          icon="business-outline"
          title={t('filing.unavailable.title')}
          message={t('filing.unavailable.message')}
        />
      )}
      {openSheet === 'recordFiling' && <FilingDetailsSheet state={state} onClose={closeSheet} />}
      {(openSheet === 'recordFilingOutcome' || openSheet === 'correctFilingOutcome') && (
        <FilingOutcomeSheet
          documentId={state.id}
          isCorrection={openSheet === 'correctFilingOutcome'}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function FilingLog({ documentId, status }: { documentId: string; status: FilingStatus }) {
  const { t } = useTranslation();
  const entries = useLiveList(queryFilings({ documentId }));
  return (
    <PagedList
      source={entries}
      header={
        <View style={styles.header}>
          <FilingStatusCard status={status} />
          <Callout message={t('filing.disclaimer')} />
        </View>
      }
      renderItem={(entry) => <FilingEntryCard entry={entry} />}
      empty={
        <EmptyState
          icon="business-outline"
          title={t('filing.empty.title')}
          message={t('filing.empty.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingBottom: SPACE.xs } });
