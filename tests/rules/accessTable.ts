import type { AccessFixture } from './accessFixture';
import { DAY_MS } from '../../core/durations';
import { derivePublicKey } from '../../core/signing/ed25519';

// Who may do what. A caller who is not listed in a row must be refused.

const NOBODY: string[] = [];
const ADMIN = ['admin'];
const INITIATOR = ['initiator'];
const PARTICIPANT = ['participant'];
const CONTRIBUTORS = [...INITIATOR, ...PARTICIPANT];
const READERS = [...CONTRIBUTORS, 'observer'];
const MEMBERS = [...READERS, 'member', 'dualMember', 'admin'];
/** The guests whom the document under review has reached, and those whom the signed ones have. */
const REVIEW_GUESTS = ['pendingGuest', 'finishedGuest'];
const SIGNED_GUESTS = ['finishedGuest'];
const GUESTS = [...REVIEW_GUESTS, 'waitingGuest', 'formerMemberGuest'];
const INVITED = ['invited', 'invitedGuest'];
const SIGNED_IN = [...MEMBERS, ...GUESTS, ...INVITED, 'stranger', 'removed'];
const EVERYONE = [...SIGNED_IN, 'signedOut', 'otherProvider', 'revokedSession'];

type Fields = (fixture: AccessFixture) => Record<string, unknown>;

interface CollectionRow {
  /** Selects the record under test, and is the list query. Without it the test plants a record. */
  filter?: Fields;
  get?: string[];
  list?: string[];
  create?: string[];
  update?: string[];
  /** What the update writes; by default the record itself. `clientWrites.test.ts` covers other changes. */
  changes?: object;
  delete?: string[];
}

const allowReads = (callers: string[], filter: Fields): CollectionRow => ({
  filter,
  get: callers,
  list: callers,
});
const READER_ROW = allowReads(READERS, ({ reviewId }) => ({ documentId: reviewId }));
const ROUTE_ROW = allowReads([...READERS, ...REVIEW_GUESTS], ({ reviewId }) => ({
  documentId: reviewId,
}));
const FILED_READER_ROW = allowReads(READERS, ({ filedId }) => ({ documentId: filedId }));
const OWNER_READ_ROW = allowReads(INITIATOR, ({ initiator }) => ({ userId: initiator.userId }));
const OWNER_WRITE_ROW = {
  ...OWNER_READ_ROW,
  create: INITIATOR,
  update: INITIATOR,
  delete: INITIATOR,
};
const SERVER_ONLY_ROW: CollectionRow = { get: NOBODY };

export const COLLECTION_ACCESS: Record<string, CollectionRow> = {
  users: {
    filter: ({ initiator }) => ({ id: initiator.userId }),
    get: INITIATOR,
    update: INITIATOR,
  },
  workspaces: { filter: ({ workspaceId }) => ({ id: workspaceId }), get: MEMBERS },
  memberships: allowReads([...MEMBERS, 'invited'], ({ workspaceId, invited }) => ({
    workspaceId,
    userId: invited.userId,
  })),
  folders: allowReads(MEMBERS, ({ workspaceId }) => ({ workspaceId })),
  documents: {
    filter: ({ workspaceId }) => ({
      workspaceId,
      status: 'under_review',
      kind: 'government',
      isVisibleToMembers: true,
    }),
    get: [...MEMBERS, ...REVIEW_GUESTS],
    list: MEMBERS,
  },
  'documents (by a query that could match a confidential one)': {
    filter: ({ workspaceId }) => ({ workspaceId, status: 'under_review', kind: 'government' }),
    get: [...MEMBERS, ...REVIEW_GUESTS],
  },
  'documents (a draft)': allowReads(INITIATOR, ({ workspaceId, initiator }) => ({
    workspaceId,
    status: 'draft',
    initiatorId: initiator.userId,
  })),
  'memberships (an active one)': allowReads(MEMBERS, ({ workspaceId }) => ({
    workspaceId,
    status: 'active',
    role: 'admin',
  })),
  documentStates: { filter: ({ reviewId }) => ({ id: reviewId }), get: READERS },
  guestViews: { filter: ({ reviewId }) => ({ id: reviewId }), get: REVIEW_GUESTS },
  routeSteps: ROUTE_ROW,
  participants: ROUTE_ROW,
  rounds: READER_ROW,
  comments: READER_ROW,
  auditEvents: READER_ROW,
  signatures: { ...FILED_READER_ROW, get: [...READERS, ...SIGNED_GUESTS] },
  'signatures (of the current round)': allowReads(
    [...READERS, ...SIGNED_GUESTS],
    ({ filedId }) => ({ documentId: filedId, round: 1 }),
  ),
  filings: FILED_READER_ROW,
  signingKeys: allowReads(PARTICIPANT, ({ participant }) => ({ userId: participant.userId })),
  notices: {
    ...allowReads(INITIATOR, ({ workspaceId, initiator }) => ({
      workspaceId,
      userId: initiator.userId,
    })),
    update: INITIATOR,
    changes: { readAt: 1 },
  },
  "notices (a removed member's)": allowReads(NOBODY, ({ workspaceId, removed }) => ({
    workspaceId,
    userId: removed.userId,
  })),
  'notices (of a guest who was a member)': allowReads(
    NOBODY,
    ({ workspaceId, formerMemberGuest }) => ({ workspaceId, userId: formerMemberGuest.userId }),
  ),
  pushTokens: OWNER_WRITE_ROW,
  savedRoutes: {
    ...OWNER_WRITE_ROW,
    filter: ({ initiator }) => ({ userId: initiator.userId, name: 'Invoices' }),
  },
  'savedRoutes (a team route)': {
    ...OWNER_WRITE_ROW,
    ...allowReads(MEMBERS, ({ workspaceId }) => ({ workspaceId, isShared: true })),
  },
  formerMembers: allowReads(ADMIN, ({ workspaceId }) => ({ workspaceId })),
  absenceChanges: SERVER_ONLY_ROW,
  accountDeletions: SERVER_ONLY_ROW,
  accounts: SERVER_ONLY_ROW,
  deliveries: SERVER_ONLY_ROW,
  draftDeletions: SERVER_ONLY_ROW,
  exportedFiles: SERVER_ONLY_ROW,
  fileChunks: SERVER_ONLY_ROW,
  files: SERVER_ONLY_ROW,
  folderNames: SERVER_ONLY_ROW,
  memberRemovals: SERVER_ONLY_ROW,
  outbox: SERVER_ONLY_ROW,
  rateLimits: SERVER_ONLY_ROW,
  receiptUploads: SERVER_ONLY_ROW,
  requestResults: SERVER_ONLY_ROW,
  searchEntries: SERVER_ONLY_ROW,
  signInCodes: SERVER_ONLY_ROW,
  signInFailures: SERVER_ONLY_ROW,
  storageUsage: SERVER_ONLY_ROW,
  uncheckedOwners: SERVER_ONLY_ROW,
  uncountedDocuments: SERVER_ONLY_ROW,
  unpairedViews: SERVER_ONLY_ROW,
  workspaceDeletions: SERVER_ONLY_ROW,
};

/** Valid examples of the records that a client creates, all owned by the initiator, by path. */
export function createClientRecords({ initiator: { userId }, workspaceId, steps }: AccessFixture) {
  const id = `${userId}_own`;
  return {
    bank: {
      path: `users/${userId}/private/bank`,
      record: {
        userId,
        bankName: 'Bank',
        accountNumber: '4'.repeat(20),
        bankCode: '044525225',
        updatedAt: 1,
      },
    },
    company: {
      path: `users/${userId}/private/company`,
      record: { userId, legalName: 'Firm', taxId: '7707083893', address: 'Street 1', updatedAt: 1 },
    },
    pushToken: {
      path: `pushTokens/${id}`,
      record: { id, userId, token: 'token', platform: 'ios' },
    },
    savedRoute: {
      path: `savedRoutes/${id}`,
      record: { id, userId, workspaceId, name: 'Invoices', kind: 'invoice', steps, usedAt: 1 },
    },
    teamRoute: {
      path: `savedRoutes/${id}_team`,
      record: {
        id: `${id}_team`,
        userId,
        workspaceId,
        name: 'Contracts',
        kind: 'contract',
        steps,
        isShared: true,
        usedAt: 1,
      },
    },
  };
}

const forDocument =
  (idName: keyof AccessFixture, fields = {}): Fields =>
  (fixture) => ({ documentId: fixture[idName], ...fields });
const forWorkspace =
  (fields = {}): Fields =>
  ({ workspaceId }) => ({ workspaceId, ...fields });
const DETAILS = { title: 'Lease', kind: 'contract' };
const EMAIL = 'newcomer@example.com';
const FUTURE_TIME = Date.now() + DAY_MS;

/** Each call with its allowed callers and a valid input. */
export const CALL_ACCESS: Record<string, [callers: string[], createInput: Fields]> = {
  requestCode: [EVERYONE, () => ({ email: EMAIL })],
  // No token makes up for a code that was never mailed.
  verifyCode: [NOBODY, ({ initiator }) => ({ email: initiator.profile.email, code: '123456' })],
  verifySignInLink: [
    NOBODY,
    ({ initiator }) => ({ email: initiator.profile.email, linkToken: 'x' }),
  ],
  getPersonalDataUrl: [SIGNED_IN, () => ({})],
  registerDevice: [SIGNED_IN, () => ({ pushToken: { token: 'token', platform: 'ios' } })],
  deletePushToken: [EVERYONE, ({ initiator }) => ({ userId: initiator.userId, token: 'token' })],
  signOutEverywhere: [SIGNED_IN, () => ({})],
  // The last admin of a workspace that has other members can neither leave it nor delete the account.
  deleteAccount: [SIGNED_IN.filter((name) => name !== 'admin'), () => ({})],
  leaveWorkspace: [[...MEMBERS, ...GUESTS].filter((name) => name !== 'admin'), forWorkspace()],

  createWorkspace: [SIGNED_IN, () => ({ name: 'New' })],
  inviteMember: [ADMIN, forWorkspace({ email: EMAIL, role: 'admin' })],
  renameWorkspace: [ADMIN, forWorkspace({ name: 'Renamed' })],
  deleteWorkspace: [['dualMember'], ({ emptyWorkspaceId }) => ({ workspaceId: emptyWorkspaceId })],
  getStorageUsage: [ADMIN, forWorkspace()],
  answerInvitation: [INVITED, forWorkspace({ accept: true })],
  changeMemberRole: [
    ADMIN,
    ({ workspaceId, dualMember }) => ({ workspaceId, userId: dualMember.userId, role: 'admin' }),
  ],
  previewMemberRemoval: [
    ADMIN,
    ({ workspaceId, finishedGuest }) => ({ workspaceId, userId: finishedGuest.userId }),
  ],
  removeMember: [ADMIN, ({ workspaceId, member }) => ({ workspaceId, userId: member.userId })],
  transferDocuments: [
    ADMIN,
    ({ workspaceId, removed, member }) => ({
      workspaceId,
      fromUserId: removed.userId,
      toUserId: member.userId,
    }),
  ],
  // Nobody is their own deputy.
  setAbsence: [
    MEMBERS.filter((name) => name !== 'admin'),
    ({ workspaceId, admin }) => ({ workspaceId, deputyId: admin.userId, until: FUTURE_TIME }),
  ],
  endAbsence: [MEMBERS, forWorkspace()],

  createFolder: [MEMBERS, forWorkspace({ name: 'Invoices' })],
  renameFolder: [[...INITIATOR, ...ADMIN], ({ folderId }) => ({ folderId, name: 'Leases' })],
  deleteFolder: [[...INITIATOR, ...ADMIN], ({ folderId }) => ({ folderId })],
  searchDocuments: [MEMBERS, forWorkspace()],
  getMigrationStatus: [MEMBERS, forWorkspace()],
  getRegisterUrl: [MEMBERS, forWorkspace()],
  listSignedCopies: [MEMBERS, forWorkspace()],

  createDraft: [MEMBERS, forWorkspace(DETAILS)],
  updateDocument: [INITIATOR, forDocument('returnedId', DETAILS)],
  getUploadUrl: [INITIATOR, forDocument('returnedId', { fileName: 'lease.pdf' })],
  saveRoutePlan: [INITIATOR, forDocument('returnedId', { steps: [] })],
  sendDocument: [
    INITIATOR,
    ({ returnedId, steps }) => ({ documentId: returnedId, steps: steps.slice(1) }),
  ],
  archiveDocument: [INITIATOR, forDocument('returnedId', { isArchived: true })],
  deleteDraft: [INITIATOR, forDocument('draftId')],
  moveDocument: [INITIATOR, ({ reviewId, folderId }) => ({ documentId: reviewId, folderId })],
  setConfidential: [INITIATOR, forDocument('reviewId', { isConfidential: true })],
  recallDocument: [INITIATOR, forDocument('reviewId', { comment: 'Wrong file' })],
  nudgeDocument: [INITIATOR, forDocument('reviewId')],
  changeDeadline: [INITIATOR, forDocument('reviewId', { deadline: FUTURE_TIME })],
  delegateTurn: [
    PARTICIPANT,
    ({ reviewId, member }) => ({ documentId: reviewId, userId: member.userId }),
  ],
  revokeDelegation: [PARTICIPANT, forDocument('delegatedId')],
  completeDocument: [INITIATOR, forDocument('signedId')],
  requestChanges: [['pendingGuest'], forDocument('reviewId', { text: 'Clause 4' })],
  act: [[...PARTICIPANT, 'pendingGuest'], ({ approval }) => approval],
  finishBatch: [SIGNED_IN, () => ({ batchId: 'batch' })],
  addComment: [CONTRIBUTORS, forDocument('reviewId', { text: 'Note' })],
  shareDocument: [
    CONTRIBUTORS,
    ({ reviewId, member }) => ({ documentId: reviewId, userId: member.userId }),
  ],
  unshareDocument: [
    INITIATOR,
    ({ reviewId, observer }) => ({ documentId: reviewId, userId: observer.userId }),
  ],
  requestAccess: [['member', 'dualMember', 'admin'], forDocument('reviewId')],
  declineAccess: [
    INITIATOR,
    ({ reviewId, member }) => ({ documentId: reviewId, userId: member.userId }),
  ],
  logView: [[...READERS, ...REVIEW_GUESTS], forDocument('reviewId')],
  logDownload: [[...READERS, ...REVIEW_GUESTS], forDocument('reviewId')],
  getFileUrl: [[...READERS, ...REVIEW_GUESTS], forDocument('reviewId')],
  getTextUrl: [[...READERS, ...REVIEW_GUESTS], forDocument('reviewId')],
  getComparisonUrl: [READERS, ({ reviewId }) => ({ documentId: reviewId, round: 1 })],
  reportIntegrityFailure: [[...READERS, ...REVIEW_GUESTS], forDocument('reviewId')],

  registerKey: [
    SIGNED_IN,
    () => ({ publicKey: derivePublicKey(new Uint8Array(32)), deviceName: 'Phone' }),
  ],
  revokeKey: [
    PARTICIPANT,
    ({ participant }) => ({ publicKey: derivePublicKey(participant.secretKey) }),
  ],
  getSignedEvents: [[...READERS, ...SIGNED_GUESTS], forDocument('signedId')],
  getSignerKeys: [[...READERS, ...SIGNED_GUESTS], forDocument('signedId')],
  getExportUrl: [[...READERS, ...SIGNED_GUESTS], forDocument('signedId', { format: 'evidence' })],
  checkSignedCopy: [EVERYONE, ({ approval }) => ({ sha256: approval.sha256 })],
  checkFile: [SIGNED_IN, ({ approval }) => ({ sha256: approval.sha256 })],

  recordFiling: [
    CONTRIBUTORS,
    ({ signedId, filingDetails }) => ({ documentId: signedId, ...filingDetails }),
  ],
  recordFilingOutcome: [CONTRIBUTORS, forDocument('filedId', { outcome: 'accepted' })],
  getReceiptUploadUrl: [CONTRIBUTORS, forDocument('signedId', { fileName: 'receipt.pdf' })],
  getReceiptUrl: [READERS, ({ filingId }) => ({ filingId })],
};

/** Each route of the `files` function, with the call that issues its URLs. */
export const FILE_ROUTE_CALLS = {
  download: 'getFileUrl',
  upload: 'getUploadUrl',
  text: 'getTextUrl',
  comparison: 'getComparisonUrl',
  export: 'getExportUrl',
  receiptDownload: 'getReceiptUrl',
  receiptUpload: 'getReceiptUploadUrl',
  register: 'getRegisterUrl',
  personalData: 'getPersonalDataUrl',
} as const;
