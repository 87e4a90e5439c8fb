import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findSignInToken } from '../../../core/signIn';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { TextField } from '../../components/TextField';
import { useLinkSignIn } from '../../hooks/auth/useSignIn';

/** Takes the mailed link as text, for a user whose links open in another app. */
export function LinkEntry({ email }: { email: string }) {
  const { t } = useTranslation();
  const [link, setLink] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const signIn = useLinkSignIn();

  function changeLink(text: string): void {
    setLink(text);
    setIsMalformed(false);
    signIn.reset();
  }

  function submitLink(): void {
    const linkToken = findSignInToken(link);
    setIsMalformed(linkToken === null);
    if (linkToken !== null) signIn.run({ email, linkToken });
  }

  return (
    <>
      <Callout tone="danger" icon="link-outline" message={t('errors.code_link_required')} />
      <TextField
        label={t('auth.link.label')}
        hint={t('auth.link.hint')}
        error={isMalformed ? t('auth.link.malformed') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={link}
        readOnly={signIn.isBusy}
        onChangeText={changeLink}
        onSubmitEditing={submitLink}
      />
      <ActionError action={{ error: signIn.error, retry: submitLink }} />
      <Button
        label={t('auth.code.confirm')}
        needsConnection
        isBusy={signIn.isBusy}
        onPress={submitLink}
      />
    </>
  );
}
