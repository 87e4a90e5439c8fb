import { useTranslation } from 'react-i18next';

import { ActionError } from '../../components/ActionError';
import { TransferProgress } from '../../components/TransferProgress';
import type { Action } from '../../hooks/useAction';

/** An upload's progress with Cancel, or its failure with Retry. */
export function UploadStatus({
  action,
  errorTitle,
}: {
  action: Omit<Action, 'run'>;
  errorTitle?: string;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TransferProgress
        label={t(action.cancel ? 'compose.uploading' : 'compose.checking')}
        action={action}
      />
      <ActionError action={action} title={errorTitle} />
    </>
  );
}
