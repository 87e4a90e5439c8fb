import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FileInfo } from '../../../core/schemas/file';
import { AppText } from '../../components/AppText';
import { HashText } from '../../components/HashText';
import { ListRow } from '../../components/ListRow';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { createStylesHook } from '../../hooks/useTheme';

/** A stored file's name, page count, size and hash, as the content of a card. */
export function StoredFileSummary({ file, trailing }: { file: FileInfo; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <ListRow
          icon="document-text-outline"
          title={file.fileName}
          subtitle={`${t('common.pages', { count: file.pageCount })} · ${formatFileSize(file.byteCount)}`}
          trailing={trailing}
        />
      </View>
      <View style={styles.hash}>
        <AppText variant="badge">{t('document.fileHash')}</AppText>
        <HashText hash={file.sha256} />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
  hash: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
