import { toSafeFileName } from '../fileNames';
import { createDraftState } from './drafting';
import { listOutstandingParticipants } from './selectors';
import {
  type DocumentState,
  type GuestView,
  guestViewSchema,
  type Interruption,
} from '../schemas/document';
import { ACTION_NOTICE_TYPES, type Notice, type NoticeType } from '../schemas/notice';

/** The type under which a guest gets a notice. A type that is not listed never reaches a guest. */
const GUEST_NOTICE_TYPES: Partial<Record<NoticeType, NoticeType>> = {
  ...Object.fromEntries(ACTION_NOTICE_TYPES.map((type) => [type, type])),
  copy_ready: 'copy_ready',
  declined: 'declined',
  recalled: 'recalled',
  returned: 'recalled',
  member_removed: 'recalled',
};

/** Parsing drops every field that the schema does not list. The file's name and a successor are internal too. */
export function toGuestView(state: DocumentState): GuestView {
  const fileName = toSafeFileName(state.title, 'pdf');
  const sentFile = state.sentFile && { ...state.sentFile, fileName };
  return guestViewSchema.parse({
    ...state,
    initiator: state.sender,
    sentFile,
    interruption: redactInterruption(state),
  });
}

/** Whether the interruption would tell guests who has left the workspace, or who has succeeded them. */
export function isInterruptionInternal({ interruption, sender }: DocumentState): boolean {
  if (interruption?.cause === 'recalled') return interruption.person.userId !== sender.userId;
  return interruption?.cause === 'member_removed';
}

/** A guest learns that the round has ended, and never why. */
function redactInterruption(state: DocumentState): Interruption | null {
  if (!state.interruption) return null;
  const { cause, person, at } = state.interruption;
  return isInterruptionInternal(state)
    ? { cause: 'recalled', person: state.sender, comment: null, at }
    : { cause, person, comment: null, at };
}

/** A state that is empty wherever `view` is silent, for the selectors and the permission table. */
export function expandGuestView(view: GuestView): DocumentState {
  const { state } = createDraftState(
    { ...view, folderId: null },
    { actor: view.initiator, at: view.sentAt ?? 0 },
  );
  return { ...state, ...view, file: view.sentFile };
}

/** A guest's notice names only the sender, and quotes only the sender's message. */
export function toGuestNotice(state: DocumentState, notice: Notice): Notice | null {
  const type = GUEST_NOTICE_TYPES[notice.type];
  if (!type || !state.guestIds.includes(notice.userId)) return null;
  const { actorOnBehalfOf: _, ...fields } = notice;
  return {
    ...fields,
    type,
    actorName: state.sender.fullName,
    actorId: state.sender.userId,
    isActorGuest: false,
    detail: ACTION_NOTICE_TYPES.includes(type) ? state.message : null,
    isForGuest: true,
  };
}

/** Changes nothing unless `userId` is a guest of the document. */
export function markGuestCopyExported(state: DocumentState, userId: string): DocumentState {
  if (!state.guestIds.includes(userId)) return state;
  return { ...state, guestIdsWithCopy: [...new Set([...state.guestIdsWithCopy, userId])] };
}

/** Whether the guest has done their part, and has not exported the copy that exists or is to come. */
export function isGuestAwaitingCopy(state: DocumentState, guestId: string): boolean {
  const isOutstanding = listOutstandingParticipants(state).some(({ userId }) => userId === guestId);
  return !state.interruption && !isOutstanding && !state.guestIdsWithCopy.includes(guestId);
}
