import { z } from 'zod';

import { auditHeadSchema } from './auditEvent';
import {
  allowAbsent,
  allowEmpty,
  commentTextSchema,
  idSchema,
  optionalTitleSchema,
  sha256Schema,
  timestampSchema,
  titleSchema,
} from './fields';
import { fileInfoSchema } from './file';
import { routePlanSchema, stepSchema } from './route';
import { actorSchema, personSchema } from './user';

/** Version of the stored records. A new one makes the schedule rewrite every document's projections. */
export const FORMAT_VERSION = 2;

export const documentKindSchema = z.enum([
  'contract',
  'reconciliation',
  'invoice',
  'government',
  'other',
]);
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const documentStatusSchema = z.enum([
  'draft',
  'under_review',
  'signed',
  'completed',
  'returned',
  'declined',
]);
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

export const filingStatusSchema = z.enum(['awaiting', 'filed', 'accepted', 'rejected']);
export type FilingStatus = z.infer<typeof filingStatusSchema>;

export const documentDetailsSchema = z.object({
  title: titleSchema,
  kind: documentKindSchema,
  folderId: allowAbsent(idSchema),
  counterparty: allowEmpty(optionalTitleSchema),
});
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

/** Why a round ended before its last step. For `member_removed`, `person` is the one who left. */
const interruptionSchema = z.object({
  cause: z.enum(['returned', 'declined', 'recalled', 'member_removed']),
  person: actorSchema,
  comment: z.string().nullable(),
  at: timestampSchema,
});
export type Interruption = z.infer<typeof interruptionSchema>;

const documentBaseSchema = documentDetailsSchema.extend({
  id: idSchema,
  workspaceId: idSchema,
  status: documentStatusSchema,
  /** 0 for a draft; each Send increments it. */
  round: z.int().nonnegative(),
  /** 1-based position in the route; 0 for a draft. */
  currentStep: z.int().nonnegative(),
  deadline: timestampSchema.nullable(),
  pendingSince: timestampSchema.nullable(),
  filingStatus: filingStatusSchema.nullable(),
  isArchived: z.boolean(),
  /** To a member who may not open a confidential document, it does not exist. */
  isConfidential: z.boolean(),
  /** The guests whose turn in this round has come. Guests are never among the readers. */
  guestIds: z.array(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The route engine's state: the one source of truth for a document. */
const documentStateSchema = documentBaseSchema.extend({
  /** The version in which this state and its projections were last written. */
  formatVersion: z.int().min(1).max(FORMAT_VERSION),
  /** Number of commits so far. Child records derive their ids from it. */
  revision: z.int().nonnegative(),
  /** The owner: whoever created the document, or their successor after a transfer. */
  initiator: personSchema,
  /** Who sent the current round. A transfer does not change it. */
  sender: personSchema,
  file: fileInfoSchema.nullable(),
  /** The current round's file. Differs from `file` between a replacement and the next Send. */
  sentFile: fileInfoSchema.nullable(),
  /** The id of a stored file whose bytes no longer match its hash. */
  corruptFileId: idSchema.nullable(),
  /** What the route editor shows: the unsent edits, or the route last sent. */
  plan: z.object({ steps: routePlanSchema, deadline: timestampSchema.nullable() }),
  steps: z.array(stepSchema),
  /** What the initiator wrote to all participants at Send. */
  message: z.string().nullable(),
  /** The workspace's name at Send. Absent before it, and if version 1.0.0 sent the round. */
  workspaceName: z.string().optional(),
  /** The guests who have exported the signed document. */
  guestIdsWithCopy: z.array(idSchema),
  shares: z.array(personSchema.extend({ sharedBy: idSchema })),
  /** The members who have asked for a share, and have no answer yet. */
  accessRequests: z.array(personSchema.extend({ requestedAt: timestampSchema })),
  /** The absences that this round has handled. `isDelegated`: the deputy holds the turn because of it. */
  absences: z.array(
    z.object({ userId: idSchema, startedAt: timestampSchema, isDelegated: z.boolean() }),
  ),
  interruption: interruptionSchema.nullable(),
  sentAt: timestampSchema.nullable(),
  completesAt: timestampSchema.nullable(),
  /** Without a deadline, null until a turn's first reminder. Read it with `getReminderTime`. */
  nextReminderAt: timestampSchema.nullable(),
  nudgedAt: timestampSchema.nullable(),
  auditHead: auditHeadSchema,
});
export type DocumentState = z.infer<typeof documentStateSchema>;

/** The part of the state that guests read. A field that is not listed here never reaches them. */
export const guestViewSchema = documentStateSchema.pick({
  id: true,
  workspaceId: true,
  title: true,
  kind: true,
  counterparty: true,
  status: true,
  round: true,
  currentStep: true,
  deadline: true,
  pendingSince: true,
  sentAt: true,
  initiator: true,
  sentFile: true,
  corruptFileId: true,
  steps: true,
  interruption: true,
  message: true,
  workspaceName: true,
  guestIds: true,
});
export type GuestView = z.infer<typeof guestViewSchema>;

/** What lists show and rules check, projected from the state. Its guests read it, so it holds no internal text. */
export const documentRowSchema = documentBaseSchema.extend({
  /** The time of the last signature, while the document is signed or completed. */
  signedAt: timestampSchema.nullable(),
  /** The owner. */
  initiatorId: idSchema,
  /** The sender's name, also after a transfer: guests do not learn a successor's. */
  initiatorName: z.string(),
  fileId: idSchema.nullable(),
  sha256: sha256Schema.nullable(),
  /** Hash of the current round's file, by which a received file is looked up. */
  sentSha256: sha256Schema.nullable(),
  pageCount: z.int().nonnegative(),
  /** Sent and not confidential. One field, so that a folder's query needs one filter for it. */
  isVisibleToMembers: z.boolean(),
  readerIds: z.array(idSchema),
  /** Readers other than the initiator. */
  watcherIds: z.array(idSchema),
  sharedWithIds: z.array(idSchema),
  pendingIds: z.array(idSchema),
  pendingSignerIds: z.array(idSchema),
  pendingNames: z.array(z.string()),
  /** By a pending delegate's user id, the person whose turn it is. Absent without a pending delegate. */
  pendingDelegators: z.record(idSchema, personSchema).optional(),
  /** Present while the last round stands interrupted. The comment stays with those who may open it. */
  interruptedBy: interruptionSchema
    .pick({ cause: true, at: true })
    .extend(actorSchema.pick({ fullName: true, isGuest: true, onBehalfOf: true }).shape)
    .optional(),
  /** Users whose action the route still needs, now or in a later step, and their delegators. */
  outstandingIds: z.array(idSchema),
  /** Ascending order puts the most urgent document first. */
  urgencyKey: z.number(),
  /** When the schedule next has work on this document. */
  dueAt: timestampSchema.nullable(),
});
export type DocumentRow = z.infer<typeof documentRowSchema>;

/** An earlier round, stored when the document is sent again. */
const roundSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  round: z.int().positive(),
  file: fileInfoSchema,
  steps: z.array(stepSchema),
  readerIds: z.array(idSchema),
  interruption: interruptionSchema,
  sentAt: timestampSchema,
});
export type Round = z.infer<typeof roundSchema>;

export function getRoundId(documentId: string, round: number): string {
  return `${documentId}_${round}`;
}

const commentSchema = actorSchema.extend({
  id: idSchema,
  documentId: idSchema,
  round: z.int().nonnegative(),
  page: z.int().positive().nullable(),
  /** Hash of the file that `page` belongs to. Without it, that is the file of `round`. */
  sha256: sha256Schema.optional(),
  text: commentTextSchema,
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

/** A deleted draft whose events and comments are still to be erased. The id is the document's. */
const draftDeletionSchema = z.object({ id: idSchema, dueAt: timestampSchema });

export const documentCollections = {
  documents: documentRowSchema,
  documentStates: documentStateSchema,
  guestViews: guestViewSchema,
  rounds: roundSchema,
  comments: commentSchema,
  draftDeletions: draftDeletionSchema,
};
