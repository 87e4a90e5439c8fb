import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEntryStatus } from '../../../core/engine/filing';
import type { FileInfo } from '../../../core/schemas/file';
import type { FilingEntry } from '../../../core/schemas/filing';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FilingChip } from '../../components/FilingChip';
import { LabeledValue } from '../../components/LabeledValue';
import { TransferProgress } from '../../components/TransferProgress';
import { SPACE } from '../../constants/theme';
import { useReceiptDownload } from '../../hooks/filing/useReceiptDownload';
import { useFormat } from '../../hooks/useFormat';
import { createStylesHook } from '../../hooks/useTheme';
import { parseIsoDate } from '../../utils/isoDate';

export function FilingEntryCard({ entry }: { entry: FilingEntry }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <FilingChip status={getEntryStatus(entry)} />
        {'isCorrection' in entry && (
          <AppText variant="label" isSecondary>
            {t('filing.correction')}
          </AppText>
        )}
      </View>
      {'authority' in entry && (
        <>
          <AppText variant="strong">{entry.authority}</AppText>
          <View style={styles.row}>
            <LabeledValue
              label={t('filing.filedOn')}
              value={formatDate(parseIsoDate(entry.filedOn))}
            />
            <LabeledValue label={t('filing.referenceNumber')} value={entry.referenceNumber} />
          </View>
        </>
      )}
      {'reason' in entry && entry.reason !== null && <AppText selectable>{entry.reason}</AppText>}
      {entry.receipt && <ReceiptButton filingId={entry.id} receipt={entry.receipt} />}
      <View style={styles.footer}>
        <AppText variant="caption" isSecondary>
          {t('filing.recordedBy', {
            name: entry.recordedBy.fullName,
            time: formatDateTime(entry.createdAt),
          })}
        </AppText>
      </View>
    </Card>
  );
}

function ReceiptButton({ filingId, receipt }: { filingId: string; receipt: FileInfo }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const download = useReceiptDownload(filingId, receipt.fileName);
  return (
    <>
      <Button
        label={t('filing.receipt.save', { size: formatFileSize(receipt.byteCount) })}
        icon="download-outline"
        variant="secondary"
        isCompact
        isBusy={download.isBusy}
        needsConnection
        onPress={download.run}
      />
      <TransferProgress label={t('common.downloading')} action={download} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xxl, rowGap: SPACE.sm },
  footer: {
    marginTop: 'auto',
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
