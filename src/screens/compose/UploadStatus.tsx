import { useTranslation } from 'react-i18next';

import { ActionError } from '../../components/ActionError';
import { Progress } from '../../components/Progress';
import type { useDraftUpload } from '../../hooks/useDraftUpload';

interface UploadStatusProps {
  upload: ReturnType<typeof useDraftUpload>;
  /** Submits the form again, so that a retry takes edits made since the failure. */
  onRetry: () => void;
}

export function UploadStatus({ upload, onRetry }: UploadStatusProps) {
  const { t } = useTranslation();
  if (!upload.isBusy) return <ActionError action={{ error: upload.error, retry: onRetry }} />;
  return (
    <Progress
      label={t(upload.progress < 1 ? 'compose.uploading' : 'compose.checking')}
      fraction={upload.progress}
    />
  );
}
