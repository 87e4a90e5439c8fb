import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftCard } from './DraftCard';
import { type MessageDraft, RouteForm } from './RouteForm';
import { UnsavedPlanNotice } from './UnsavedPlanNotice';
import type { Plan } from '../../../core/engine/planEditing';
import type { DocumentState } from '../../../core/schemas/document';
import { IconButton } from '../../components/IconButton';
import { useDocumentSending } from '../../hooks/route/useDocumentSending';
import type { MembersById } from '../../hooks/route/useMembersById';
import { useStoredPlan } from '../../hooks/route/useStoredPlan';
import type { AwaitableAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Loadable } from '../../types/loadable';
import { UploadStatus } from '../compose/UploadStatus';
import { PlacementRow } from '../marks/PlacementRow';

/** A draft that New document has just created. */
interface NewDraft {
  upload: AwaitableAction;
  /** The route that was built for an earlier file, which was refused or cancelled. */
  initialPlan: Plan | null;
  messageDraft: MessageDraft;
  onPlanChange: (plan: Plan) => void;
  onDiscard: () => void;
}

export interface DocumentRouteFormProps {
  state: DocumentState;
  members: Loadable<MembersById>;
  newDraft?: NewDraft;
}

/** Binds the Route screen to one document: it saves each edit, and sends the document. */
export function DocumentRouteForm({ state, members, newDraft }: DocumentRouteFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: documentId, file } = state;
  const stored = useStoredPlan(state);
  const { plan, basePlanHashes } = stored;
  const hasUnsavedEdit = stored.saveError !== null || stored.conflictingPlan !== null;
  // The state can show the file although the upload's reply was lost.
  const upload = file ? undefined : newDraft?.upload;
  const isUploadUnfinished = Boolean(upload?.isBusy || upload?.error);
  const send = useDocumentSending(state, upload);

  const restoreInitialPlan = useEffectEvent(() => {
    if (newDraft?.initialPlan && plan.steps.length === 0) stored.setPlan(newDraft.initialPlan);
  });
  useEffect(() => restoreInitialPlan(), []);

  function changePlan(nextPlan: Plan): void {
    stored.setPlan(nextPlan);
    newDraft?.onPlanChange(nextPlan);
  }

  const status = (
    <>
      {upload && <UploadStatus action={upload} errorTitle={t('compose.uploadFailed')} />}
      {!file && !upload && <DraftCard state={state} />}
      {hasUnsavedEdit && !send.error && <UnsavedPlanNotice stored={stored} onSave={changePlan} />}
    </>
  );
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('compose.editTitle')}
      needsConnection
      disabled={isUploadUnfinished || send.isBusy}
      onPress={() => navigation.navigate('EditDocument', { documentId })}
    />
  );
  const guardProps = isUploadUnfinished
    ? {
        hasUnsavedInput: true,
        discardMessage: t('compose.discardUpload'),
        onDiscard: newDraft?.onDiscard,
      }
    : { hasUnsavedInput: hasUnsavedEdit, isSaving: stored.isSaving };

  return (
    <RouteForm
      {...guardProps}
      subtitle={state.title}
      headerActions={editButton}
      kind={state.kind}
      isConfidential={state.isConfidential}
      members={members}
      plan={plan}
      messageDraft={newDraft?.messageDraft}
      status={status}
      sendLabel={t('route.send')}
      action={send}
      onPlanChange={changePlan}
      onSend={(message) => send.run({ documentId, ...plan, basePlanHashes, message })}
    >
      {file && (
        <PlacementRow documentId={documentId} steps={plan.steps} disabled={hasUnsavedEdit} />
      )}
      {file && <DraftCard state={state} />}
    </RouteForm>
  );
}
