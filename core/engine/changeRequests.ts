import { updateParticipants } from './closing';
import { createCommentRecords } from './commenting';
import { assertAllowed } from './permissions';
import { getReaderIds, listPendingParticipants } from './selectors';
import { type Command, createTransition, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';

/** A pending guest's alternative to the final Decline: `text` becomes a comment, and the turn stays. */
export function appendChangeRequest(
  state: DocumentState,
  command: Command,
  text: string,
): Transition {
  const { userId: guestId } = command.actor;
  assertAllowed(state, guestId, 'requestChanges');
  const requesters = listPendingParticipants(state).filter(({ userId }) => userId === guestId);
  const initiatorId = state.initiator.userId;
  const otherReaderIds = getReaderIds(state).filter((userId) => userId !== initiatorId);
  return createTransition(
    updateParticipants(state, requesters, { changesRequestedAt: command.at }),
    {
      events: [{ action: 'changes_requested', detail: text }],
      notices: [
        { type: 'changes_requested', userIds: [initiatorId], detail: text },
        { type: 'commented', userIds: otherReaderIds, detail: text },
      ],
      records: createCommentRecords(state, command, text),
    },
  );
}
