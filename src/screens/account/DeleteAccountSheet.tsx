import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../core/errors';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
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

  const footer = (
    <>
      <ActionError action={deletion} />
      <Button
        label={t('account.deletion.confirm')}
        variant="danger"
        isBusy={deletion.isBusy}
        onPress={() => deletion.run({})}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('account.deletion.question')} onClose={onClose} footer={footer}>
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
    </Sheet>
  );
}
