import { listAccessRequests } from './accessRequests';
import { isAllowed } from './permissions';
import { findPendingParticipant, isAwaitingAction, listOwnTurns } from './selectors';
import type { DocumentState } from '../schemas/document';
import type { Notice, NoticeType } from '../schemas/notice';

type Condition = (state: DocumentState, notice: Notice) => boolean;

const isSameTurn: Condition = (state, { userId, createdAt }) =>
  findPendingParticipant(state, userId) !== undefined && createdAt >= (state.pendingSince ?? 0);

const isStillDue: Condition = (state, { userId, deadline }) =>
  state.deadline === deadline &&
  (userId === state.initiator.userId
    ? isAwaitingAction(state)
    : findPendingParticipant(state, userId) !== undefined);

const isSameInterruption: Condition = (state, { createdAt }) =>
  state.interruption?.at === createdAt;

const canStillOpen: Condition = (state, { userId }) => isAllowed(state, userId, 'open');

const isHeldByAbsentActor: Condition = (state, { actorId }) =>
  state.absences.some(
    ({ userId }) =>
      userId === actorId && listOwnTurns(state, userId).some(({ onBehalfOf }) => !onBehalfOf),
  );

/** What must hold for a notice to be sent. A type that is not listed reports a fact that stays true. */
const CONDITIONS: Partial<Record<NoticeType, Condition>> = {
  approval_required: isSameTurn,
  signature_required: isSameTurn,
  nudged: isSameTurn,
  still_waiting: isSameTurn,
  deadline_changed: isStillDue,
  deadline_soon: isStillDue,
  deadline_reached: isStillDue,
  overdue: isStillDue,
  returned: isSameInterruption,
  recalled: isSameInterruption,
  member_removed: isSameInterruption,
  signed: (state) => state.status === 'signed',
  shared: canStillOpen,
  commented: canStillOpen,
  delegation_ended: (state, { userId }) => findPendingParticipant(state, userId) === undefined,
  deputy_unavailable: isHeldByAbsentActor,
  ownership_received: (state, { userId }) => state.initiator.userId === userId,
  transferred: (state, { actorId }) => state.initiator.userId === actorId,
  access_requested: (state, { actorId }) =>
    listAccessRequests(state).some(({ userId }) => userId === actorId),
  filing_rejected: (state) => state.filingStatus === 'rejected',
};

const REMINDER_TYPES: NoticeType[] = [
  'nudged',
  'still_waiting',
  'deadline_soon',
  'deadline_reached',
  'overdue',
];

/** The reminders about one document share a key, so the latest replaces the others. */
function getReplacementKey({ id, documentId, type }: Notice): string {
  return documentId !== null && REMINDER_TYPES.includes(type) ? documentId : id;
}

/** Those of one reader's queued notices that are still true, oldest first, with the current deadline. */
export function selectCurrentNotices<Message extends { notice: Notice }>(
  messages: Message[],
  states: DocumentState[],
): Message[] {
  const statesById = new Map(states.map((state) => [state.id, state]));
  const current = messages
    .flatMap((message) => {
      const { notice } = message;
      if (notice.documentId === null) return [message];
      const state = statesById.get(notice.documentId);
      if (!state || CONDITIONS[notice.type]?.(state, notice) === false) return [];
      return [{ ...message, notice: { ...notice, deadline: state.deadline } }];
    })
    .sort((first, second) => first.notice.createdAt - second.notice.createdAt);

  const latestByKey = new Map(current.map(({ notice }) => [getReplacementKey(notice), notice]));
  return current.filter(({ notice }) => latestByKey.get(getReplacementKey(notice)) === notice);
}
