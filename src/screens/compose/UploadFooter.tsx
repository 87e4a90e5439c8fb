import { useTranslation } from 'react-i18next';

import { isTransientError } from '../../../core/errors';
import { Callout } from '../../components/Callout';
import { FooterButton } from '../../components/FooterButton';
import { TransferProgress } from '../../components/TransferProgress';
import type { Action } from '../../hooks/useAction';
import type { useDraftUpload } from '../../hooks/useDraftUpload';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface UploadFooterProps {
  submitLabel: string;
  upload: ReturnType<typeof useDraftUpload>;
  /** The update of an existing document's details, which precedes the upload. */
  update?: Pick<Action, 'isBusy' | 'error'>;
  /** Also serves as Retry, so that a retry takes the edits made since the failure. */
  onSubmit: () => void;
}

/** A document form's main button, below the progress or the failure of its submission. */
export function UploadFooter({ submitLabel, upload, update, onSubmit }: UploadFooterProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const error = update?.error ?? upload.error;
  const canRetry = error !== null && isTransientError(error);

  return (
    <>
      <TransferProgress
        label={t(upload.cancel ? 'compose.uploading' : 'compose.checking')}
        action={upload}
      />
      {error && (
        <Callout
          tone="danger"
          icon="alert-circle-outline"
          title={getErrorMessage(error)}
          message={upload.draftId && t('compose.draftKept')}
        />
      )}
      <FooterButton
        label={canRetry ? t('common.retry') : submitLabel}
        icon={canRetry ? 'refresh' : undefined}
        needsConnection
        isBusy={upload.isBusy || update?.isBusy}
        onPress={onSubmit}
      />
    </>
  );
}
