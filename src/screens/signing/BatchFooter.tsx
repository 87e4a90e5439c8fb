import { useTranslation } from 'react-i18next';

import { ConsentNotice } from './ConsentNotice';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Progress } from '../../components/Progress';
import type { Batch, BatchItem } from '../../hooks/signing/useBatch';

function getCombinedAction(items: BatchItem[]): BatchItem['action'] | 'mixed' {
  if (items.every(({ action }) => action === 'sign')) return 'sign';
  return items.every(({ action }) => action === 'approve') ? 'approve' : 'mixed';
}

/** The confirmation, then the progress, then the outcome. */
export function BatchFooter({ batch, onClose }: { batch: Batch; onClose: () => void }) {
  const { t } = useTranslation();
  const { items, runnableItems, phase, needsKey, flow } = batch;
  const totalCount = items.length;
  const succeededCount = items.filter(({ status }) => status === 'succeeded').length;

  if (phase === 'running') {
    const settledCount = succeededCount + items.filter(({ error }) => error !== undefined).length;
    return (
      <>
        <Progress
          label={t('signing.batch.progress', { settledCount, totalCount })}
          fraction={settledCount / totalCount}
        />
        <Button label={t('signing.batch.stop')} variant="text" onPress={batch.requestStop} />
      </>
    );
  }

  const isComplete = succeededCount === totalCount;
  const canRun = runnableItems.length > 0;
  return (
    <>
      {phase === 'finished' && (
        <Callout
          tone={isComplete ? 'success' : 'warning'}
          icon={isComplete ? 'checkmark-circle' : 'alert-circle-outline'}
          title={t('signing.batch.outcome', { succeededCount, totalCount })}
          message={isComplete ? null : t('signing.batch.incomplete')}
        />
      )}
      <ActionError action={{ error: batch.error, retry: batch.submit }} />
      {needsKey && <ConsentNotice flow={flow} />}
      {canRun && (
        <Button
          label={t(`signing.batch.confirm.${getCombinedAction(runnableItems)}`, {
            count: runnableItems.length,
          })}
          icon={needsKey ? 'finger-print' : 'checkmark'}
          needsConnection
          disabled={needsKey && flow.deviceKey.isLoading}
          isBusy={batch.isBusy}
          onPress={batch.submit}
        />
      )}
      {phase === 'finished' && (
        <Button label={t('common.done')} variant={canRun ? 'text' : 'primary'} onPress={onClose} />
      )}
    </>
  );
}
