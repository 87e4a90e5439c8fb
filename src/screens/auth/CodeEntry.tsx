import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from './CodeInput';
import { LinkEntry } from './LinkEntry';
import { isTransientError } from '../../../core/errors';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/theme';
import { useCodeEntry } from '../../hooks/auth/useCodeEntry';

export function CodeEntry({ email }: { email: string }) {
  const { t } = useTranslation();
  const entry = useCodeEntry(email);
  if (entry.isLinkRequired) return <LinkEntry email={email} />;

  return (
    <>
      <CodeInput code={entry.code} error={entry.fieldError} onChange={entry.changeCode} />
      {isTransientError(entry.signIn.error) && <ActionError action={entry.signIn} />}
      <View style={styles.buttons}>
        <Button
          label={t('auth.code.paste')}
          icon="clipboard-outline"
          variant="secondary"
          onPress={entry.pasteCode}
          style={styles.button}
        />
        <Button
          label={t('auth.code.confirm')}
          needsConnection
          isBusy={entry.signIn.isBusy}
          onPress={entry.submitCode}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: 130 },
});
