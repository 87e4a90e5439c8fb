import {
  ADMIN,
  INITIATOR,
  MEMBERS,
  NOBODY,
  PARTICIPANT,
  READERS,
  REVIEW_GUESTS,
  SIGNED_GUESTS,
} from './callerGroups';
import type { FixtureFields } from '../accessFixture';

interface CollectionRow {
  /** Selects the record under test, and is the list query. Without it the test plants a record. */
  filter?: FixtureFields;
  get?: string[];
  list?: string[];
  create?: string[];
  update?: string[];
  /** What the update writes; by default the record itself. `clientWrites.test.ts` covers other changes. */
  changes?: object;
  delete?: string[];
}

const allowReads = (callers: string[], filter: FixtureFields): CollectionRow => ({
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
  workspaceSources: SERVER_ONLY_ROW,
};
