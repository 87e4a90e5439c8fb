import { useTranslation } from 'react-i18next';

import { SheetPortal } from './SheetPortal';
import type { DiscardQuestion } from '../../hooks/useLeaveGuard';
import { AppText } from '../AppText';
import { Button } from '../Button';

export interface DiscardWording {
  title?: string;
  message?: string;
}

/** Asks before unsaved input is discarded. */
export function DiscardSheet({
  title,
  message,
  isOutcomeUnknown,
  onDiscard,
  onKeep,
}: DiscardQuestion & DiscardWording) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button label={t('common.discard.confirm')} variant="danger" onPress={onDiscard} />
      <Button label={t('common.discard.cancel')} variant="text" onPress={onKeep} />
    </>
  );
  return (
    <SheetPortal title={title ?? t('common.discard.title')} footer={buttons} onClose={onKeep}>
      <AppText isSecondary>
        {isOutcomeUnknown
          ? t('common.discard.outcomeUnknown')
          : (message ?? t('common.discard.message'))}
      </AppText>
    </SheetPortal>
  );
}
