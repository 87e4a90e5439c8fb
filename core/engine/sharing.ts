import { assertThat } from '../errors';
import { LIMITS } from '../limits';
import { endDelegations } from './delegation';
import { assertAllowed } from './permissions';
import { getReaderIds } from './selectors';
import { chainTransitions, type Command, createTransition, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { Person } from '../schemas/user';

type Share = DocumentState['shares'][number];

export function addShare(
  state: DocumentState,
  command: Command,
  { userId, fullName, position }: Person,
): Transition {
  assertAllowed(state, command.actor.userId, 'share');
  assertThat(!getReaderIds(state).includes(userId), 'already_has_access');
  assertThat(state.shares.length < LIMITS.sharedObservers, 'observer_limit');
  const share = { userId, fullName, position, sharedBy: command.actor.userId };
  const accessRequests = state.accessRequests.filter((request) => request.userId !== userId);
  return createTransition(
    { ...state, shares: [...state.shares, share], accessRequests, updatedAt: command.at },
    {
      events: [{ action: 'shared', detail: fullName }],
      notices: [{ type: 'shared', userIds: [userId] }],
    },
  );
}

export function canRemoveShare(state: DocumentState, userId: string, share: Share): boolean {
  return userId === state.initiator.userId || userId === share.sharedBy;
}

export function removeShare(
  state: DocumentState,
  command: Command,
  observerId: string,
): Transition {
  const share = state.shares.find(({ userId }) => userId === observerId);
  assertThat(share, 'not_found');
  assertThat(canRemoveShare(state, command.actor.userId, share), 'sharer_required');
  return endShare(state, observerId);
}

/** Checks no permission. Without a share for `observerId` it changes nothing. */
export function endShare(state: DocumentState, observerId: string): Transition {
  const share = state.shares.find(({ userId }) => userId === observerId);
  if (!share) return createTransition(state);
  return createTransition(
    { ...state, shares: state.shares.filter((candidate) => candidate !== share) },
    { events: [{ action: 'unshared', detail: share.fullName }] },
  );
}

export function changeConfidentiality(
  state: DocumentState,
  command: Command,
  isConfidential: boolean,
): Transition {
  assertAllowed(state, command.actor.userId, 'setConfidential');
  if (isConfidential === state.isConfidential) return createTransition(state);
  const changed = createTransition(
    { ...state, isConfidential },
    { events: [{ action: isConfidential ? 'confidential_on' : 'confidential_off' }] },
  );
  return chainTransitions(changed, (next) => endDelegations(next, () => isConfidential));
}
