import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  title?: string;
  message?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before unsaved input is discarded. */
export function DiscardSheet({ title, message, ...handlers }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...handlers}
      title={title ?? t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
    />
  );
}
