import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useDevice } from './useAppParts';
import { isTransientError } from '../../core/errors';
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

export interface ScreenGuardOptions extends LeaveGuardOptions {
  /** An edit is being saved in the background. Leaving waits for its result. */
  isSaving?: boolean;
  /** Takes over Back while the screen has an earlier step of its own to return to. */
  onBack?: () => void;
  /** Deletes what the discarded input has already left on the server. */
  onDiscard?: () => void;
}

interface PendingExit {
  leave: () => void;
  waitsFor: 'save' | 'answer' | 'nothing';
}

interface ActiveGuard {
  isBlocking: boolean;
  closeQuestion: () => void;
  discardInput: () => void;
}

/** A screen and each sheet above it receive the same event. The topmost active guard asks for all. */
const guardsByEvent = new WeakMap<object, ActiveGuard[]>();

/** Decides each attempt to leave: by Back, by another navigation, or by `requestLeave`. */
export function useLeaveGuard({
  action,
  hasUnsavedInput = false,
  isSaving = false,
  onBack,
  onDiscard,
}: ScreenGuardOptions) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { guardUnload } = useDevice();
  const [pendingExit, setPendingExit] = useState<PendingExit | null>(null);
  const isBlocking = action?.isBusy === true && !action.cancel;
  const isActive = isBlocking || isSaving || hasUnsavedInput;
  const isAsking = pendingExit?.waitsFor === 'answer';
  const isAwaitingSave = pendingExit?.waitsFor === 'save';

  // An upload can pass the point of cancellation, or finish, while the question is open.
  if ((pendingExit && isBlocking) || (isAsking && !hasUnsavedInput)) setPendingExit(null);
  else if (isAwaitingSave && !isSaving)
    setPendingExit({ ...pendingExit, waitsFor: hasUnsavedInput ? 'answer' : 'nothing' });

  const closeQuestion = () => setPendingExit(null);

  function discardInput(): void {
    onDiscard?.();
    action?.cancel?.();
  }

  function discardAndLeave(leave: () => void): void {
    closeQuestion();
    discardInput();
    leave();
  }

  function requestLeave(leave: () => void): void {
    if (isBlocking) showToast(t('common.cannotStop'));
    else if (isSaving) setPendingExit({ leave, waitsFor: 'save' });
    else if (hasUnsavedInput) setPendingExit({ leave, waitsFor: 'answer' });
    else discardAndLeave(leave);
  }

  useEffect(() => {
    if (pendingExit?.waitsFor === 'nothing') pendingExit.leave();
  }, [pendingExit]);

  useEffect(() => (isActive ? guardUnload?.() : undefined), [isActive, guardUnload]);

  usePreventRemove(isActive, ({ data }) => {
    const earlierGuards = guardsByEvent.get(data) ?? [];
    guardsByEvent.set(data, [...earlierGuards, { isBlocking, closeQuestion, discardInput }]);
    for (const guard of earlierGuards) guard.closeQuestion();

    function leaveScreen(): void {
      for (const guard of earlierGuards) guard.discardInput();
      navigation.dispatch(data.action);
    }

    const isBack = data.action.type === 'GO_BACK' || data.action.type === 'POP';
    if (areLeaveGuardsBypassed()) {
      if (earlierGuards.length === 0) leaveScreen();
    } else if (isBack && onBack) onBack();
    else if (!earlierGuards.some((guard) => guard.isBlocking)) requestLeave(leaveScreen);
  });

  const question: DiscardQuestion | null = isAsking
    ? {
        isOutcomeUnknown: isTransientError(action?.error),
        onDiscard: () => discardAndLeave(pendingExit.leave),
        onKeep: closeQuestion,
      }
    : null;
  return { isActive, isBlocking, isAwaitingSave, question, requestLeave };
}
