import { useTranslation } from 'react-i18next';

import { isTransientError } from '../../../core/errors';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Progress } from '../../components/Progress';
import type { DownloadAll } from '../../hooks/search/useDownloadAll';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface DownloadAllFooterProps {
  download: DownloadAll;
  onClose: () => void;
}

/** The confirmation, then the progress, then the outcome. */
export function DownloadAllFooter({ download, onClose }: DownloadAllFooterProps) {
  const { t } = useTranslation();
  const { action, hasStarted, savedCount, remainingCount, totalCount } = download;
  const progressText = t('search.downloadAll.progress', { savedCount, totalCount });
  useAnnouncement(hasStarted && !action.isBusy ? progressText : null);

  if (action.progress !== null) {
    return (
      <>
        <Progress label={progressText} fraction={action.progress} />
        <Button
          label={t('search.downloadAll.stop')}
          variant="text"
          disabled={!action.cancel}
          onPress={() => action.cancel?.()}
        />
      </>
    );
  }

  const isComplete = savedCount === totalCount;
  return (
    <>
      {hasStarted && (
        <Callout
          tone={isComplete ? 'success' : 'warning'}
          icon={isComplete ? 'checkmark-circle' : 'alert-circle-outline'}
          title={progressText}
        />
      )}
      <ActionError action={action} />
      {remainingCount > 0 && !isTransientError(action.error) && (
        <Button
          label={t(`search.downloadAll.${savedCount > 0 ? 'resume' : 'start'}`, {
            count: remainingCount,
          })}
          icon="download-outline"
          needsConnection
          isBusy={action.isBusy}
          onPress={() => action.run()}
        />
      )}
      {(hasStarted || totalCount === 0) && (
        <Button
          label={t('common.done')}
          variant={remainingCount > 0 ? 'text' : 'primary'}
          onPress={onClose}
        />
      )}
    </>
  );
}
