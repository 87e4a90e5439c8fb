import type { CollectionRecord } from '../collections';
import { isInterruptionInternal, toGuestView } from './guestView';
import { getReminderTime } from './reminders';
import {
  getReaderIds,
  getSignedAt,
  getUniqueUserIds,
  includeDelegators,
  isVisibleToMembers,
  listOutstandingParticipants,
  listPendingParticipants,
} from './selectors';
import type { DocumentRow, DocumentState } from '../schemas/document';
import { TIMESTAMP_BOUND } from '../schemas/fields';
import { toSearchEntries } from '../search/searchEntry';

/** Every record that is derived from the state. A commit writes those that changed. */
export function projectState(state: DocumentState): CollectionRecord[] {
  return [
    { collection: 'documents', record: toDocumentRow(state) },
    ...toSearchEntries(state).map((record) => ({ collection: 'searchEntries' as const, record })),
    ...projectRoute(state),
    ...projectGuestView(state),
  ];
}

export function toDocumentRow(state: DocumentState): DocumentRow {
  const { interruption } = state;
  const pending = listPendingParticipants(state);
  const delegations = pending.flatMap(({ userId, onBehalfOf }) =>
    onBehalfOf ? [[userId, onBehalfOf] as const] : [],
  );
  const readerIds = getReaderIds(state);
  // Guests read the whole row.
  const isInterruptionHidden = state.guestIds.length > 0 && isInterruptionInternal(state);
  return {
    id: state.id,
    workspaceId: state.workspaceId,
    folderId: state.folderId,
    title: state.title,
    kind: state.kind,
    counterparty: state.counterparty,
    status: state.status,
    round: state.round,
    currentStep: state.currentStep,
    deadline: state.deadline,
    pendingSince: state.pendingSince,
    filingStatus: state.filingStatus,
    isArchived: state.isArchived,
    isConfidential: state.isConfidential,
    isVisibleToMembers: isVisibleToMembers(state),
    createdAt: state.createdAt,
    updatedAt: state.updatedAt,
    signedAt: getSignedAt(state),
    initiatorId: state.initiator.userId,
    initiatorName: state.sender.fullName,
    fileId: state.file?.fileId ?? null,
    sha256: state.file?.sha256 ?? null,
    sentSha256: state.sentFile?.sha256 ?? null,
    pageCount: state.file?.pageCount ?? 0,
    readerIds,
    watcherIds: readerIds.filter((userId) => userId !== state.initiator.userId),
    sharedWithIds: getUniqueUserIds(state.shares),
    guestIds: state.guestIds,
    pendingIds: getUniqueUserIds(pending),
    pendingSignerIds: getUniqueUserIds(pending.filter(({ role }) => role === 'signer')),
    pendingNames: pending.map(({ fullName }) => fullName),
    ...(delegations.length > 0 && { pendingDelegators: Object.fromEntries(delegations) }),
    ...(interruption &&
      !isInterruptionHidden && {
        interruptedBy: {
          cause: interruption.cause,
          fullName: interruption.person.fullName,
          ...(interruption.person.isGuest && { isGuest: true }),
          ...(interruption.person.onBehalfOf && { onBehalfOf: interruption.person.onBehalfOf }),
          at: interruption.at,
        },
      }),
    outstandingIds: getUniqueUserIds(includeDelegators(listOutstandingParticipants(state))),
    urgencyKey: getUrgencyKey(state),
    dueAt: state.completesAt ?? getReminderTime(state),
  };
}

/**
 * Four ranges, in order: pending with a deadline (earliest first), editable (newest first),
 * pending without a deadline (longest wait first), and finished (newest first).
 */
function getUrgencyKey({
  status,
  isArchived,
  deadline,
  pendingSince,
  updatedAt,
}: DocumentState): number {
  const newestFirst = TIMESTAMP_BOUND - updatedAt;
  if (pendingSince !== null) return deadline ?? 2 * TIMESTAMP_BOUND + pendingSince;
  if (status === 'draft' || (status === 'returned' && !isArchived))
    return TIMESTAMP_BOUND + newestFirst;
  return 3 * TIMESTAMP_BOUND + newestFirst;
}

function projectGuestView(state: DocumentState): CollectionRecord[] {
  return state.guestIds.length > 0
    ? [{ collection: 'guestViews', record: toGuestView(state) }]
    : [];
}

function projectRoute({ id: documentId, steps }: DocumentState): CollectionRecord[] {
  return steps.flatMap(({ mode, participants }, stepIndex): CollectionRecord[] => {
    const stepId = `${documentId}_${stepIndex + 1}`;
    return [
      { collection: 'routeSteps', record: { id: stepId, documentId, order: stepIndex + 1, mode } },
      ...participants.map((participant, index): CollectionRecord => ({
        collection: 'participants',
        record: {
          ...participant,
          id: `${stepId}_${index + 1}`,
          stepId,
          documentId,
          order: index + 1,
        },
      })),
    ];
  });
}
