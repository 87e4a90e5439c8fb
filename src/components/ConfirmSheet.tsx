import { useTranslation } from 'react-i18next';

import { ActionError } from './ActionError';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import type { Action } from '../hooks/useAction';

export interface ConfirmSheetProps extends Omit<SheetProps, 'isScrollable'> {
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The action that `onConfirm` runs, for its progress and its error. */
  action?: Pick<Action, 'isBusy' | 'error' | 'cancel'>;
  /** Also serves as Retry, which therefore sends what is on screen. */
  onConfirm: () => void;
}

/** A question with one confirming button, which stands below `footer`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  action,
  footer,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirmation = (
    <>
      {action && <ActionError action={{ error: action.error, retry: onConfirm }} />}
      {footer}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={action?.isBusy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet
      {...props}
      action={action}
      footer={confirmation}
      cancelLabel={cancelLabel ?? t('common.cancel')}
    >
      {message !== undefined && <AppText isSecondary>{message}</AppText>}
      {children}
    </Sheet>
  );
}
