import { returnForRemovedMember, updateParticipants } from './closing';
import { endDelegations } from './delegation';
import { listParticipants } from './selectors';
import { endShare } from './sharing';
import { chainTransitions, type Command, createTransition, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { Membership } from '../schemas/workspace';

/** Ends a removed person's share, guest access or delegated turn for good, and returns the document if it needs them. */
export function detachRemovedMember(
  state: DocumentState,
  command: Command,
  userId: string,
): Transition {
  const guestIds = state.guestIds.filter((guestId) => guestId !== userId);
  const detached = chainTransitions(endShare({ ...state, guestIds }, userId), (next) =>
    endDelegations(next, (delegate) => delegate.userId === userId),
  );
  return chainTransitions(detached, (next) => returnForRemovedMember(next, command, userId));
}

/** Replaces the e-mail address that stood for an invited participant's name. */
export function nameInvitedParticipant(
  state: DocumentState,
  { userId, email, fullName, position }: Membership,
): Transition {
  const unnamed = listParticipants(state).filter(
    (participant) =>
      participant.userId === userId &&
      participant.fullName === email &&
      participant.actedAt === null,
  );
  return createTransition(updateParticipants(state, unnamed, { fullName, position }));
}
