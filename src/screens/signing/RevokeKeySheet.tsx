import { useTranslation } from 'react-i18next';

import type { SigningKey } from '../../../core/schemas/signature';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

interface RevokeKeySheetProps {
  signingKey: SigningKey;
  onClose: () => void;
}

export function RevokeKeySheet({ signingKey, onClose }: RevokeKeySheetProps) {
  const { t } = useTranslation();
  const { deviceName, publicKey } = signingKey;
  const revocation = useCall('revokeKey', {
    onSuccess() {
      showToast(t('signing.revocation.done'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('signing.revocation.title', { deviceName })}
      message={t('signing.revocation.message')}
      confirmLabel={t('signing.revocation.confirm')}
      isDestructive
      action={revocation}
      onConfirm={() => revocation.run({ publicKey })}
      onClose={onClose}
    />
  );
}
