import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hashPlan, type Plan } from '../../../core/engine/planEditing';
import { showToast, withdrawToastAction } from '../../stores/toastStore';
import { useIsLocked } from '../useIsLocked';

interface UndoableChange {
  message: string;
  previousPlan: Plan;
  nextPlanHash: string;
}

/**
 * Returns a function that changes the plan and offers Undo in a toast. The offer ends with any
 * further change, on this device or another, which Undo would otherwise overwrite.
 */
export function useUndoableChange(plan: Plan, onChange: (plan: Plan) => void) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [change, setChange] = useState<UndoableChange | null>(null);
  if (change && (isLocked || !isFocused || change.nextPlanHash !== hashPlan(plan))) setChange(null);

  const restorePlan = useEffectEvent(onChange);
  useEffect(() => {
    if (!change) return;
    const undo = { label: t('route.undo'), onPress: () => restorePlan(change.previousPlan) };
    showToast(change.message, undo);
    return () => withdrawToastAction(undo);
  }, [change, t]);

  return function changeWithUndo(nextPlan: Plan, message: string): void {
    onChange(nextPlan);
    setChange({ message, previousPlan: plan, nextPlanHash: hashPlan(nextPlan) });
  };
}
