import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSignOut } from '../../hooks/auth/useSignOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <Button
        label={t('account.signOut.action')}
        icon="log-out-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOut.question')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          isDestructive
          action={signOut}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
