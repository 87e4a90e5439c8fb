import { useTranslation } from 'react-i18next';

import { StackItemList } from './StackItemList';
import { StackResult } from './StackResult';
import { UploadStatus } from './UploadStatus';
import type { Plan } from '../../../core/engine/planEditing';
import { FieldError } from '../../components/FieldError';
import { InlineButton } from '../../components/InlineButton';
import { Progress } from '../../components/Progress';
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
  const canRetryUpload =
    !upload.isBusy && !send.isBusy && items.some(({ status }) => status === 'queued');
  const summary = t('compose.stack.outcome', { sentCount, totalCount: items.length });
  const [firstUnsentItem] = unsentItems;
  if (!firstUnsentItem) return <StackResult items={items} summary={summary} />;

  const status = (
    <>
      <UploadStatus action={upload} />
      {sentCount > 0 && <Progress label={summary} fraction={sentCount / items.length} />}
      {failedCount > 0 && (
        <FieldError message={t('compose.stack.failed', { count: failedCount })} />
      )}
      {canRetryUpload && <InlineButton label={t('compose.stack.retry')} onPress={upload.retry} />}
    </>
  );
  return (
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
      hasUnsavedInput
      discardMessage={t('compose.stack.discard', { count: unsentItems.length })}
      onDiscard={discardDrafts}
      onPlanChange={onPlanChange}
      onSend={(message) => send.run({ ...plan, message })}
    >
      <StackItemList items={items} />
    </RouteForm>
  );
}
