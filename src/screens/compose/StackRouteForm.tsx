import { useTranslation } from 'react-i18next';

import { StackItemList } from './StackItemList';
import { StackResult } from './StackResult';
import { UploadStatus } from './UploadStatus';
import type { Plan } from '../../../core/engine/planEditing';
import { FieldError } from '../../components/FieldError';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Progress } from '../../components/Progress';
import { TransferProgress } from '../../components/TransferProgress';
import type { Stack } from '../../hooks/compose/useStack';
import type { MembersById } from '../../hooks/route/useMembersById';
import type { Loadable } from '../../types/loadable';
import { type MessageDraft, RouteForm } from '../route/RouteForm';

interface StackRouteFormProps {
  stack: Stack;
  members: Loadable<MembersById>;
  plan: Plan;
  messageDraft: MessageDraft;
  onPlanChange: (plan: Plan) => void;
}

/** One route for all the documents of a stack. */
export function StackRouteForm({
  stack,
  members,
  plan,
  messageDraft,
  onPlanChange,
}: StackRouteFormProps) {
  const { t } = useTranslation();
  const { items, upload, send, discardDrafts } = stack;
  const unsentItems = items.filter(({ status }) => status === 'queued' || status === 'uploaded');
  const sentCount = items.filter(({ status }) => status === 'sent').length;
  const failedCount = items.filter(({ error }) => error).length;
  const summary = t('compose.stack.outcome', { sentCount, totalCount: items.length });
  const [firstUnsentItem] = unsentItems;
  if (!firstUnsentItem) return <StackResult items={items} summary={summary} />;

  const status = (
    <>
      <UploadStatus action={upload} />
      {send.cancel && <TransferProgress label={t('compose.uploading')} action={send} />}
      {sentCount > 0 && <Progress label={summary} fraction={sentCount / items.length} />}
      {failedCount > 0 && (
        <FieldError message={t('compose.stack.failed', { count: failedCount })} />
      )}
    </>
  );
  return (
    <>
      <RouteForm
        subtitle={t('compose.stack.title', { count: items.length })}
        kind={firstUnsentItem.details.kind}
        isConfidential={firstUnsentItem.details.isConfidential === true}
        members={members}
        plan={plan}
        messageDraft={messageDraft}
        status={status}
        sendLabel={t('compose.stack.send', { count: unsentItems.length })}
        action={send}
        onPlanChange={onPlanChange}
        onSend={(message) => send.run({ ...plan, message })}
      >
        <StackItemList items={items} />
      </RouteForm>
      <LeaveGuard
        hasUnsavedInput={!send.isBusy || send.cancel !== undefined}
        message={t('compose.stack.discard', { count: unsentItems.length })}
        onDiscard={discardDrafts}
      />
    </>
  );
}
