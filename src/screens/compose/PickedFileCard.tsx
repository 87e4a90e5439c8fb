import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RADIUS, SPACE } from '../../constants/theme';
import type { LocalFile } from '../../device/fileAccess';
import { useLocalPdf } from '../../hooks/compose/useLocalPdf';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

const PHONE_PREVIEW_SIZE = { width: 88, height: 124 };
const WIDE_PREVIEW_SIZE = { width: 240, height: 339 };

interface PickedFileCardProps {
  file: LocalFile;
  onChange: () => void;
  onRemove: () => void;
}

/** A picked PDF with its first page. */
export function PickedFileCard({ file, onChange, onRemove }: PickedFileCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { formatFileSize } = useFormat();
  const pdf = useLocalPdf(file);
  const previewSize = isWide ? WIDE_PREVIEW_SIZE : PHONE_PREVIEW_SIZE;

  return (
    <Card style={isWide ? styles.wideCard : styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('compose.file.preview')}
        style={[styles.preview, previewSize]}
      >
        {pdf ? (
          <pdf.Thumbnail pageNumber={1} {...previewSize} />
        ) : (
          <Icon name="document-outline" size={32} />
        )}
      </View>
      <View style={isWide ? styles.wideFacts : styles.facts}>
        <AppText variant="strong" numberOfLines={3}>
          {file.name}
        </AppText>
        <AppText variant="small" isSecondary>
          {formatFileSize(file.byteCount)}
        </AppText>
        <View style={styles.buttons}>
          <Button
            label={t('compose.file.change')}
            variant="secondary"
            isCompact
            onPress={onChange}
          />
          <IconButton
            icon="trash-outline"
            label={t('compose.file.remove', { name: file.name })}
            onPress={onRemove}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  wideCard: { alignItems: 'center' },
  preview: {
    boxSizing: 'content-box',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.xs,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  facts: { flex: 1 },
  wideFacts: { maxWidth: '100%', alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.sm },
}));
