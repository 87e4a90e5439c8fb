import { getLinkingURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from './SignInLayout';
import { SignInStep } from './SignInStep';
import { hasErrorCode } from '../../../core/errors';
import { emailSchema } from '../../../core/schemas/fields';
import { findSignInEmail, findSignInToken } from '../../../core/signIn';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { useLinkSignIn } from '../../hooks/auth/useSignIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/types';

export function SignInLinkScreen({ route: { params } }: ScreenProps<'SignInLink'>) {
  const link = params?.link ?? getLinkingURL() ?? '';
  const email = emailSchema.safeParse(findSignInEmail(link)).data;
  const linkToken = findSignInToken(link) ?? undefined;
  return (
    <SignInLayout>
      <LinkConfirmation key={linkToken} email={email} linkToken={linkToken} />
    </SignInLayout>
  );
}

/** The link is used only after a tap, so a mail scanner that opens it does not consume it. */
function LinkConfirmation({ email, linkToken }: { email?: string; linkToken?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signIn = useLinkSignIn();

  if (!email || !linkToken || hasErrorCode(signIn.error, 'sign_in_link_invalid')) {
    return (
      <SignInStep
        icon="unlink-outline"
        title={t('auth.link.invalidTitle')}
        message={t('errors.sign_in_link_invalid')}
      >
        <Button label={t('auth.link.requestNew')} onPress={() => navigation.replace('SignIn')} />
      </SignInStep>
    );
  }
  return (
    <SignInStep
      icon="link-outline"
      title={t('auth.link.title')}
      message={t('auth.link.message', { email })}
    >
      <ActionError action={signIn} />
      <Button
        label={t('auth.link.submit')}
        needsConnection
        isBusy={signIn.isBusy}
        onPress={() => signIn.run({ email, linkToken })}
      />
    </SignInStep>
  );
}
