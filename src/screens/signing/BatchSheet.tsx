import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BatchFooter } from './BatchFooter';
import { BatchRow } from './BatchRow';
import { ReauthenticationStep } from './ReauthenticationStep';
import { UnlockFields } from './UnlockFields';
import type { DocumentRow } from '../../../core/schemas/document';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { SPACE } from '../../constants/theme';
import { type BatchItem, useBatch } from '../../hooks/signing/useBatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IsLockedContext } from '../../hooks/useIsLocked';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';

interface BatchSheetProps {
  /** The selected rows as they were when the sheet opened. */
  rows: DocumentRow[];
  onClose: () => void;
}

function sortFailuresFirst(items: BatchItem[]): BatchItem[] {
  return [
    ...items.filter(({ error }) => error !== undefined),
    ...items.filter(({ error }) => error === undefined),
  ];
}

export function BatchSheet({ rows, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const batch = useBatch(rows);
  const { items, phase, needsKey, flow, isBusy, requestStop } = batch;
  const title = t('signing.batch.title', { count: items.length });
  const showsFailures = phase === 'finished' && items.some(({ error }) => error !== undefined);

  // The browser's Back or a link can hide the sheet, and nothing may be signed without Stop in view.
  const isRunningUnseen = phase === 'running' && !isFocused;
  useEffect(() => {
    if (!isRunningUnseen) return;
    requestStop();
    showToast(t('signing.batch.stopped'));
  }, [isRunningUnseen, requestStop, t]);

  /** A sheet also closes when its screen is covered, but the batch must outlast a look at a file. */
  function closeIfIdle(): void {
    if (navigation.isFocused() && !isBusy) onClose();
  }

  if (!isFocused) return null;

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
      action={{ isBusy, cancel: phase === 'running' ? requestStop : undefined }}
      // A new key remounts every row, so it changes only to bring the failures into view.
      scrollKey={showsFailures ? 'failures' : 'items'}
      onClose={closeIfIdle}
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
      <IsLockedContext value={false}>
        <View role="list" style={styles.list}>
          {(showsFailures ? sortFailuresFirst(items) : items).map((item) => (
            <BatchRow key={item.row.id} item={item} />
          ))}
        </View>
      </IsLockedContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
