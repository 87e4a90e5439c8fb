import { AppError, type ErrorCode } from '../errors';
import {
  findDelegate,
  findPendingParticipant,
  getContributorIds,
  getPendingIds,
  getReaderIds,
  isAwaitingAction,
  listOwnTurns,
  listParticipants,
} from './selectors';
import type { DocumentState } from '../schemas/document';
import type { RouteRole } from '../schemas/route';

interface Requirement {
  isMet: (state: DocumentState, userId: string) => boolean;
  errorCode: ErrorCode;
}

const GUEST: Requirement = {
  isMet: (state, userId) => state.guestIds.includes(userId),
  errorCode: 'wrong_role',
};
const READER_OR_GUEST: Requirement = {
  isMet: (state, userId) => getReaderIds(state).includes(userId) || GUEST.isMet(state, userId),
  errorCode: 'document_access_denied',
};
const INITIATOR: Requirement = {
  isMet: (state, userId) => state.initiator.userId === userId,
  errorCode: 'initiator_required',
};
const INITIATOR_IF_CONFIDENTIAL: Requirement = {
  isMet: (state, userId) => !state.isConfidential || INITIATOR.isMet(state, userId),
  errorCode: 'initiator_required',
};
const CONTRIBUTOR: Requirement = {
  isMet: (state, userId) => getContributorIds(state).includes(userId),
  errorCode: 'observer_read_only',
};
const PENDING: Requirement = {
  isMet: (state, userId) => findPendingParticipant(state, userId) !== undefined,
  errorCode: 'not_your_turn',
};
const NOT_DELEGATE: Requirement = {
  isMet: (state, userId) =>
    INITIATOR.isMet(state, userId) ||
    !listParticipants(state).some((turn) => turn.onBehalfOf && turn.userId === userId),
  errorCode: 'delegate_restricted',
};
const OUTSTANDING_TURN: Requirement = {
  isMet: (state, userId) => listOwnTurns(state, userId).length > 0,
  errorCode: 'not_your_turn',
};
const DELEGATED_TURN: Requirement = {
  isMet: (state, userId) => findDelegate(state, userId) !== undefined,
  errorCode: 'turn_not_delegated',
};
const NOT_CONFIDENTIAL: Requirement = {
  isMet: (state) => !state.isConfidential,
  errorCode: 'delegation_confidential',
};
const FILE_INTACT: Requirement = {
  isMet: (state) => state.file?.fileId !== state.corruptFileId,
  errorCode: 'file_changed',
};
const AWAITING_ACTION: Requirement = {
  isMet: isAwaitingAction,
  errorCode: 'document_not_under_review',
};
const OTHER_USER_PENDING: Requirement = {
  isMet: (state, userId) => getPendingIds(state).some((pendingId) => pendingId !== userId),
  errorCode: 'nudge_no_recipient',
};
const ROUTE_FINISHED: Requirement = {
  isMet: (state) => ['signed', 'completed'].includes(state.status) && !isAwaitingAction(state),
  errorCode: 'document_not_signed',
};
const SENT: Requirement = {
  isMet: (state) => state.status !== 'draft',
  errorCode: 'document_not_sent',
};
const COMMENTS_OPEN: Requirement = {
  isMet: (state) => state.status !== 'completed',
  errorCode: 'comments_closed',
};

function requireStatus(statuses: DocumentState['status'][], errorCode: ErrorCode): Requirement {
  return { isMet: (state) => statuses.includes(state.status), errorCode };
}

function requireFilingStatus(statuses: DocumentState['filingStatus'][]): Requirement {
  return {
    isMet: (state) => statuses.includes(state.filingStatus),
    errorCode: 'filing_not_allowed',
  };
}

function requirePendingRole(role: RouteRole): Requirement {
  return {
    isMet: (state, userId) => findPendingParticipant(state, userId)?.role === role,
    errorCode: 'wrong_role',
  };
}

/** The server enforces this table, and the app reads it to choose which buttons to show. */
const REQUIREMENTS = {
  open: [READER_OR_GUEST],
  edit: [INITIATOR, requireStatus(['draft', 'returned'], 'document_not_editable')],
  delete: [INITIATOR, requireStatus(['draft'], 'document_already_sent')],
  move: [INITIATOR],
  setConfidential: [INITIATOR],
  approve: [PENDING, requirePendingRole('coordinator'), FILE_INTACT],
  return: [PENDING, requirePendingRole('coordinator')],
  sign: [PENDING, requirePendingRole('signer'), FILE_INTACT],
  decline: [PENDING, requirePendingRole('signer')],
  requestChanges: [GUEST, PENDING],
  delegate: [CONTRIBUTOR, NOT_DELEGATE, OUTSTANDING_TURN, NOT_CONFIDENTIAL],
  revokeDelegation: [DELEGATED_TURN],
  changeDeadline: [INITIATOR, AWAITING_ACTION],
  complete: [INITIATOR, requireStatus(['signed'], 'document_not_signed'), FILE_INTACT],
  recall: [INITIATOR, requireStatus(['under_review'], 'document_not_under_review')],
  nudge: [INITIATOR, AWAITING_ACTION, OTHER_USER_PENDING],
  archive: [INITIATOR, requireStatus(['returned'], 'document_not_returned')],
  comment: [CONTRIBUTOR, COMMENTS_OPEN],
  share: [CONTRIBUTOR, NOT_DELEGATE, INITIATOR_IF_CONFIDENTIAL, SENT],
  declineAccess: [INITIATOR],
  export: [READER_OR_GUEST, ROUTE_FINISHED, FILE_INTACT],
  recordFiling: [CONTRIBUTOR, requireFilingStatus(['awaiting', 'rejected'])],
  recordFilingOutcome: [CONTRIBUTOR, requireFilingStatus(['filed'])],
  correctFilingOutcome: [CONTRIBUTOR, requireFilingStatus(['accepted', 'rejected'])],
} satisfies Record<string, Requirement[]>;

export type DocumentOperation = keyof typeof REQUIREMENTS;

/** The reason why `userId` may not perform `operation`, or null if it is allowed. */
export function findDenialCode(
  state: DocumentState,
  userId: string,
  operation: DocumentOperation,
): ErrorCode | null {
  return REQUIREMENTS[operation].find(({ isMet }) => !isMet(state, userId))?.errorCode ?? null;
}

export function isAllowed(
  state: DocumentState,
  userId: string,
  operation: DocumentOperation,
): boolean {
  return findDenialCode(state, userId, operation) === null;
}

export function assertAllowed(
  state: DocumentState,
  userId: string,
  operation: DocumentOperation,
): void {
  const denialCode = findDenialCode(state, userId, operation);
  if (denialCode) throw new AppError(denialCode);
}
