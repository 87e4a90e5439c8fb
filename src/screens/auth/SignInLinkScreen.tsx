import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from './SignInLayout';
import { SignInStep } from './SignInStep';
import { hasErrorCode } from '../../../core/errors';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useLinkSignIn } from '../../hooks/auth/useSignIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SessionContext } from '../../hooks/useSession';
import { clearSignInLink, type SignInLink, useSignInLinkStore } from '../../stores/signInLinkStore';

export function SignInLinkScreen() {
  const link = useSignInLinkStore((store) => store.link);
  useEffect(() => clearSignInLink, []);
  return (
    <SignInLayout>
      <LinkConfirmation key={link?.linkToken} link={link} />
    </SignInLayout>
  );
}

/** The link is used only after a tap, so a mail scanner that opens it does not consume it. */
function LinkConfirmation({ link }: { link: SignInLink | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = use(SessionContext);
  const signIn = useLinkSignIn();

  if (!link || hasErrorCode(signIn.error, 'sign_in_link_invalid')) {
    return (
      <SignInStep
        icon="unlink-outline"
        title={t('auth.link.invalidTitle')}
        message={t('errors.sign_in_link_invalid')}
      >
        {!session && (
          <Button label={t('auth.link.requestNew')} onPress={() => navigation.replace('SignIn')} />
        )}
      </SignInStep>
    );
  }
  return (
    <SignInStep
      icon="link-outline"
      title={t('auth.link.title')}
      message={t('auth.link.message', { email: link.email })}
    >
      {session && (
        <Callout
          tone="warning"
          icon="log-out-outline"
          message={t('auth.link.otherAccount', { email: session.user.email })}
        />
      )}
      <ActionError action={signIn} />
      <Button
        label={t('auth.link.submit')}
        needsConnection
        isBusy={signIn.isBusy}
        onPress={() => signIn.run(link)}
      />
    </SignInStep>
  );
}
