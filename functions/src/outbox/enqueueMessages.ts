import { listChannels } from './channels';
import type { DocumentState } from '../../../core/schemas/document';
import type { Notice } from '../../../core/schemas/notice';
import type { OutboxMessage } from '../../../core/schemas/outbox';
import type { StoreContext } from '../server/context';

/** An entry repeats a comment for each reader, and must stay below Firestore's 1 MiB per record. */
const MAX_EXCERPT_LENGTH = 500;

/** Stages mail and push for delivery after the commit, so that their failure never fails an action. */
export function enqueueMessages(context: StoreContext, messages: OutboxMessage[]): void {
  const { store, clock, outboxBatch } = context;
  const deliverable = messages.filter((message) => listChannels(context, message).length > 0);
  if (deliverable.length === 0) return;

  store.save('outbox', {
    id: store.createId('outbox'),
    messages: deliverable,
    batchKey: outboxBatch?.key ?? null,
    isHeld: outboxBatch !== undefined,
    dueAt: clock.now() + (outboxBatch?.holdMs ?? 0),
  });
}

/** Stages notices about the document of `state`, together with their mail and push. */
export function storeNotices(context: StoreContext, state: DocumentState, notices: Notice[]): void {
  for (const notice of notices) context.store.save('notices', notice);
  const hashes = { sha256: state.file?.sha256 ?? null, auditHead: state.auditHead };
  enqueueMessages(
    context,
    notices.map((notice) => ({ kind: 'notice', notice: truncateDetail(notice), ...hashes })),
  );
}

function truncateDetail(notice: Notice): Notice {
  const characters = [...(notice.detail ?? '')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return notice;
  return { ...notice, detail: `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…` };
}
