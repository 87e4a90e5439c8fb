import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemberScope } from '../../../core/queries/inbox';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Spinner } from '../../components/Spinner';
import { SPACE } from '../../constants/theme';
import { useRemovalPreview } from '../../hooks/workspaces/useRemovalPreview';

interface RemovalPreviewProps {
  person: MemberScope;
  counts: ('held' | 'owned')[];
}

/** What an admin should know of a person's documents before a removal or a transfer. */
export function RemovalPreview({ person, counts }: RemovalPreviewProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = useRemovalPreview(person);
  if (error) return <ActionError action={{ error, retry: () => void refetch() }} />;
  if (!data) return <Spinner aria-label={t('common.loading')} />;
  return (
    <View style={styles.preview}>
      {counts.map((name) => (
        <View key={name} accessible style={styles.count}>
          <AppText style={styles.label}>{t(`continuity.succession.${name}`)}</AppText>
          <AppText variant="strong">{data[`${name}Count`]}</AppText>
        </View>
      ))}
      {data.isAwaitingCopy && (
        <Callout
          tone="warning"
          icon="warning-outline"
          message={t('workspaces.removal.awaitingCopy')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACE.sm },
  count: { flexDirection: 'row', gap: SPACE.md },
  label: { flex: 1 },
});
