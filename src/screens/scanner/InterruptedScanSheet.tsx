import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useInterruptedScan } from '../../hooks/scanner/useInterruptedScan';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Offers an unfinished scan. If it is dismissed, it returns at the next launch. */
export function InterruptedScanSheet() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const interruptedScan = useInterruptedScan();
  if (!interruptedScan || !isFocused) return null;

  const { scan, dismissScan, discardScan } = interruptedScan;
  const continueScan = () => {
    dismissScan();
    navigation.navigate('Scanner', { ...scan.target, scanId: scan.id });
  };
  return (
    <Sheet
      title={t('scanner.interrupted.title')}
      footer={
        <>
          <Button
            label={t('scanner.interrupted.continue')}
            icon="scan-outline"
            onPress={continueScan}
          />
          <Button label={t('scanner.interrupted.discard')} variant="danger" onPress={discardScan} />
        </>
      }
      cancelLabel={t('scanner.interrupted.later')}
      onClose={dismissScan}
    >
      {scan.target.title ? <AppText variant="strong">{scan.target.title}</AppText> : null}
      <AppText isSecondary>{t('scanner.discard.message', { count: scan.pages.length })}</AppText>
    </Sheet>
  );
}
