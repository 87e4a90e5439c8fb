import {
  ADMIN,
  CONTRIBUTORS,
  EVERYONE,
  GUESTS,
  INITIATOR,
  INVITED,
  MEMBERS,
  NOBODY,
  PARTICIPANT,
  READERS,
  REVIEW_GUESTS,
  SIGNED_GUESTS,
  SIGNED_IN,
} from './callerGroups';
import { DAY_MS } from '../../../core/durations';
import { derivePublicKey } from '../../../core/signing/ed25519';
import type { AccessFixture, FixtureFields } from '../accessFixture';

const forDocument =
  (idName: keyof AccessFixture, fields = {}): FixtureFields =>
  (fixture) => ({ documentId: fixture[idName], ...fields });
const forWorkspace =
  (fields = {}): FixtureFields =>
  ({ workspaceId }) => ({ workspaceId, ...fields });
const DETAILS = { title: 'Lease', kind: 'contract' };
const EMAIL = 'newcomer@example.com';
const FUTURE_TIME = Date.now() + DAY_MS;

/** Each call with its allowed callers and a valid input. */
export const CALL_ACCESS: Record<string, [callers: string[], createInput: FixtureFields]> = {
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
