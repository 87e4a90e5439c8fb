import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeEntry } from './CodeEntry';
import { SIGN_IN } from '../../../core/signIn';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/theme';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

/** Takes the code that has just been mailed to `email`, and offers to mail another. */
export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const requestedAt = useSessionStore((store) => store.codeRequest?.requestedAt ?? 0);
  const resend = useCodeRequest(() => showToast(t('auth.code.resent')));

  // The key resets the field and the countdown for each new code.
  return (
    <View key={requestedAt} style={styles.form}>
      <CodeEntry email={email} />
      <ResendButton
        requestedAt={requestedAt}
        isBusy={resend.isBusy}
        onPress={() => resend.run(email)}
      />
      <ActionError action={resend} />
    </View>
  );
}

interface ResendButtonProps {
  requestedAt: number;
  isBusy: boolean;
  onPress: () => void;
}

function ResendButton({ requestedAt, isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const seconds = useCountdown(requestedAt + SIGN_IN.resendDelayMs);
  if (seconds > 0) {
    return (
      <AppText variant="small" isSecondary style={styles.countdown}>
        {t('auth.code.resendIn', { seconds })}
      </AppText>
    );
  }
  return (
    <Button
      label={t('auth.code.resend')}
      variant="text"
      isCompact
      needsConnection
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg },
  countdown: { paddingVertical: SPACE.md, textAlign: 'center' },
});
