import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StepCard } from './StepCard';
import { EMPTY_STEP, moveItem, removeItem, replaceItem } from '../../../core/engine/planEditing';
import { findRouteLimitErrors, type RouteError } from '../../../core/engine/routeValidation';
import type { RoutePlan } from '../../../core/schemas/route';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { ActiveMembers } from '../../hooks/route/useActiveMembers';
import { showToast } from '../../stores/toastStore';

interface StepListProps {
  steps: RoutePlan;
  members: ActiveMembers;
  errors: RouteError[];
  onChange: (steps: RoutePlan) => void;
}

export function StepList({ steps, members, errors, onChange }: StepListProps) {
  const { t } = useTranslation();
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);

  function changeSteps(nextSteps: RoutePlan): void {
    const [limitError] = findRouteLimitErrors(nextSteps);
    if (limitError) showToast(t(`errors.${limitError.code}`));
    else onChange(nextSteps);
  }

  function removeStep(stepIndex: number): void {
    setRemovalIndex(null);
    onChange(removeItem(steps, stepIndex));
  }

  return (
    <>
      {steps.map((step, stepIndex) => (
        <StepCard
          key={stepIndex}
          step={step}
          stepIndex={stepIndex}
          stepCount={steps.length}
          members={members}
          errors={errors.filter((error) => error.stepIndex === stepIndex)}
          onChange={(nextStep) => changeSteps(replaceItem(steps, stepIndex, nextStep))}
          onMove={(targetIndex) => onChange(moveItem(steps, stepIndex, targetIndex))}
          onRemove={() =>
            step.participants.length > 1 ? setRemovalIndex(stepIndex) : removeStep(stepIndex)
          }
        />
      ))}
      <Button
        label={t('route.step.add')}
        icon="add"
        variant="secondary"
        onPress={() => changeSteps([...steps, EMPTY_STEP])}
      />
      {removalIndex !== null && (
        <ConfirmSheet
          title={t('route.step.remove', { stepNumber: removalIndex + 1 })}
          message={t('route.step.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => removeStep(removalIndex)}
          onClose={() => setRemovalIndex(null)}
        />
      )}
    </>
  );
}
