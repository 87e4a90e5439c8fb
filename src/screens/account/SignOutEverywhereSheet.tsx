import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

export function SignOutEverywhereSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const signOutEverywhere = useCall('signOutEverywhere', {
    onSuccess() {
      showToast(t('account.sessions.done'));
      signOut.run();
    },
  });
  return (
    <ConfirmSheet
      title={t('account.sessions.question')}
      message={t('account.sessions.message')}
      confirmLabel={t('account.sessions.action')}
      isDestructive
      action={signOutEverywhere}
      onConfirm={() => signOutEverywhere.run({})}
      onClose={onClose}
    />
  );
}
