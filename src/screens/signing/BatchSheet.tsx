import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BatchFooter } from './BatchFooter';
import { BatchRow } from './BatchRow';
import { ReauthenticationStep } from './ReauthenticationStep';
import { UnlockFields } from './UnlockFields';
import type { DocumentRow } from '../../../core/schemas/document';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SPACE } from '../../constants/theme';
import { useBatch } from '../../hooks/signing/useBatch';
import { useSession } from '../../hooks/useSession';

interface BatchSheetProps {
  /** The selected rows as they were when the sheet opened. */
  rows: DocumentRow[];
  onClose: () => void;
}

export function BatchSheet({ rows, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const isFocused = useIsFocused();
  const batch = useBatch(rows);
  const { items, phase, needsKey, flow } = batch;
  const title = t('signing.batch.title', { count: items.length });

  // A modal would cover the File screen. The batch's state stays in this component meanwhile.
  if (!isFocused) return null;

  if (items.length === 0) {
    return (
      <Sheet
        title={t('signing.batch.emptyTitle')}
        footer={<Button label={t('signing.batch.backToList')} onPress={onClose} />}
        onClose={onClose}
      >
        <AppText isSecondary>{t('signing.batch.emptyMessage')}</AppText>
      </Sheet>
    );
  }

  if (flow.needsReauthentication) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ReauthenticationStep onConfirmed={flow.submit} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={batch.isBusy ? batch.requestStop : onClose}
      footer={<BatchFooter batch={batch} onClose={onClose} />}
    >
      {phase === 'review' && (
        <AppText variant="small" isSecondary>
          {needsKey
            ? t('signing.batch.signingMeaning', { name: user.fullName })
            : t('signing.batch.approvalMeaning')}
        </AppText>
      )}
      {needsKey && phase !== 'running' && <UnlockFields flow={flow} />}
      <View style={styles.list}>
        {items.map((item) => (
          <BatchRow key={item.row.id} item={item} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
