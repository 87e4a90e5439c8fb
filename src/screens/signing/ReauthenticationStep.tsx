import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { ReauthenticationForm } from '../auth/ReauthenticationForm';

/** Replaces a sheet's content when the server wants a fresh sign-in before it accepts a further key. */
export function ReauthenticationStep({ onConfirmed }: { onConfirmed: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Callout
        icon="shield-checkmark-outline"
        title={t('signing.reauthentication.title')}
        message={t('signing.reauthentication.message')}
      />
      <ReauthenticationForm onConfirmed={onConfirmed} />
    </>
  );
}
