import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { InlineButton } from '../../components/InlineButton';
import { SPACE } from '../../constants/theme';
import type { UnlockFlow } from '../../hooks/signing/useUnlockFlow';

/** Explains the state of this device's key, above the device's own part of the prompt. */
export function UnlockFields({ flow }: { flow: UnlockFlow }) {
  const { t } = useTranslation();
  const { isLoading, isUnreadable, newKeyReason, prompt, refetch } = flow.deviceKey;
  const discardKey = () => flow.setIsKeyDiscarded(true);
  if (isLoading) return null;

  if (isUnreadable) {
    return (
      <Callout tone="warning" icon="key-outline" message={t('signing.errors.keyUnreadable')}>
        <View style={styles.buttons}>
          <Button label={t('common.retry')} icon="refresh" isCompact onPress={refetch} />
          <Button label={t('signing.key.replace')} variant="text" isCompact onPress={discardKey} />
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
        >
          {newKeyReason === 'discarded' && (
            <InlineButton
              label={t('signing.key.keep')}
              onPress={() => flow.setIsKeyDiscarded(false)}
            />
          )}
        </Callout>
      )}
      {prompt.renderContent({
        isNewKey: newKeyReason !== null,
        onSubmit: flow.submit,
        onDiscardKey: discardKey,
      })}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
