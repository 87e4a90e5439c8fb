import { createCommentRecords } from './commenting';
import { assertAllowed } from './permissions';
import {
  getPrincipal,
  getReaderIds,
  getUniqueUserIds,
  includeDelegators,
  isAwaitingAction,
  listOwnTurns,
  listParticipants,
  listPendingParticipants,
} from './selectors';
import { chainTransitions, type Command, createTransition, type Transition } from './transition';
import type { DocumentState, Interruption } from '../schemas/document';
import type { Participant } from '../schemas/route';

/** `targets` are compared by identity, because one user can be a participant of several steps. */
export function updateParticipants(
  state: DocumentState,
  targets: Participant[],
  changes: Partial<Participant>,
): DocumentState {
  const steps = state.steps.map((step) => ({
    ...step,
    participants: step.participants.map((participant) =>
      targets.includes(participant) ? { ...participant, ...changes } : participant,
    ),
  }));
  return { ...state, steps };
}

/** Leaves nobody pending and nothing scheduled. A signed government document then awaits filing. */
export function closeRoute(state: DocumentState): DocumentState {
  const needsFiling = state.kind === 'government' && ['signed', 'completed'].includes(state.status);
  return {
    ...updateParticipants(state, listPendingParticipants(state), { state: 'waiting' }),
    pendingSince: null,
    nextReminderAt: null,
    completesAt: null,
    filingStatus: state.filingStatus ?? (needsFiling ? 'awaiting' : null),
  };
}

/** Notifies every reader, the actor too: the completion mail is each reader's copy of the hashes. */
export function markCompleted(state: DocumentState, { actor, at }: Command): Transition {
  return createTransition(closeRoute({ ...state, status: 'completed', updatedAt: at }), {
    events: [{ action: 'completed', actor }],
    notices: [{ type: 'completed', userIds: getReaderIds(state), actor }],
  });
}

export function completeByInitiator(state: DocumentState, command: Command): Transition {
  assertAllowed(state, command.actor.userId, 'complete');
  const completed = markCompleted(state, command);
  return isAwaitingAction(state) ? chainTransitions(completed, notifyGuestsOfCopy) : completed;
}

/** Runs once, when the route ends: from then on the document can be exported. */
export function notifyGuestsOfCopy(state: DocumentState): Transition {
  const userIds = state.guestIds;
  return createTransition(state, { notices: [{ type: 'copy_ready', userIds }] });
}

/** Ends the round early, and notifies the initiator and every participant whom the route has reached. */
export function interruptRound(state: DocumentState, interruption: Interruption): Transition {
  const { cause, person, comment, at } = interruption;
  const reached = listParticipants(state).filter((participant) => participant.state !== 'waiting');
  const userIds = getUniqueUserIds([state.initiator, ...includeDelegators(reached)]).filter(
    (userId) => userId !== person.userId,
  );
  const status = cause === 'declined' ? 'declined' : 'returned';
  return createTransition(closeRoute({ ...state, status, interruption, updatedAt: at }), {
    notices: [{ type: cause, userIds, actor: person, detail: comment }],
  });
}

export function recallRound(state: DocumentState, command: Command, comment: string): Transition {
  assertAllowed(state, command.actor.userId, 'recall');
  const recalled = createTransition(state, {
    events: [{ action: 'recalled', detail: comment }],
    records: createCommentRecords(state, command, comment),
  });
  return chainTransitions(recalled, (next) =>
    interruptRound(next, { cause: 'recalled', person: command.actor, comment, at: command.at }),
  );
}

/** Returns the document if a turn of `userId` is outstanding. The event's detail is the removed member's name. */
export function returnForRemovedMember(
  state: DocumentState,
  command: Command,
  userId: string,
): Transition {
  const [turn] = listOwnTurns(state, userId);
  if (!turn) return createTransition(state);

  const person = getPrincipal(turn);
  const returned = createTransition(state, {
    events: [{ action: 'returned', detail: person.fullName }],
  });
  return chainTransitions(returned, (next) =>
    interruptRound(next, { cause: 'member_removed', person, comment: null, at: command.at }),
  );
}
