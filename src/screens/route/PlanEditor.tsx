import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AbsenceNotes } from './AbsenceNotes';
import { DeadlineCard } from './DeadlineCard';
import { RouteSuggestions } from './RouteSuggestions';
import { SavedRouteButtons } from './SavedRouteButtons';
import { StepCard } from './StepCard';
import {
  EMPTY_STEP,
  listPlanParticipants,
  moveItem,
  type Plan,
  removeItem,
  replaceItem,
} from '../../../core/engine/planEditing';
import {
  findRouteLimitErrors,
  hasCoordinatorAfterSigners,
  type RouteError,
} from '../../../core/engine/routeValidation';
import type { DocumentKind } from '../../../core/schemas/document';
import type { RoutePlan } from '../../../core/schemas/route';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SPACE } from '../../constants/theme';
import type { MembersById } from '../../hooks/route/useMembersById';
import { useSuggestedRoutes } from '../../hooks/route/useSavedRoutes';
import { useUndoableChange } from '../../hooks/route/useUndoableChange';
import { useIsWide } from '../../hooks/useLayout';
import { showToast } from '../../stores/toastStore';

interface PlanEditorProps {
  value: Plan;
  onChange: (plan: Plan) => void;
  /** Decides which saved routes are offered first. */
  kind: DocumentKind;
  /** A confidential document goes to no deputy. */
  isConfidential: boolean;
  members: MembersById;
  errors: RouteError[];
  /** Cards that follow the deadline. */
  children?: ReactNode;
}

/** A controlled editor of a plan's steps and deadline. It knows no document, and stores no plan. */
export function PlanEditor({
  value,
  onChange,
  kind,
  isConfidential,
  members,
  errors,
  children,
}: PlanEditorProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const savedRoutes = useSuggestedRoutes(kind);
  const changeWithUndo = useUndoableChange(value, onChange);
  const steps = value.steps.length > 0 ? value.steps : [EMPTY_STEP];
  const isEmpty = listPlanParticipants(steps).length === 0;

  function setSteps(nextSteps: RoutePlan): void {
    const [limitError] = findRouteLimitErrors(nextSteps);
    if (limitError) showToast(t(`errors.${limitError.code}`));
    else onChange({ ...value, steps: nextSteps });
  }

  function removeStep(stepIndex: number): void {
    changeWithUndo(
      { ...value, steps: removeItem(steps, stepIndex) },
      t('route.step.removed', { stepNumber: stepIndex + 1 }),
    );
  }

  function applySavedRoute(route: SavedRoute): void {
    if (isEmpty) setSteps(route.steps);
    else changeWithUndo({ ...value, steps: route.steps }, t('route.saved.applied'));
  }

  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      <View style={[styles.stack, isWide && styles.mainColumn]}>
        {isEmpty && (
          <RouteSuggestions
            routes={savedRoutes.data ?? []}
            members={members}
            onApply={applySavedRoute}
          />
        )}
        {steps.map((step, stepIndex) => (
          <StepCard
            key={stepIndex}
            step={step}
            stepIndex={stepIndex}
            stepCount={steps.length}
            members={members}
            errors={errors.filter((error) => error.stepIndex === stepIndex)}
            onChange={(nextStep) => setSteps(replaceItem(steps, stepIndex, nextStep))}
            onMove={(targetIndex) => setSteps(moveItem(steps, stepIndex, targetIndex))}
            onRemove={() => removeStep(stepIndex)}
          />
        ))}
        <Button
          label={t('route.step.add')}
          icon="add"
          variant="secondary"
          isCompact
          needsConnection
          onPress={() => setSteps([...steps, EMPTY_STEP])}
        />
        <AbsenceNotes steps={steps} members={members} isConfidential={isConfidential} />
        {hasCoordinatorAfterSigners(steps) && (
          <Callout
            tone="warning"
            title={t('route.lateCoordinator.title')}
            message={t('route.lateCoordinator.message')}
          />
        )}
      </View>
      <View style={[styles.stack, isWide && styles.sideColumn]}>
        <DeadlineCard
          deadline={value.deadline}
          isInPast={errors.some(({ code }) => code === 'deadline_in_past')}
          onChange={(deadline) => onChange({ ...value, deadline })}
        />
        <SavedRouteButtons
          source={savedRoutes}
          kind={kind}
          steps={steps}
          members={members}
          onApply={applySavedRoute}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  columns: { flexDirection: 'row', gap: SPACE.xl },
  mainColumn: { flex: 6 },
  sideColumn: { flex: 4 },
});
