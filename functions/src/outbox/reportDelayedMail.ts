import { runAsBatch } from './batches';
import { storeNotices } from './enqueueMessages';
import { prepareCommit } from '../../../core/engine/commit';
import { createTransition } from '../../../core/engine/transition';
import type { Membership } from '../../../core/schemas/workspace';
import type { NoticeMessages } from '../mail/noticeMail';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Tells the initiator of each document that its mail to `invitee` waits. */
export function reportDelayedMail(
  parts: ServerParts,
  invitee: Membership,
  messages: NoticeMessages,
): Promise<void> {
  const documentIds = new Set(messages.flatMap(({ notice }) => notice.documentId ?? []));
  return runAsBatch(parts, `delayedMail_${invitee.id}`, async (batchParts) => {
    for (const documentId of documentIds)
      await runUnitOfWork(batchParts, (context) => stageDelayNotice(context, documentId, invitee));
  });
}

/** The notice's id is the same for a whole round, so a repeated attempt adds none. */
async function stageDelayNotice(
  context: StoreContext,
  documentId: string,
  invitee: Membership,
): Promise<void> {
  const { store, clock } = context;
  const state = await store.get('documentStates', documentId);
  if (!state) return;
  const id = `${documentId}_round${state.round}_mail_delayed_${invitee.userId}`;
  if (await store.get('notices', id)) return;

  const transition = createTransition(state, {
    notices: [{ type: 'mail_delayed', userIds: [state.initiator.userId] }],
  });
  const { notices } = prepareCommit(transition, { actor: invitee, at: clock.now() });
  storeNotices(
    context,
    state,
    notices.map((notice) => ({ ...notice, id })),
  );
}
