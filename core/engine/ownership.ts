import { listAccessRequests } from './accessRequests';
import { endDelegations } from './delegation';
import { getContributorIds, getReaderIds } from './selectors';
import {
  chainTransitions,
  createTransition,
  type NoticeDraft,
  type Transition,
} from './transition';
import type { DocumentState } from '../schemas/document';
import { type Person, pickPerson } from '../schemas/user';

/**
 * Who may take the document over, in order of preference. A confidential one stays with those who
 * can already open it, and reaches a `successorId` from outside only if none of them is a member.
 */
export function listSuccessorIds(state: DocumentState, successorId: string): string[] {
  const readerIds = getReaderIds(state);
  if (!state.isConfidential || readerIds.includes(successorId)) return [successorId];
  return [...new Set([...getContributorIds(state), ...readerIds, successorId])].filter(
    (userId) => userId !== state.initiator.userId,
  );
}

/**
 * Makes `successor` the owner of a sent document. The caller checks that the actor is an admin.
 * `updatedAt` stays, so that a transfer does not reorder every list.
 */
export function transferOwnership(state: DocumentState, successor: Person): Transition {
  const previousOwner = state.initiator;
  const initiator = pickPerson(successor);
  const shares = state.shares.filter(({ userId }) => userId !== initiator.userId);
  const next = { ...state, initiator, shares };

  const ownerIds = [initiator.userId, previousOwner.userId];
  const otherReaderIds = getReaderIds(next).filter((userId) => !ownerIds.includes(userId));
  const notices: NoticeDraft[] = [
    { type: 'ownership_received', userIds: [initiator.userId], actor: previousOwner },
    { type: 'transferred', userIds: otherReaderIds, actor: initiator },
  ];
  const requester = listAccessRequests(next).at(-1);
  if (requester)
    notices.push({ type: 'access_requested', userIds: [initiator.userId], actor: requester });

  const transferred = createTransition(next, {
    events: [{ action: 'transferred', detail: initiator.fullName }],
    notices,
  });
  return chainTransitions(transferred, (owned) =>
    endDelegations(owned, (delegate) => delegate.userId === initiator.userId),
  );
}
