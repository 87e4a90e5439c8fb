import { useTranslation } from 'react-i18next';

import type { SigningKey } from '../../../core/schemas/signature';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

interface RevokeKeySheetProps {
  signingKey: SigningKey;
  isThisDevice: boolean;
  onClose: () => void;
}

export function RevokeKeySheet({ signingKey, isThisDevice, onClose }: RevokeKeySheetProps) {
  const { t } = useTranslation();
  const { deviceName, publicKey } = signingKey;
  const signsOutEverywhere = signingKey.signedInAt === undefined;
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
    >
      {(signsOutEverywhere || !isThisDevice) && (
        <Callout
          icon="log-out-outline"
          message={t(
            `signing.revocation.signOut.${signsOutEverywhere ? 'everyDevice' : 'otherDevice'}`,
          )}
        />
      )}
    </ConfirmSheet>
  );
}
