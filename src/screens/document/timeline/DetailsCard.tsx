import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberScope } from '../../../hooks/useSession';
import { StoredFileSummary } from '../StoredFileSummary';

export function DetailsCard({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const file = getVisibleFile(state, useMemberScope().userId);
  return (
    <Card>
      <Fact label={t('compose.fields.title')}>{state.title}</Fact>
      {state.counterparty !== null && (
        <Fact label={t('compose.fields.counterparty')}>{state.counterparty}</Fact>
      )}
      {state.deadline !== null && (
        <Fact label={t('route.deadline.label')}>{formatDateTime(state.deadline)}</Fact>
      )}
      {file && <StoredFileSummary file={file} />}
    </Card>
  );
}

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      <AppText selectable>{children}</AppText>
    </View>
  );
}
