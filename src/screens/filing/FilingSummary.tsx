import { useTranslation } from 'react-i18next';

import type { DocumentState, FilingStatus } from '../../../core/schemas/document';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { FILING_APPEARANCE } from '../../constants/documentAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The filing state at the end of a government document's timeline. It opens the Filing screen. */
export function FilingSummary({ state }: { state: DocumentState }) {
  const navigation = useAppNavigation();
  if (!state.filingStatus) return null;
  return (
    <FilingStatusCard
      status={state.filingStatus}
      onPress={() => navigation.navigate('Filing', { documentId: state.id })}
    />
  );
}

export function FilingStatusCard({
  status,
  onPress,
}: {
  status: FilingStatus;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Card isList>
      <ListRow
        {...FILING_APPEARANCE[status]}
        title={t(`common.filingStatus.${status}`)}
        subtitle={t(`filing.statusHint.${status}`)}
        onPress={onPress}
      />
    </Card>
  );
}
