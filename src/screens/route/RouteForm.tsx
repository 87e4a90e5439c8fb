import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PlanEditor } from './PlanEditor';
import type { Plan } from '../../../core/engine/planEditing';
import type { DocumentKind } from '../../../core/schemas/document';
import { optionalCommentSchema } from '../../../core/schemas/fields';
import { ActionError } from '../../components/ActionError';
import { FieldError } from '../../components/FieldError';
import { FooterButton } from '../../components/FooterButton';
import { FormTextField } from '../../components/FormTextField';
import { Loaded } from '../../components/Loaded';
import { Screen, type ScreenGuardProps } from '../../components/Screen';
import type { MembersById } from '../../hooks/route/useMembersById';
import { usePlanValidation } from '../../hooks/route/usePlanValidation';
import type { Action } from '../../hooks/useAction';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIsWide } from '../../hooks/useLayout';
import type { Loadable } from '../../types/loadable';

const messageFormSchema = z.object({ message: optionalCommentSchema });

/** Keeps the sender's message while the form is unmounted, as it is after a refused upload. */
export interface MessageDraft {
  text: string;
  saveText: (text: string) => void;
}

interface RouteFormProps extends ScreenGuardProps {
  subtitle: string;
  headerActions?: ReactNode;
  kind: DocumentKind;
  isConfidential: boolean;
  members: Loadable<MembersById>;
  plan: Plan;
  messageDraft?: MessageDraft;
  /** Stands above Send. */
  status: ReactNode;
  sendLabel: string;
  /** The action that `onSend` runs. */
  action: Omit<Action, 'run'>;
  onPlanChange: (plan: Plan) => void;
  /** Called only for a valid plan. */
  onSend: (message: string) => void;
  /** What will be sent. */
  children: ReactNode;
}

/** The Route screen, for one document or a stack: the plan, the sender's message and Send. */
export function RouteForm({
  headerActions,
  kind,
  isConfidential,
  members,
  plan,
  messageDraft,
  status,
  sendLabel,
  action,
  hasUnsavedInput,
  onPlanChange,
  onSend,
  children,
  ...screenProps
}: RouteFormProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const validation = usePlanValidation(plan, members.data ?? new Map());
  const initialMessage = messageDraft?.text ?? '';
  const form = useForm({
    resolver: zodResolver(messageFormSchema),
    defaultValues: { message: initialMessage },
  });
  const saveMessage = useEffectEvent(() => messageDraft?.saveText(form.getValues('message')));
  useEffect(() => () => saveMessage(), []);
  const submission = useFormSubmission(form, action, ({ message }) => {
    if (validation.validate()) onSend(message);
  });

  function changePlan(nextPlan: Plan): void {
    action.reset();
    onPlanChange(nextPlan);
  }

  const footer = (
    <>
      {status}
      {validation.summary !== null && <FieldError message={validation.summary} />}
      <ActionError action={submission} />
      <FooterButton
        label={sendLabel}
        icon="paper-plane-outline"
        needsConnection
        disabled={!members.data}
        isBusy={action.isBusy}
        onPress={submission.run}
      />
    </>
  );

  return (
    <Screen
      {...screenProps}
      title={t('route.title')}
      width={isWide ? 'content' : 'form'}
      actions={headerActions}
      footer={footer}
      action={action}
      hasUnsavedInput={form.formState.isDirty || initialMessage !== '' || hasUnsavedInput}
    >
      <Loaded source={members}>
        {(activeMembers) => (
          <PlanEditor
            value={plan}
            onChange={changePlan}
            kind={kind}
            isConfidential={isConfidential}
            members={activeMembers}
            errors={validation.errors}
          >
            {children}
            <FormTextField
              control={form.control}
              name="message"
              label={t('compose.fields.message')}
              hint={t('compose.messageHint')}
              isOptional
              multiline
            />
          </PlanEditor>
        )}
      </Loaded>
    </Screen>
  );
}
