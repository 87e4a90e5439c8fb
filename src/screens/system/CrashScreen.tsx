import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCrashStore } from '../../stores/crashStore';
import { selectWorkspace } from '../../stores/preferencesStore';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  function restartApp(): void {
    // Workspace select is the start, because a record of the workspace can crash the Inbox again.
    selectWorkspace(null);
    useCrashStore.setState({ hasRestarted: true });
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
