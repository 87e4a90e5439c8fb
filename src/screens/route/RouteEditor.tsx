import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeadlineCard } from './DeadlineCard';
import { DraftCard } from './DraftCard';
import { SavedRoutes } from './SavedRoutes';
import { StepList } from './StepList';
import { EMPTY_STEP } from '../../../core/engine/planEditing';
import { findRouteErrors, hasCoordinatorAfterSigners } from '../../../core/engine/routeValidation';
import type { DocumentState } from '../../../core/schemas/document';
import type { RoutePlan } from '../../../core/schemas/route';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import type { ActiveMembers } from '../../hooks/route/useActiveMembers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCall } from '../../hooks/useCall';
import { useIsWide } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { playSuccessHaptic } from '../../utils/haptics';

interface RouteEditorProps {
  state: DocumentState;
  members: ActiveMembers;
  plan: DocumentState['plan'];
  onChange: (plan: DocumentState['plan']) => void;
}

export function RouteEditor({ state, members, plan, onChange }: RouteEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const now = useNow();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const send = useCall('sendDocument', {
    onSuccess() {
      playSuccessHaptic();
      if (navigation.isFocused()) navigation.popTo('Document', { documentId: state.id });
    },
  });

  const { deadline } = plan;
  const steps = plan.steps.length > 0 ? plan.steps : [EMPTY_STEP];
  const setSteps = (nextSteps: RoutePlan) => onChange({ steps: nextSteps, deadline });
  const errors = findRouteErrors({ steps, deadline }, new Set(members.keys()), now);
  // A route that is still being built is incomplete, which is no error until Send is pressed.
  const shownErrors = errors.filter(
    ({ code }) => isSubmitted || (code !== 'route_empty_step' && code !== 'route_no_signer'),
  );

  function sendDocument(): void {
    setIsSubmitted(true);
    if (errors.length === 0) send.run({ documentId: state.id, steps, deadline });
  }

  // The step or field at fault can be scrolled out of view, so the footer names it too.
  const footerError = isSubmitted ? errors.at(-1) : undefined;
  const footer = (
    <View style={[styles.footer, isWide && styles.wideFooter]}>
      {footerError && (
        <FieldError
          message={
            footerError.stepIndex === undefined
              ? t(`errors.${footerError.code}`)
              : t('route.checkStep', { stepNumber: footerError.stepIndex + 1 })
          }
        />
      )}
      <ActionError action={{ error: send.error, retry: sendDocument }} />
      <Button
        label={t('route.send')}
        icon="paper-plane-outline"
        needsConnection
        isBusy={send.isBusy}
        onPress={sendDocument}
      />
    </View>
  );
  const deadlineCard = (
    <DeadlineCard
      deadline={deadline}
      isInPast={errors.some(({ code }) => code === 'deadline_in_past')}
      onChange={(nextDeadline) => onChange({ steps, deadline: nextDeadline })}
    />
  );

  return (
    <Screen
      title={t('route.title')}
      subtitle={state.title}
      width={isWide ? 'content' : 'form'}
      actions={
        <IconButton
          icon="create-outline"
          label={t('compose.editTitle')}
          needsConnection
          onPress={() => navigation.navigate('EditDocument', { documentId: state.id })}
        />
      }
      footer={footer}
    >
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={[styles.stack, isWide && styles.sideColumn]}>
          <DraftCard state={state} />
          {isWide && deadlineCard}
        </View>
        <View style={[styles.stack, isWide && styles.mainColumn]}>
          <SavedRoutes kind={state.kind} steps={steps} members={members} onApply={setSteps} />
          <StepList steps={steps} members={members} errors={shownErrors} onChange={setSteps} />
          {hasCoordinatorAfterSigners(steps) && (
            <Callout
              tone="warning"
              title={t('route.lateCoordinator.title')}
              message={t('route.lateCoordinator.message')}
            />
          )}
          {!isWide && deadlineCard}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.lg },
  columns: { flexDirection: 'row', gap: SPACE.xl },
  sideColumn: { flex: 4 },
  mainColumn: { flex: 6 },
  footer: { gap: SPACE.md },
  wideFooter: { minWidth: 280, alignSelf: 'flex-end' },
});
