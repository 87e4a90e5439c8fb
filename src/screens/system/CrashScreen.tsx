import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { selectWorkspace } from '../../stores/preferencesStore';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  function restartApp(): void {
    // Without a workspace, the navigator cannot restore the screen that crashed.
    selectWorkspace(null);
    resetErrorBoundary();
  }

  return (
    <EmptyState
      icon="bandage-outline"
      tone="warning"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button label={t('common.crash.restart')} onPress={restartApp} />
    </EmptyState>
  );
}
