import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toastStore';
import { useSignOut } from '../auth/useSignOut';
import { useAppParts } from '../useAppParts';
import { useCall } from '../useCall';
import { useSession } from '../useSession';

/** Deletes the account, and then its signing key and its session on this device. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const { device, crashReporter } = useAppParts();
  const { user } = useSession();
  const signOut = useSignOut();
  return useCall('deleteAccount', {
    onSuccess() {
      device.keyVault.deleteKey(user.id).catch(crashReporter.reportError);
      showToast(t('account.deletion.done'));
      signOut.run();
    },
  });
}
