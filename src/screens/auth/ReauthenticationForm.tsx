import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeForm } from './CodeForm';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/theme';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useSession } from '../../hooks/useSession';
import { findCodeRecipient, useSessionStore } from '../../stores/sessionStore';

/** Mails the signed-in user a code and signs in again with it. It renders inline, for use inside a sheet. */
export function ReauthenticationForm({ onConfirmed }: { onConfirmed: () => void }) {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const [isCodeSent, setIsCodeSent] = useState(() => findCodeRecipient() === email);
  const request = useCodeRequest(() => setIsCodeSent(true));

  // The sign-in can also come from the link in the mail, outside this form.
  const handleSignIn = useEffectEvent(onConfirmed);
  useEffect(
    () =>
      useSessionStore.subscribe(({ signedInAt }, previous) => {
        if (signedInAt && previous.signedInAt && signedInAt > previous.signedInAt) handleSignIn();
      }),
    [],
  );

  if (isCodeSent) {
    return (
      <View style={styles.form}>
        <AppText isSecondary>{t('auth.code.message', { email })}</AppText>
        <CodeForm email={email} />
      </View>
    );
  }
  return (
    <View style={styles.form}>
      <AppText isSecondary>{t('auth.reauthentication', { email })}</AppText>
      <ActionError action={request} />
      <Button
        label={t('auth.email.submit')}
        icon="mail-outline"
        needsConnection
        isBusy={request.isBusy}
        onPress={() => request.run(email)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.lg } });
