import { DAY_MS } from '../durations';
import { assertThat } from '../errors';
import { LIMITS } from '../limits';
import { assertAllowed } from './permissions';
import { getReaderIds } from './selectors';
import { type Command, createTransition, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { Person } from '../schemas/user';

/** Leaves out those whom a new round, a delegation or a transfer has made readers since. */
export function listAccessRequests(state: DocumentState): Person[] {
  const readerIds = getReaderIds(state);
  return state.accessRequests.filter(({ userId }) => !readerIds.includes(userId));
}

/** An unanswered request can be repeated after a day. The caller checks that the actor sees the row. */
export function addAccessRequest(state: DocumentState, { actor, at }: Command): Transition {
  const { userId } = actor;
  assertThat(
    !getReaderIds(state).includes(userId),
    'already_has_access',
    `User ${userId} is a reader of document ${state.id}`,
  );
  const previous = state.accessRequests.find((request) => request.userId === userId);
  assertThat(
    !previous || at - previous.requestedAt >= DAY_MS,
    'access_already_requested',
    `\`requestedAt\` ${previous?.requestedAt} is less than a day before ${at}`,
  );
  const others = state.accessRequests.filter((request) => request !== previous);
  const accessRequests = [...others, { ...actor, requestedAt: at }].slice(-LIMITS.sharedObservers);
  return createTransition(
    { ...state, accessRequests },
    {
      events: [{ action: 'access_requested' }],
      notices: [{ type: 'access_requested', userIds: [state.initiator.userId] }],
    },
  );
}

export function removeAccessRequest(
  state: DocumentState,
  { actor }: Command,
  requesterId: string,
): Transition {
  assertAllowed(state, actor.userId, 'declineAccess');
  const request = state.accessRequests.find(({ userId }) => userId === requesterId);
  if (!request) return createTransition(state);
  return createTransition(
    { ...state, accessRequests: state.accessRequests.filter((other) => other !== request) },
    { events: [{ action: 'access_declined', detail: request.fullName }] },
  );
}
