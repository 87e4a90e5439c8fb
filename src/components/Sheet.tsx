import { useEffect, useEffectEvent } from 'react';

import { Button } from './Button';
import { DiscardSheet } from './sheet/DiscardSheet';
import { SheetPortal, type SheetPortalProps } from './sheet/SheetPortal';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { IsLockedContext } from '../hooks/useIsLocked';
import { type LeaveGuardOptions, useLeaveGuard } from '../hooks/useLeaveGuard';

export interface SheetProps extends Omit<SheetPortalProps, 'isDismissible'>, LeaveGuardOptions {
  /** Adds a button below `footer` that dismisses the sheet. */
  cancelLabel?: string;
}

/**
 * A bottom sheet, open for as long as it is mounted. While `action` runs, its content is locked and
 * it cannot be dismissed, unless the action can be cancelled. With unsaved input it asks first.
 */
export function Sheet({
  action,
  hasUnsavedInput,
  footer,
  cancelLabel,
  onClose,
  children,
  ...props
}: SheetProps) {
  const navigation = useAppNavigation();
  const guard = useLeaveGuard({ action, hasUnsavedInput });

  // A link or a change of tab can cover the sheet's screen without removing it.
  const closeIfUnguarded = useEffectEvent(() => {
    if (!guard.isActive) onClose();
  });
  useEffect(() => navigation.addListener('blur', () => closeIfUnguarded()), [navigation]);

  const requestClose = () => guard.requestLeave(onClose);
  const footerWithCancel = cancelLabel !== undefined && (
    <>
      {footer}
      <Button
        label={cancelLabel}
        variant="text"
        disabled={guard.isBlocking}
        onPress={requestClose}
      />
    </>
  );

  return (
    <>
      <SheetPortal
        {...props}
        footer={footerWithCancel || footer}
        isDismissible={!guard.isBlocking}
        onClose={requestClose}
      >
        <IsLockedContext value={action?.isBusy === true}>{children}</IsLockedContext>
      </SheetPortal>
      {guard.question && <DiscardSheet {...guard.question} />}
    </>
  );
}
