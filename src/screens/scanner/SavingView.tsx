import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ScannerLayout } from './ScannerLayout';
import { Card } from '../../components/Card';
import { TransferProgress } from '../../components/TransferProgress';
import { FittedBox } from '../../components/zoom/FittedBox';
import { FIXED_COLORS, SPACE } from '../../constants/theme';
import type { SaveScan } from '../../hooks/scanner/useSaveScan';
import type { ScanPage } from '../../stores/scanPage';

/** Replaces the editor during a save, so that the pages cannot change under it. */
export function SavingView({
  pages,
  save,
  onBack,
}: {
  pages: ScanPage[];
  save: SaveScan;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const readyCount = pages.filter(({ status }) => status === 'ready').length;
  const isPreparing = readyCount < pages.length;
  const cover = pages[0]?.image;
  return (
    <ScannerLayout
      title={t('scanner.saving.title')}
      subtitle={t('common.pages', { count: pages.length })}
      footer={
        <Card style={styles.progress}>
          <TransferProgress
            label={t(isPreparing ? 'scanner.saving.preparing' : 'scanner.saving.uploading')}
            action={isPreparing ? { ...save, progress: readyCount / pages.length } : save}
          />
        </Card>
      }
      onBack={onBack}
    >
      {cover && (
        <FittedBox shape={cover.layout.image} margin={SPACE.huge}>
          {(size) => (
            <>
              {pages.length > 1 && <View style={[StyleSheet.absoluteFill, styles.sheetBeneath]} />}
              <Image aria-hidden source={{ uri: cover.uri }} style={size} />
            </>
          )}
        </FittedBox>
      )}
    </ScannerLayout>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
  sheetBeneath: {
    opacity: 0.5,
    transform: [{ rotate: '4deg' }],
    backgroundColor: FIXED_COLORS.paper,
  },
});
