import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Appearance } from '../../constants/documentAppearance';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { StackItem } from '../../services/stackService';

const STATUS_APPEARANCE: Record<StackItem['status'], Appearance> = {
  queued: { tone: 'neutral', icon: 'cloud-upload-outline' },
  uploaded: { tone: 'primary', icon: 'document-text-outline' },
  sent: { tone: 'success', icon: 'checkmark-done-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** The state of each document of a stack, with the failed ones first. */
export const StackItemList = memo(function StackItemList({ items }: { items: StackItem[] }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const orderedItems = [
    ...items.filter(({ error }) => error),
    ...items.filter(({ error }) => !error),
  ];
  return (
    <Card isList>
      <View role="list">
        {orderedItems.map(({ details, status, hasEarlierRoute, error }, index) => (
          <View key={index} role="listitem">
            <ListRow
              {...STATUS_APPEARANCE[error ? 'refused' : status]}
              title={details.title}
              subtitle={
                error || status === 'refused'
                  ? getErrorMessage(error)
                  : t(`compose.stack.status.${hasEarlierRoute ? 'sentEarlier' : status}`)
              }
            />
          </View>
        ))}
      </View>
    </Card>
  );
});
