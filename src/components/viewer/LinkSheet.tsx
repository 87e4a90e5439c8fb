import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { normalizeSingleLine } from '../../../core/text';
import { showToast } from '../../stores/toastStore';
import { parseExternalLink } from '../../utils/externalLink';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';

/** Shows where a link in a PDF leads, before anything opens. */
export function LinkSheet({ address, onClose }: { address: string; onClose: () => void }) {
  const { t } = useTranslation();
  const link = parseExternalLink(address);

  function openLink(url: string): void {
    onClose();
    // In a browser React Native's Linking opens a new tab, where expo-linking would replace the app.
    Linking.openURL(url).catch(() => showToast(t('viewer.link.openFailed')));
  }

  if (!link) {
    return (
      <Sheet title={t('viewer.link.blockedTitle')} onClose={onClose}>
        <AppText isSecondary>{t('viewer.link.blockedMessage')}</AppText>
        <Callout tone="warning" icon="ban-outline" message={normalizeSingleLine(address)} />
      </Sheet>
    );
  }

  return (
    <ConfirmSheet
      title={t(`viewer.link.${link.kind}Title`)}
      message={t(`viewer.link.${link.kind}Message`)}
      confirmLabel={t('viewer.link.open')}
      onConfirm={() => openLink(link.url)}
      onClose={onClose}
    >
      <Callout
        icon={link.kind === 'web' ? 'globe-outline' : 'mail-outline'}
        title={link.target}
        message={link.url}
      />
    </ConfirmSheet>
  );
}
