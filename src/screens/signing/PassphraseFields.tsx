import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import type { UnlockFlow } from '../../hooks/signing/useUnlockFlow';

export function PassphraseFields({ flow }: { flow: UnlockFlow }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldProps = {
    control: flow.control,
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: flow.submit,
  } as const;
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'signing.passphrase.hide' : 'signing.passphrase.show')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  if (flow.requirements.passphrase === 'new') {
    return (
      <>
        <FormTextField
          {...fieldProps}
          name="passphrase"
          label={t('signing.passphrase.newLabel')}
          hint={t('signing.passphrase.hint')}
          autoComplete="new-password"
          trailing={revealButton}
        />
        <FormTextField
          {...fieldProps}
          name="repeatedPassphrase"
          label={t('signing.passphrase.repeatLabel')}
          autoComplete="new-password"
        />
      </>
    );
  }

  return (
    <View>
      <FormTextField
        {...fieldProps}
        name="passphrase"
        label={t('signing.passphrase.label')}
        autoComplete="current-password"
        autoFocus
        trailing={revealButton}
      />
      <Button
        label={t('signing.passphrase.forgot')}
        variant="text"
        isCompact
        onPress={() => flow.setIsKeyDiscarded(true)}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
