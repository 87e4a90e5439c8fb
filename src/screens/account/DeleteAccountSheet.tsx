import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../core/errors';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useLastAdminWorkspaces } from '../../hooks/workspaces/useLastAdminWorkspaces';
import { ReauthenticationForm } from '../auth/ReauthenticationForm';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const deletion = useAccountDeletion();

  if (hasErrorCode(deletion.error, 'recent_sign_in_required')) {
    return (
      <Sheet title={t('account.deletion.question')} onClose={onClose}>
        <ReauthenticationForm onConfirmed={deletion.retry} />
      </Sheet>
    );
  }

  return (
    <ConfirmSheet
      title={t('account.deletion.question')}
      confirmLabel={t('account.deletion.confirm')}
      isDestructive
      action={deletion}
      footer={hasErrorCode(deletion.error, 'last_admin') && <LastAdminNote />}
      onConfirm={() => deletion.run({})}
      onClose={onClose}
    >
      <Callout
        tone="warning"
        icon="trash-outline"
        title={t('account.deletion.erasedTitle')}
        message={t('account.deletion.erased')}
      />
      <Callout
        icon="ribbon-outline"
        title={t('account.deletion.keptTitle')}
        message={t('account.deletion.kept')}
      />
    </ConfirmSheet>
  );
}

function LastAdminNote() {
  const { t } = useTranslation();
  const workspaceNames = useLastAdminWorkspaces();
  return workspaceNames.map((workspaceName, index) => (
    <AppText key={index} variant="label">
      {t('account.deletion.lastAdmin', { workspaceName })}
    </AppText>
  ));
}
