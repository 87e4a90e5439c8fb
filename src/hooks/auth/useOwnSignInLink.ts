import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkSignIn } from './useSignIn';
import { clearSignInLink, useSignInLinkStore } from '../../stores/signInLinkStore';
import { showToast } from '../../stores/toastStore';
import { useErrorToast } from '../useErrorMessage';
import { useSession } from '../useSession';

/** A link for the signed-in user needs no screen, so a sheet that waits for the sign-in stays open. */
export function useOwnSignInLink(): void {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const link = useSignInLinkStore((store) => store.link);
  const signIn = useLinkSignIn({
    onSuccess: () => showToast(t('auth.link.confirmed')),
    onError: useErrorToast(),
  });
  const verifyLink = useEffectEvent(signIn.run);

  useEffect(() => {
    if (link?.email !== email) return;
    clearSignInLink();
    verifyLink(link);
  }, [link, email]);
}
