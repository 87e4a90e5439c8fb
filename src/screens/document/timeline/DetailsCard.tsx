import { useTranslation } from 'react-i18next';

import { getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { Card } from '../../../components/Card';
import { LabeledValue } from '../../../components/LabeledValue';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberScope } from '../../../hooks/useSession';
import { StoredFileSummary } from '../StoredFileSummary';

export function DetailsCard({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const file = getVisibleFile(state, useMemberScope().userId);
  return (
    <Card>
      <LabeledValue label={t('compose.fields.title')} value={state.title} />
      {state.counterparty !== null && (
        <LabeledValue label={t('compose.fields.counterparty')} value={state.counterparty} />
      )}
      {state.initiator.userId !== state.sender.userId && (
        <LabeledValue label={t('continuity.succession.owner')} value={state.initiator.fullName} />
      )}
      {state.deadline !== null && (
        <LabeledValue label={t('route.deadline.label')} value={formatDateTime(state.deadline)} />
      )}
      {file && <StoredFileSummary file={file} />}
    </Card>
  );
}
