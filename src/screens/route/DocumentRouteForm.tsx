import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftCard } from './DraftCard';
import { PlanEditor } from './PlanEditor';
import { UnsavedPlanNotice } from './UnsavedPlanNotice';
import type { Plan } from '../../../core/engine/planEditing';
import type { DocumentState } from '../../../core/schemas/document';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import type { ActiveMembers } from '../../hooks/route/useActiveMembers';
import { useDeferredLeave } from '../../hooks/route/useDeferredLeave';
import { usePlanValidation } from '../../hooks/route/usePlanValidation';
import { useStoredPlan } from '../../hooks/route/useStoredPlan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCall } from '../../hooks/useCall';
import { useIsWide } from '../../hooks/useLayout';
import { playSuccessHaptic } from '../../utils/haptics';

interface DocumentRouteFormProps {
  state: DocumentState;
  members: ActiveMembers;
}

/** Binds a `PlanEditor` to one document: it saves each edit, and sends the document. */
export function DocumentRouteForm({ state, members }: DocumentRouteFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { id: documentId, file } = state;
  const stored = useStoredPlan(state);
  const { plan, basePlanHashes } = stored;
  const validation = usePlanValidation(plan, members);
  const hasUnsavedEdit = stored.saveError !== null || stored.conflictingPlan !== null;
  const isLeaving = useDeferredLeave(stored.isSaving, hasUnsavedEdit);
  const send = useCall('sendDocument', {
    onSuccess() {
      playSuccessHaptic();
      if (navigation.isFocused()) navigation.popTo('Document', { documentId });
    },
  });

  const clearSendError = useEffectEvent(() => send.reset());
  useEffect(() => clearSendError(), [file?.fileId]);

  function changePlan(nextPlan: Plan): void {
    send.reset();
    stored.setPlan(nextPlan);
  }

  function sendDocument(): void {
    if (validation.validate()) send.run({ documentId, ...plan, basePlanHashes });
  }

  const footer = (
    <View style={[styles.footer, isWide && styles.wideFooter]}>
      {validation.summary !== null && <FieldError message={validation.summary} />}
      <ActionError action={{ error: send.error, retry: sendDocument }} />
      {hasUnsavedEdit && !send.error && <UnsavedPlanNotice stored={stored} onSave={changePlan} />}
      <Button
        label={t('route.send')}
        icon="paper-plane-outline"
        needsConnection
        isBusy={send.isBusy}
        onPress={sendDocument}
      />
    </View>
  );

  return (
    <Screen
      title={t('route.title')}
      subtitle={isLeaving ? t('route.saving') : state.title}
      width={isWide ? 'content' : 'form'}
      actions={
        <IconButton
          icon="create-outline"
          label={t('compose.editTitle')}
          needsConnection
          onPress={() => navigation.navigate('EditDocument', { documentId })}
        />
      }
      footer={footer}
      action={send}
      hasUnsavedInput={hasUnsavedEdit}
    >
      {!file && <DraftCard state={state} />}
      <PlanEditor
        value={plan}
        onChange={changePlan}
        kind={state.kind}
        members={members}
        errors={validation.errors}
      >
        {file && <DraftCard state={state} />}
      </PlanEditor>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.md },
  wideFooter: { minWidth: 280, maxWidth: '100%', alignSelf: 'flex-end' },
});
