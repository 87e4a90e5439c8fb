import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallOutput } from '../../../core/contracts';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Progress } from '../../components/Progress';
import { SPACE } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useStorageUsage } from '../../hooks/workspaces/useStorageUsage';

const MIN_FREE_FRACTION = 0.1;

function findWarning({ usedBytes, limitBytes, freeBytes }: CallOutput<'getStorageUsage'>) {
  if (freeBytes < limitBytes - usedBytes) return 'sharedLimit';
  return freeBytes < limitBytes * MIN_FREE_FRACTION ? 'almostFull' : null;
}

export function StorageRow() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { data: usage, error, refetch } = useStorageUsage();
  const rowProps = { icon: 'server-outline', title: t('storage.title') } as const;

  if (error) {
    return (
      <ListRow
        {...rowProps}
        subtitle={getErrorMessage(error)}
        trailing={
          <IconButton icon="refresh" label={t('common.retry')} onPress={() => void refetch()} />
        }
      />
    );
  }

  const warning = usage && findWarning(usage);
  return (
    <>
      <ListRow
        {...rowProps}
        tone={warning ? 'warning' : undefined}
        subtitle={
          warning
            ? t(`storage.${warning}`, { free: formatFileSize(usage.freeBytes) })
            : t('storage.summary')
        }
      />
      <View style={styles.progress}>
        {usage ? (
          <Progress
            label={t('storage.used', {
              used: formatFileSize(usage.usedBytes),
              limit: formatFileSize(usage.limitBytes),
            })}
            fraction={usage.usedBytes < usage.limitBytes ? usage.usedBytes / usage.limitBytes : 1}
          />
        ) : (
          <Progress label={t('common.loading')} fraction={0} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
