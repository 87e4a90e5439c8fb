import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useDevice } from './useAppParts';
import { hasErrorCode } from '../../core/errors';
import { showToast } from '../stores/toastStore';
import { areLeaveGuardsBypassed } from '../utils/leaveGuardBypass';

export interface LeaveGuardOptions {
  /** The work that the sheet or screen starts. While it runs, leaving is blocked, or cancels it. */
  action?: Pick<Action, 'isBusy'> & Partial<Pick<Action, 'cancel' | 'error'>>;
  hasUnsavedInput?: boolean;
}

export interface DiscardQuestion {
  /** The input was sent and got no reply, so the server may have stored it. */
  isOutcomeUnknown: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

/**
 * Decides each attempt to leave: by Back, by another navigation, or by `requestLeave`. `onBack`
 * takes over Back while the screen has an earlier step of its own to return to.
 */
export function useLeaveGuard(
  { action, hasUnsavedInput = false }: LeaveGuardOptions,
  onBack?: () => void,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { guardUnload } = useDevice();
  const [pendingExit, setPendingExit] = useState<{ leave: () => void } | null>(null);
  const isBlocking = action?.isBusy === true && !action.cancel;
  const isActive = isBlocking || hasUnsavedInput;

  // An upload can pass the point of cancellation, or finish, while the question is open.
  if (pendingExit && (isBlocking || !hasUnsavedInput)) setPendingExit(null);

  function cancelAndLeave(leave: () => void): void {
    setPendingExit(null);
    action?.cancel?.();
    leave();
  }

  function requestLeave(leave: () => void): void {
    if (isBlocking) showToast(t('common.cannotStop'));
    else if (hasUnsavedInput) setPendingExit({ leave });
    else cancelAndLeave(leave);
  }

  useEffect(() => (isActive ? guardUnload?.() : undefined), [isActive, guardUnload]);

  usePreventRemove(isActive, ({ data: { action: navigationAction } }) => {
    const leave = () => navigation.dispatch(navigationAction);
    const isBack = navigationAction.type === 'GO_BACK' || navigationAction.type === 'POP';
    if (areLeaveGuardsBypassed()) leave();
    else if (isBack && onBack) onBack();
    else requestLeave(leave);
  });

  const question: DiscardQuestion | null = pendingExit && {
    isOutcomeUnknown: hasErrorCode(action?.error, 'connection_needed'),
    onDiscard: () => cancelAndLeave(pendingExit.leave),
    onKeep: () => setPendingExit(null),
  };
  return { isActive, isBlocking, question, requestLeave };
}
