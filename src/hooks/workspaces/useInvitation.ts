import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toastStore';
import { useCall } from '../useCall';

/** Sends an invitation, or repeats one. */
export function useInvitation(onSent: () => void) {
  const { t } = useTranslation();
  return useCall('inviteMember', {
    onSuccess(_output, { email, isGuest }) {
      showToast(t(isGuest ? 'workspaces.invite.guestAdded' : 'workspaces.invite.sent', { email }));
      onSent();
    },
  });
}
