import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilingDetailsSheet } from './FilingDetailsSheet';
import { FilingEntryCard } from './FilingEntryCard';
import { FilingOutcomeSheet } from './FilingOutcomeSheet';
import { FilingStatusCard } from './FilingSummary';
import { isAllowed } from '../../../core/engine/permissions';
import { queryFilings } from '../../../core/queries/filings';
import type { FilingStatus } from '../../../core/schemas/document';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useMemberScope } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

const OPERATIONS = ['recordFiling', 'recordFilingOutcome'] as const;

export function FilingScreen({ route }: ScreenProps<'Filing'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const { userId } = useMemberScope();
  const stateRecord = useLiveRecord('documentStates', documentId);
  const state = stateRecord.data;
  const [openSheet, setOpenSheet] = useState<(typeof OPERATIONS)[number] | null>(null);
  const sheetProps = { documentId, onClose: () => setOpenSheet(null) };

  const nextOperation = state && OPERATIONS.find((name) => isAllowed(state, userId, name));
  const footer = nextOperation && (
    <Button
      label={t(`filing.${nextOperation}`)}
      icon="create-outline"
      needsConnection
      onPress={() => setOpenSheet(nextOperation)}
    />
  );

  return (
    <Screen title={t('filing.title')} subtitle={state?.title} footer={footer} isScrollable={false}>
      <Loaded source={stateRecord}>
        {() =>
          state?.filingStatus ? (
            <FilingLog documentId={documentId} status={state.filingStatus} />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t('filing.unavailable.title')}
              message={t('filing.unavailable.message')}
            />
          )
        }
      </Loaded>
      {openSheet === 'recordFiling' && (
        <FilingDetailsSheet {...sheetProps} defaultAuthority={state?.counterparty ?? ''} />
      )}
      {openSheet === 'recordFilingOutcome' && <FilingOutcomeSheet {...sheetProps} />}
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

const styles = StyleSheet.create({ header: { gap: SPACE.md } });
