import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import type { UnlockFlow } from '../../hooks/signing/useUnlockFlow';

/** Stands directly above the button that registers a key, which the server records as consent. */
export function ConsentNotice({ flow }: { flow: UnlockFlow }) {
  const { t } = useTranslation();
  if (!flow.deviceKey.newKeyReason) return null;
  // The notice is in a sheet's footer, where larger text would leave no room for the content.
  return (
    <AppText variant="label" maxFontSizeMultiplier={1.4}>
      {t('signing.consent')}
    </AppText>
  );
}
