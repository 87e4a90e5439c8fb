import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { hasErrorCode } from '../../core/errors';
import { useErrorMessage } from '../hooks/useErrorMessage';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const icon = hasErrorCode(error, 'connection_needed')
    ? 'cloud-offline-outline'
    : 'warning-outline';
  return (
    <EmptyState
      icon={icon}
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
