import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { LabeledHash } from '../../components/LabeledHash';
import { SPACE } from '../../constants/theme';
import type { HashedFile } from '../../hooks/exports/useFileCheck';
import { useFormat } from '../../hooks/useFormat';

export function HashedFileCard({ file }: { file: HashedFile }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="document-attach-outline" tone="neutral" />
        <View style={styles.titles}>
          <AppText variant="strong" numberOfLines={3}>
            {file.name}
          </AppText>
          <AppText variant="small" isSecondary>
            {formatFileSize(file.byteCount)}
          </AppText>
        </View>
      </View>
      {file.sha256 !== null && (
        <>
          <Divider />
          <LabeledHash label={t('exporting.check.hashLabel')} hash={file.sha256} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
