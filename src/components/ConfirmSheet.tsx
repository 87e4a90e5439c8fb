import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError } from './ActionError';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import type { Action } from '../hooks/useAction';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The action that `onConfirm` runs, for its progress and its error. */
  action?: Pick<Action, 'isBusy' | 'error' | 'retry'>;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A question or a short form with one confirming button. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  action,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={action?.isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      {message !== undefined && <AppText isSecondary>{message}</AppText>}
      {children}
      {action && <ActionError action={action} />}
    </Sheet>
  );
}
