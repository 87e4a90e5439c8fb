import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from './Callout';
import { SPACE } from '../constants/theme';
import { useIsMigrating } from '../hooks/useIsMigrating';

/** Stands above a list whose query misses the documents of an earlier format version. */
export function MigrationNotice() {
  const { t } = useTranslation();
  if (!useIsMigrating()) return null;
  return (
    <View style={styles.notice}>
      <Callout tone="warning" icon="sync-outline" message={t('list.migrating')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
});
