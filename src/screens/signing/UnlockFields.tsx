import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PassphraseFields } from './PassphraseFields';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SPACE } from '../../constants/theme';
import type { UnlockFlow } from '../../hooks/signing/useUnlockFlow';

/** Explains the state of this device's key, and asks for the passphrase where one protects it. */
export function UnlockFields({ flow }: { flow: UnlockFlow }) {
  const { t } = useTranslation();
  const { isLoading, isUnreadable, newKeyReason, protection, refetch } = flow.deviceKey;
  if (isLoading) return null;

  if (isUnreadable) {
    return (
      <Callout tone="warning" icon="key-outline" message={t('signing.errors.keyUnreadable')}>
        <View style={styles.buttons}>
          <Button label={t('common.retry')} icon="refresh" isCompact onPress={refetch} />
          <Button
            label={t('signing.key.replace')}
            variant="text"
            isCompact
            onPress={() => flow.setIsKeyDiscarded(true)}
          />
        </View>
      </Callout>
    );
  }

  return (
    <>
      {newKeyReason && (
        <Callout
          tone={newKeyReason === 'missing' ? 'primary' : 'warning'}
          icon="key-outline"
          title={t(`signing.key.newTitle.${newKeyReason}`)}
          message={t(`signing.key.newMessage.${protection}`)}
        >
          {newKeyReason === 'discarded' && (
            <Button
              label={t('signing.key.keep')}
              variant="text"
              isCompact
              onPress={() => flow.setIsKeyDiscarded(false)}
              style={styles.link}
            />
          )}
        </Callout>
      )}
      {flow.requirements.passphrase !== 'none' && <PassphraseFields flow={flow} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
