import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { hashPlan, type Plan } from '../../../core/engine/planEditing';
import { showToast } from '../../stores/toastStore';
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
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [change, setChange] = useState<UndoableChange | null>(null);
  if (change && (isLocked || !isFocused || change.nextPlanHash !== hashPlan(plan))) setChange(null);

  useEffect(() => {
    if (change) showToast(change.message);
  }, [change]);

  return function changeWithUndo(nextPlan: Plan, message: string): void {
    onChange(nextPlan);
    setChange({ message, previousPlan: plan, nextPlanHash: hashPlan(nextPlan) });
  };
}
