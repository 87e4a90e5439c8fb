import { appendAuditEvent } from '../audit/chain';
import type { CollectionRecord } from '../collections';
import { toGuestNotice } from './guestView';
import {
  findPendingParticipant,
  getReaderIds,
  getVisibleFile,
  listParticipants,
} from './selectors';
import { type Command, getNextRecordId, type Transition } from './transition';
import type { AuditEvent } from '../schemas/auditEvent';
import type { DocumentState } from '../schemas/document';
import { ACTION_NOTICE_TYPES, type Notice } from '../schemas/notice';

export interface Commit {
  state: DocumentState;
  events: AuditEvent[];
  notices: Notice[];
  records: CollectionRecord[];
}

/** Turns a transition's drafts into records: links the events into the chain and addresses the notices. */
export function prepareCommit(transition: Transition, command: Command): Commit {
  const { state } = transition;
  const events: AuditEvent[] = [];
  let auditHead = state.auditHead;

  for (const { action, sha256, detail = null, actor = command.actor } of transition.events) {
    const event = appendAuditEvent(auditHead, {
      documentId: state.id,
      userId: actor.userId,
      userName: actor.fullName,
      userPosition: actor.position,
      ...(actor.isGuest && { isGuest: true }),
      ...(actor.onBehalfOf && { onBehalfOf: actor.onBehalfOf }),
      action,
      detail,
      at: command.at,
      round: state.round,
      sha256: sha256 ?? getVisibleFile(state, actor.userId)?.sha256 ?? null,
    });
    events.push(event);
    auditHead = { sequence: event.sequence, hash: event.hash };
  }

  const notices = createNotices(transition, command).map((notice) =>
    addRecipientDelegator(state, notice),
  );
  return {
    state: { ...state, auditHead, revision: state.revision + 1 },
    events,
    notices: redactGuestNotices(state, notices),
    records: transition.records,
  };
}

function createNotices({ state, notices }: Transition, command: Command): Notice[] {
  return notices.flatMap(({ type, userIds, detail = null, actor = command.actor }) =>
    userIds.map((userId) => ({
      // One commit can tell a recipient the same thing about several people.
      id: `${getNextRecordId(state)}_${type}_${userId}_${actor.userId}`,
      userId,
      workspaceId: state.workspaceId,
      documentId: state.id,
      documentTitle: state.title,
      type,
      actorName: actor.fullName,
      actorId: actor.userId,
      ...(actor.isGuest && { isActorGuest: true }),
      ...(actor.onBehalfOf && { actorOnBehalfOf: actor.onBehalfOf }),
      detail,
      deadline: state.deadline,
      createdAt: command.at,
      readAt: null,
    })),
  );
}

function addRecipientDelegator(state: DocumentState, notice: Notice): Notice {
  const delegator = findPendingParticipant(state, notice.userId)?.onBehalfOf;
  return delegator && ACTION_NOTICE_TYPES.includes(notice.type)
    ? { ...notice, recipientOnBehalfOf: delegator }
    : notice;
}

/** Every notice passes through here, so no engine function has to know what guests may learn. */
function redactGuestNotices(state: DocumentState, notices: Notice[]): Notice[] {
  const readerIds = getReaderIds(state);
  // The participants who are not readers are the route's guests.
  const guests = listParticipants(state).filter(({ userId }) => !readerIds.includes(userId));
  return notices.flatMap((notice) =>
    guests.some(({ userId }) => userId === notice.userId)
      ? (toGuestNotice(state, notice) ?? [])
      : notice,
  );
}
